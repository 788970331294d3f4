import { countBy, sumBy } from 'es-toolkit';
import {
  getPhraseCost,
  getTermCost,
  parsePhrases,
  SUBJECT_ROLES,
  TERM_COSTS,
  type FoodNames,
  type Phrase,
  type PhraseRole,
} from './document';
import { MEAT_TERMS, STOP_TERMS } from './lexicon';
import type { QueryVariant, QueryWord } from './query';
import { isUnspacedScript } from './terms';

interface Candidate extends FoodNames {
  baseCost: number;
}

const MATCH_COSTS = { exact: 0, suffix: 1, partial: 4, correction: 4.5 };

/** The cost of finding query words in a phrase of each role. */
const ROLE_COSTS: Record<PhraseRole, number> = {
  category: 0,
  subject: 0,
  brand: 0,
  qualifier: 0.2,
  note: 0.7,
  alias: 2,
  addition: 2.5,
  exclusion: 4,
};

const UNMATCHED_SUBJECT_COST = 1.5;
/** "Apple juice" is a juice, so it is further from "apple" than "green apple" is. */
const UNMATCHED_HEAD_NOUN_COST = 1.5;
const UNMATCHED_MODIFIER_COST = 1;
/** Tables list a staple in many forms and a rare food in one. */
const FAMILY_BONUS = 0.3;

function getMatchCost(word: QueryWord, term: string): number {
  if (term === word.term && !STOP_TERMS.has(term)) return MATCH_COSTS.exact;
  if (term.includes(word.term) && isUnspacedScript(term))
    return term.endsWith(word.term) ? MATCH_COSTS.suffix : MATCH_COSTS.partial;
  if (word.prefix && term.startsWith(word.prefix)) return MATCH_COSTS.partial;
  return word.corrections.includes(term) ? MATCH_COSTS.correction : Infinity;
}

function findBestMatch(word: QueryWord, phrases: Phrase[]) {
  let best: { phrase: Phrase; term: string; cost: number } | undefined;
  for (const phrase of phrases) {
    for (const term of phrase.terms) {
      const cost = getMatchCost(word, term) + ROLE_COSTS[phrase.role];
      if (cost < (best?.cost ?? Infinity)) best = { phrase, term, cost };
    }
  }
  return best;
}

/** What `variant` adds to a food's base cost, or Infinity when it does not match. */
function getVariantCost(variant: QueryVariant, phrases: Phrase[]): number {
  let cost = variant.cost;
  const matchedTerms = new Set<string>();
  const matchedPhrases = new Set<Phrase>();
  for (const word of variant.words) {
    const match = findBestMatch(word, phrases);
    if (!match) return Infinity;
    cost += match.cost;
    matchedTerms.add(match.term);
    matchedPhrases.add(match.phrase);
  }

  // The base cost counts every term of the name as unmatched.
  for (const { role, terms } of phrases)
    cost -= getPhraseCost({
      role,
      terms: terms.filter(term => matchedTerms.has(term)),
    });

  let isSubjectMatched = MEAT_TERMS.has(phrases[0]?.terms.join() ?? '');
  for (const { role, terms } of matchedPhrases) {
    const unmatchedTerms = terms.filter(term => !matchedTerms.has(term));
    cost += sumBy(
      unmatchedTerms,
      term =>
        getTermCost(term) *
        (term === terms.at(-1)
          ? UNMATCHED_HEAD_NOUN_COST
          : UNMATCHED_MODIFIER_COST),
    );
    isSubjectMatched ||= SUBJECT_ROLES.has(role);
  }
  return isSubjectMatched ? cost : cost + UNMATCHED_SUBJECT_COST;
}

export interface Ranked<Food> {
  food: Food;
  cost: number;
}

/** The keys that a food shares with its other forms: "rice" and "rice, white". */
function listFamilies(phrases: Phrase[]): [string, string] {
  const family = phrases
    .filter(({ role }) => role === 'category' || role === 'subject')
    .flatMap(({ terms }) => terms)
    .join(' ');
  const qualifier = phrases.find(({ role }) => role === 'qualifier');
  const isVariety = qualifier && getPhraseCost(qualifier) >= TERM_COSTS.variety;
  return [
    family,
    isVariety ? `${family}, ${qualifier.terms.join(' ')}` : family,
  ];
}

/** Sorts by ascending cost. Equal costs keep the order of `candidates`. */
export function rankCandidates<Food extends Candidate>(
  candidates: Food[],
  variants: QueryVariant[],
): Ranked<Food>[] {
  const parsed = candidates.map(food => {
    const phrases = parsePhrases(food);
    return { food, phrases, families: listFamilies(phrases) };
  });
  const familySizes = countBy(
    parsed.flatMap(({ families }) => [...new Set(families)]),
    family => family,
  );
  return parsed
    .map(({ food, phrases, families }) => ({
      food,
      cost:
        food.baseCost +
        Math.min(...variants.map(variant => getVariantCost(variant, phrases))) -
        FAMILY_BONUS *
          sumBy(families, family => Math.log(familySizes[family] ?? 1)),
    }))
    .sort((a, b) => a.cost - b.cost);
}
