import { foldText } from '@domain/text';

/** Scripts in which a food's name is part of a longer unspaced word. */
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー`;
const UNSPACED_START = new RegExp(`^[${UNSPACED}]`, 'u');
// The length bounds keep terms and their suffix lists small.
const WORD = new RegExp(
  String.raw`[${UNSPACED}]{1,40}|(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}]){1,100}`,
  'gu',
);
const ASCII_WORD = /[a-z\d]{1,100}/g;
const NON_ASCII = /[^ -~]/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const KATAKANA_OFFSET = 0x60;

/** Removes differences of case, accent, width, kana type and possessive. */
export function normaliseText(text: string): string {
  const folded = NON_ASCII.test(text)
    ? foldText(text.replaceAll('™', ' '))
        .replace(/[œæßøłđı]/g, letter => TRANSLITERATIONS[letter] ?? letter)
        .replace(/[ァ-ヶ]/g, kana =>
          String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
        )
    : text.toLowerCase();
  return folded.replace(/['’]s\b/g, 's');
}

export const splitWords = (normalisedText: string): string[] =>
  normalisedText.match(NON_ASCII.test(normalisedText) ? WORD : ASCII_WORD) ??
  [];

export const isUnspacedScript = (word: string) => UNSPACED_START.test(word);

/**
 * Maps a singular and its plural to one term: "berry" and "berries" to "berri".
 * A full stemmer would also merge different foods, such as "salt" and "salted".
 */
export function stemWord(word: string): string {
  if (word.length <= 3) return word;
  const singular = /[^su]s$/.test(word) ? word.slice(0, -1) : word;
  if (singular.length <= 3 || !/[efy]$/.test(singular)) return singular;
  return singular
    .replace(/(i|o|ch|sh|ss|x)e$/, '$1')
    .replace(/([^aeiou])y$/, '$1i')
    .replace(/(lea|loa|al)(?:f|ve)$/, '$1v');
}

export const extractTerms = (text: string) =>
  splitWords(normaliseText(text)).map(stemWord);
