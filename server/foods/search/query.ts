import { range, uniq } from 'es-toolkit';
import { OPTIONAL_TERMS, STOP_TERMS, SYNONYM_GROUPS } from './lexicon';
import { isUnspacedScript, normaliseText, splitWords, stemWord } from './terms';

export interface QueryWord {
  term: string;
  /** The word as typed, which may be incomplete. Null for a rewritten word. */
  prefix: string | null;
  /** Catalogue terms that the word may be a misspelling of. */
  corrections: string[];
}

/** One interpretation of a query. A food matches when it has every word. */
export interface QueryVariant {
  words: QueryWord[];
  cost: number;
}

const REWRITE_COST = 0.6;
const FALLBACK_COST = 2;
const MAX_COMPOUND_LENGTH = 16;
const MIN_COMPOUND_PART_LENGTH = 3;
/** Longer queries are matched literally, which bounds the size of a tsquery. */
export const MAX_EXPANDED_WORD_COUNT = 6;

const createExactWord = (term: string): QueryWord => ({
  term,
  prefix: null,
  corrections: [],
});

export function parseQuery(query: string): QueryWord[] {
  return uniq(splitWords(normaliseText(query)))
    .filter(
      // A final stop word may be the start of another word: "or" of "orange".
      (word, index, words) =>
        !STOP_TERMS.has(word) || index === words.length - 1,
    )
    .map(word => ({ term: stemWord(word), prefix: word, corrections: [] }));
}

function replaceSynonyms(words: QueryWord[], index: number): QueryWord[][] {
  return SYNONYM_GROUPS.flatMap(group => {
    const typed = group.find(phrase =>
      phrase.every((term, offset) => words[index + offset]?.term === term),
    );
    if (!typed) return [];
    return group
      .filter(phrase => phrase !== typed)
      .map(phrase =>
        words.toSpliced(index, typed.length, ...phrase.map(createExactWord)),
      );
  });
}

/** "soy milk" also searches for "soymilk". */
function joinCompound(words: QueryWord[], index: number): QueryWord[][] {
  const [first, second] = words.slice(index);
  if (!first?.prefix || !second?.prefix) return [];
  const compound = stemWord(`${first.prefix}${second.prefix}`);
  return [words.toSpliced(index, 2, createExactWord(compound))];
}

export function buildVariants(words: QueryWord[], cost = 0): QueryVariant[] {
  const rewrites =
    words.length > MAX_EXPANDED_WORD_COUNT
      ? []
      : words.flatMap((_, index) => [
          ...replaceSynonyms(words, index),
          ...joinCompound(words, index),
        ]);
  return [
    { words, cost },
    ...rewrites.map(rewrite => ({ words: rewrite, cost: cost + REWRITE_COST })),
  ];
}

/** "large fresh banana" as "banana". */
export function omitOptionalWords(words: QueryWord[]): QueryVariant[] {
  const required = words.filter(({ term }) => !OPTIONAL_TERMS.has(term));
  return required.length > 0 && required.length < words.length
    ? buildVariants(required, FALLBACK_COST)
    : [];
}

/** "peanutbutter" as "peanut butter", and as every other pair of halves. */
export function splitCompounds(words: QueryWord[]): QueryVariant[] {
  return words.flatMap(({ term }, index) => {
    const characters = [...term];
    if (characters.length > MAX_COMPOUND_LENGTH) return [];
    const minLength = isUnspacedScript(term) ? 1 : MIN_COMPOUND_PART_LENGTH;
    return range(minLength, characters.length - minLength + 1).flatMap(
      offset => {
        const parts = [
          characters.slice(0, offset),
          characters.slice(offset),
        ].map(part => createExactWord(stemWord(part.join(''))));
        return buildVariants(
          words.toSpliced(index, 1, ...parts),
          FALLBACK_COST,
        );
      },
    );
  });
}

/**
 * The query without each one of its words, and its last word alone. Omitting
 * an earlier word costs less, because the last one usually names the food.
 */
export const omitAnyWords = (words: QueryWord[]): QueryVariant[] =>
  [...words.map((_, index) => words.toSpliced(index, 1)), words.slice(-1)].map(
    (remaining, index) => ({
      words: remaining,
      cost: FALLBACK_COST * (index + 1),
    }),
  );
