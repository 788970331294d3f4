import { sumBy } from 'es-toolkit';
import {
  CATEGORY_TERMS,
  COOKING_TERMS,
  PLAIN_TERMS,
  PREPOSITIONS,
  SPECIALTY_TERMS,
  STOP_TERMS,
  VARIETY_TERMS,
} from './lexicon';
import { isUnspacedScript, normaliseText, splitWords, stemWord } from './terms';

export interface FoodNames {
  name: string;
  brand: string | null;
  aliases: string | null;
}

/**
 * "Fish, tuna (ahi), canned in oil" is a category, a subject, a note, a
 * qualifier and an addition. An alias is the subject of another name.
 */
export type PhraseRole =
  | 'category'
  | 'subject'
  | 'qualifier'
  | 'addition'
  | 'note'
  | 'alias'
  | 'brand';

export interface Phrase {
  role: PhraseRole;
  terms: string[];
}

const BRACKETED = /[([][^)\]]*[)\]]|<[^>]*>/g;
// Japanese tables separate phrases with a space.
const PHRASE_SEPARATOR = /[,;]| (?=[ぁ-鿿])/;

const ROLE_WEIGHTS: Record<PhraseRole, number> = {
  category: 0.1,
  subject: 1,
  qualifier: 1,
  addition: 0.7,
  note: 0.05,
  alias: 0,
  brand: 0,
};

const splitPhrases = (normalisedText: string) =>
  normalisedText
    .split(PHRASE_SEPARATOR)
    .map(phrase => splitWords(phrase).map(stemWord))
    .filter(terms => terms.length > 0);

function parseName(name: string): Phrase[] {
  const text = normaliseText(name);
  const parts = splitPhrases(text.replace(BRACKETED, ' '));
  const hasCategory =
    parts[0]?.every(term => CATEGORY_TERMS.has(term)) && parts.length > 1;
  const leadingRoles: PhraseRole[] = hasCategory
    ? ['category', 'subject']
    : ['subject'];

  const phrases: Phrase[] = [];
  parts.forEach((terms, index) => {
    const role = leadingRoles[index] ?? 'qualifier';
    const additionIndex = terms.findIndex(term => PREPOSITIONS.has(term));
    if (additionIndex === -1) phrases.push({ role, terms });
    else
      phrases.push(
        { role, terms: terms.slice(0, additionIndex) },
        { role: 'addition', terms: terms.slice(additionIndex) },
      );
  });
  for (const note of text.match(BRACKETED) ?? [])
    for (const terms of splitPhrases(note))
      phrases.push({ role: 'note', terms });
  return phrases;
}

export function parsePhrases({ name, brand, aliases }: FoodNames): Phrase[] {
  const phrases = parseName(name);
  for (const alias of aliases?.split(';') ?? [])
    for (const { role, terms } of parseName(alias))
      phrases.push({ role: role === 'subject' ? 'alias' : 'note', terms });
  for (const terms of brand ? splitPhrases(normaliseText(brand)) : [])
    phrases.push({ role: 'brand', terms });
  return phrases;
}

/** How far a term moves a food from its plain form, when the query omits it. */
export function getTermCost(term: string): number {
  if (PLAIN_TERMS.has(term) || STOP_TERMS.has(term) || PREPOSITIONS.has(term))
    return 0.05;
  if (COOKING_TERMS.has(term) || /^\d/.test(term)) return 0.2;
  if (VARIETY_TERMS.has(term)) return 0.3;
  return SPECIALTY_TERMS.has(term) ? 2.5 : 1;
}

export const getPhraseCost = ({ role, terms }: Phrase) =>
  ROLE_WEIGHTS[role] * sumBy(terms, getTermCost);

/** Indexing every suffix turns a prefix search into a substring search. */
function listSuffixes(term: string): string[] {
  const characters = [...term];
  return characters.map((_, index) => characters.slice(index).join(''));
}

/**
 * Returns the tsvector literal of a food, with weight A on its subjects, and
 * the cost of its name when no term is matched.
 */
export function buildSearchDocument(food: FoodNames) {
  const phrases = parsePhrases(food);
  const lexemes: string[] = [];
  for (const { role, terms } of phrases) {
    const isSubject =
      role === 'subject' || role === 'category' || role === 'alias';
    for (const term of terms)
      for (const lexeme of isUnspacedScript(term) ? listSuffixes(term) : [term])
        lexemes.push(isSubject ? `${lexeme}:1A` : lexeme);
  }
  return { terms: lexemes.join(' '), nameCost: sumBy(phrases, getPhraseCost) };
}
