/** Counts characters as PostgreSQL does: an emoji is one. */
export const lengthOf = (text: string) => [...text].length;

/** NUL and half a surrogate pair are valid in JSON but not in PostgreSQL. */
export const isStorable = (text: string) =>
  !text.includes('\0') && !/\p{Surrogate}/u.test(text);

export const tidyText = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Lower case without accents, for matching. */
export const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();

export const wordsOf = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Cuts from the middle, because long food names differ at the end. */
export function shorten(text: string, limit: number): string {
  const characters = [...text];
  if (characters.length <= limit) return text;
  const head = Math.floor((limit - 1) / 2);
  return [
    ...characters.slice(0, head),
    '…',
    ...characters.slice(head + 1 - limit),
  ].join('');
}

/** A name as a notice mentions it, cut at a word. */
export const briefly = (name: string) =>
  name.replace(/^(?=.{37})(.{12,35}(?=,)|.{12,35}(?= )|.{35}).*/u, '$1…');
