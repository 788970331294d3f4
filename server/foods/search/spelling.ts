const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** The spellings of `word` with up to two doubled letters: "broccoli" for "brocolli". */
function generateDoublings(word: string): string[] {
  const letters = [...word.replace(/(.)\1/g, '$1')];
  return letters.flatMap((_first, firstIndex) =>
    letters.map((_second, secondIndex) =>
      letters
        .map((letter, index) =>
          index === firstIndex || index === secondIndex
            ? letter + letter
            : letter,
        )
        .join(''),
    ),
  );
}

/** Every string one deletion, transposition, substitution or insertion from `word`, and its doublings. */
export function generateEdits(word: string): string[] {
  const edits = new Set(generateDoublings(word));
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}
