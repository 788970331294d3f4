import { uniqBy } from 'es-toolkit';
import type { Database } from '../../db/database';
import type { CatalogueRow } from '../../db/schema/catalogue';
import { createCandidateFinder } from './candidates';
import {
  buildVariants,
  MAX_EXPANDED_WORD_COUNT,
  omitAnyWords,
  omitOptionalWords,
  parseQuery,
  splitCompounds,
  type QueryVariant,
  type QueryWord,
} from './query';
import { rankCandidates, type Ranked } from './ranking';

const RESULT_COUNT = 30;
/** How many generic foods precede the products when both would fill the list. */
const GENERIC_QUOTA = { closeMatch: 20, looseMatch: 5 };
const MAX_CLOSE_MATCH_COST = 7.5;
/** A spelling that this many products have may be a brand, and not a typo. */
const MIN_BRAND_PRODUCT_COUNT = 10;

type Match = Ranked<CatalogueRow>;

const isCloseMatch = ({ cost }: Match) => cost <= MAX_CLOSE_MATCH_COST;

/** Package sizes of one product differ only by barcode. */
const getProductKey = ({ food }: Match) =>
  [food.name, food.brand, food.protein, food.carb, food.fat]
    .join()
    .toLowerCase();

/** Common misspellings keep both ends of a word: "mozarella", but not "milka". */
const hasSameEnds = (a: string, b: string) =>
  a[0] === b[0] && a.at(-1) === b.at(-1);

function mergeResults(
  genericFoods: Match[],
  products: Match[],
  genericQuota: number,
): CatalogueRow[] {
  const distinctProducts = uniqBy(products, getProductKey);
  const genericCount = Math.max(
    genericQuota,
    RESULT_COUNT - distinctProducts.length,
  );
  return [...genericFoods.slice(0, genericCount), ...distinctProducts]
    .slice(0, RESULT_COUNT)
    .map(({ food }) => food);
}

/** Searches for the query as typed, and loosens it while no generic food is close. */
export function createFoodSearch(db: Database) {
  const finder = createCandidateFinder(db);
  const searchGenericFoods = async (variants: QueryVariant[]) =>
    rankCandidates(await finder.findGenericFoods(variants), variants);
  const searchProducts = async (variants: QueryVariant[]) =>
    rankCandidates(await finder.findProducts(variants), variants);

  const addCorrections = (words: QueryWord[], mayBeBrand: boolean) =>
    Promise.all(
      words.map(async word => {
        // Beside other words, a short one has too many corrections: "oat" is not "fat".
        if (word.term.length <= 3 && words.length > 1) return word;
        const corrections = (await finder.findCorrections(word)).filter(
          term => !mayBeBrand || hasSameEnds(term, word.term),
        );
        return { ...word, corrections };
      }),
    );

  return async function searchFoods(query: string): Promise<CatalogueRow[]> {
    const words = parseQuery(query);
    if (words.length === 0) return [];

    const typedVariants = buildVariants(words);
    let [genericFoods, products] = await Promise.all([
      searchGenericFoods(typedVariants),
      searchProducts(typedVariants),
    ]);
    if (
      genericFoods.some(isCloseMatch) ||
      words.length > MAX_EXPANDED_WORD_COUNT
    )
      return mergeResults(genericFoods, products, GENERIC_QUOTA.closeMatch);

    // Product names contain misspellings too, so only a generic match rules out a typo.
    if (genericFoods.length > 0) {
      const shorterVariants = omitOptionalWords(words);
      if (shorterVariants.length > 0)
        genericFoods = await searchGenericFoods([
          ...typedVariants,
          ...shorterVariants,
        ]);
    } else {
      const corrected = await addCorrections(
        words,
        products.length >= MIN_BRAND_PRODUCT_COUNT,
      );
      const splitVariants = splitCompounds(words);
      genericFoods = await searchGenericFoods([
        ...buildVariants(corrected),
        ...omitOptionalWords(corrected),
        ...splitVariants,
      ]);
      if (products.length > 0) genericFoods = genericFoods.filter(isCloseMatch);
      else
        products = await searchProducts([
          { words: corrected, cost: 0 },
          ...splitVariants,
        ]);
    }
    if (genericFoods.length + products.length === 0 && words.length > 1)
      genericFoods = await searchGenericFoods(omitAnyWords(words));
    return mergeResults(genericFoods, products, GENERIC_QUOTA.looseMatch);
  };
}
