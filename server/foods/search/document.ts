import { sumBy } from 'es-toolkit';
import {
  CATEGORY_TERMS,
  COOKING_TERMS,
  NEGATIONS,
  PLAIN_TERMS,
  PREPOSITIONS,
  SPECIALTY_PHRASE,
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
 * qualifier and an addition. An exclusion is like "without salt", and an alias
 * is the subject of another name.
 */
export type PhraseRole =
  | 'category'
  | 'subject'
  | 'qualifier'
  | 'addition'
  | 'exclusion'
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

/** The roles that say what a food is, rather than how it is prepared. */
export const SUBJECT_ROLES = new Set<PhraseRole>([
  'category',
  'subject',
  'alias',
  'brand',
]);

export const TERM_COSTS = {
  plain: 0.05,
  cooking: 0.2,
  number: 0.2,
  variety: 0.3,
  other: 1,
  specialty: 2.5,
};

/** Multiplies the costs of a phrase's terms. */
const ROLE_WEIGHTS: Record<PhraseRole, number> = {
  category: 0.2,
  subject: 1,
  qualifier: 1,
  addition: 1.2,
  exclusion: 0.2,
  note: 0.05,
  alias: 0,
  brand: 0,
};

const splitPhrases = (normalisedText: string) =>
  normalisedText
    .split(PHRASE_SEPARATOR)
    .map(phrase => splitWords(phrase).map(stemWord))
    .filter(terms => terms.length > 0);

const isListStart = (term: string) =>
  PREPOSITIONS.has(term) || NEGATIONS.has(term);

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
    const listIndex = terms.findIndex(isListStart);
    if (listIndex === -1) phrases.push({ role, terms });
    else
      phrases.push(
        { role, terms: terms.slice(0, listIndex) },
        {
          role: NEGATIONS.has(terms[listIndex] ?? '')
            ? 'exclusion'
            : 'addition',
          terms: terms.slice(listIndex),
        },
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

const assignCost = (cost: number, ...termSets: Set<string>[]) =>
  termSets.flatMap(terms => [...terms].map(term => [term, cost] as const));

const COST_BY_TERM = new Map([
  ...assignCost(TERM_COSTS.specialty, SPECIALTY_TERMS),
  ...assignCost(TERM_COSTS.variety, VARIETY_TERMS),
  ...assignCost(TERM_COSTS.cooking, COOKING_TERMS),
  ...assignCost(
    TERM_COSTS.plain,
    PLAIN_TERMS,
    STOP_TERMS,
    PREPOSITIONS,
    NEGATIONS,
  ),
]);

/** How far a term moves a food from its plain form, when the query omits it. */
export const getTermCost = (term: string) =>
  COST_BY_TERM.get(term) ??
  (/^\d/.test(term) ? TERM_COSTS.number : TERM_COSTS.other);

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
    const isSubject = SUBJECT_ROLES.has(role);
    for (const term of terms)
      for (const lexeme of isUnspacedScript(term) ? listSuffixes(term) : [term])
        lexemes.push(isSubject ? `${lexeme}:1A` : lexeme);
  }
  return {
    terms: lexemes.join(' '),
    nameCost:
      sumBy(phrases, getPhraseCost) +
      (SPECIALTY_PHRASE.test(food.name) ? TERM_COSTS.specialty : 0),
  };
}

/** The terms of a tsvector literal that spelling correction can suggest. */
export const listAlphabeticTerms = (tsvector: string): string[] =>
  tsvector.match(/(?<![^ ])[a-z]{3,}(?![^ :])/g) ?? [];
