import type { Database } from '../../db/database';
import type { CatalogueRow } from '../../db/schema/catalogue';
import { createCandidateFinder } from './candidates';
import {
  buildVariants,
  MAX_EXPANDED_WORD_COUNT,
  omitEachWord,
  omitOptionalWords,
  parseQuery,
  type QueryVariant,
} from './query';
import { rankCandidates, type Ranked } from './ranking';

const RESULT_COUNT = 30;
/** How many generic foods precede the products when both would fill the list. */
const GENERIC_QUOTA = { closeMatch: 20, looseMatch: 5 };
const MAX_CLOSE_MATCH_COST = 7;

function mergeResults(
  genericFoods: Ranked<CatalogueRow>[],
  products: Ranked<CatalogueRow>[],
  genericQuota: number,
): CatalogueRow[] {
  const genericCount = Math.max(genericQuota, RESULT_COUNT - products.length);
  return [...genericFoods.slice(0, genericCount), ...products]
    .slice(0, RESULT_COUNT)
    .map(({ food }) => food);
}

export function createFoodSearch(db: Database) {
  const finder = createCandidateFinder(db);
  const searchGenericFoods = async (variants: QueryVariant[]) =>
    rankCandidates(await finder.findGenericFoods(variants), variants);
  const searchProducts = async (variants: QueryVariant[]) =>
    rankCandidates(await finder.findProducts(variants), variants);

  return async function searchFoods(query: string): Promise<CatalogueRow[]> {
    const typedWords = parseQuery(query);
    if (typedWords.length === 0) return [];

    const typedVariants = buildVariants(typedWords);
    let [genericFoods, products] = await Promise.all([
      searchGenericFoods(typedVariants),
      searchProducts(typedVariants),
    ]);
    if (
      genericFoods.some(({ cost }) => cost <= MAX_CLOSE_MATCH_COST) ||
      typedWords.length > MAX_EXPANDED_WORD_COUNT
    )
      return mergeResults(genericFoods, products, GENERIC_QUOTA.closeMatch);

    // Product names contain misspellings too, so a product match does not rule out a typo.
    const words = await Promise.all(
      typedWords.map(async word => ({
        ...word,
        corrections: await finder.findCorrections(word),
      })),
    );
    const variants = buildVariants(words);
    [genericFoods, products] = await Promise.all([
      searchGenericFoods([...variants, ...omitOptionalWords(words)]),
      products.length > 0 ? products : searchProducts(variants),
    ]);
    if (genericFoods.length + products.length === 0 && words.length > 1)
      genericFoods = await searchGenericFoods(omitEachWord(words));
    return mergeResults(genericFoods, products, GENERIC_QUOTA.looseMatch);
  };
}
