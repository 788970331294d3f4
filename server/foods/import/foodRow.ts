import { round } from 'es-toolkit';
import { gtinsToTry, hasRightCheckDigit, isBarcode } from '@domain/barcodes';
import { macrosOutweigh } from '@domain/foods';
import { LIMITS } from '@domain/limits';
import { shorten, tidyText } from '@domain/text';
import type { CatalogueRow } from '../../db/schema/catalogue';
import { buildSearchDocument } from '../search/document';
import { buildMeasures, type Portion } from './measures';

/** One food as its publisher gives it. Macros are cell texts, per 100 g. */
export interface PublishedFood {
  id?: string;
  name?: string;
  brand?: string;
  barcode?: string;
  /** Other names, separated by semicolons. */
  aliases?: string;
  protein?: string;
  carb?: string;
  fat?: string;
  portions?: Portion[];
  /** Added to the search cost: positive for dishes, brands and rare foods. */
  rankPenalty?: number;
}

export type FoodRow = Omit<CatalogueRow, 'updatedAt'>;

export type SkipReason =
  | 'more cells than the header'
  | 'missing or invalid id'
  | 'invalid barcode'
  | 'missing name'
  | 'unknown protein, carbohydrate or fat'
  | 'negative macro value'
  | 'macros exceed the food’s weight'
  | 'duplicate id';

/** Consecutive rows of a source, each read as a food or already skipped. */
export type FoodChunk = (PublishedFood | SkipReason)[];

const VALID_ID = /^[\w.-]{1,40}$/;
const DECIMAL = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const TRACE = /^(?:tr|traces?|<[\d.,]+)$/i;
/** The brackets of an estimate, a footnote mark, or the unit. */
const ANNOTATION = /[()[\]†*\s]|g$/g;
const CLEAN_ASCII = /^[!-~]+(?: [!-~]+)*$/;
const UNPRINTABLE = /[\p{Control}\p{Surrogate}]/gu;
/** The most that a table publishes. Further digits are floating-point noise. */
const MACRO_DECIMALS = 4;
const MAX_ALIASES_LENGTH = 2_000;

/** Returns null for an unknown value. Per 100 g, a comma can only be a decimal mark. */
function parseGrams(cell = ''): number | null {
  const text = cell.normalize('NFKC').replace(ANNOTATION, '');
  if (DECIMAL.test(text))
    return round(Number(text.replace(',', '.')), MACRO_DECIMALS);
  return TRACE.test(text) ? 0 : null;
}

function cleanText(text: string | undefined, maxLength: number): string | null {
  if (!text) return null;
  const cleaned = CLEAN_ASCII.test(text)
    ? text
    : tidyText(text.replace(UNPRINTABLE, ' ')).normalize();
  return cleaned.length > maxLength
    ? shorten(cleaned, maxLength)
    : cleaned || null;
}

/** Validates a published food, so that every stored food can be logged. */
export function buildFoodRow(
  sourceName: string,
  food: PublishedFood,
): FoodRow | SkipReason {
  let gtin: string | null = null;
  if (food.barcode !== undefined) {
    if (!isBarcode(food.barcode)) return 'invalid barcode';
    gtin = gtinsToTry(food.barcode).find(hasRightCheckDigit) ?? null;
    if (!gtin) return 'invalid barcode';
  }
  if (!VALID_ID.test(food.id ?? '')) return 'missing or invalid id';

  const name = cleanText(food.name, LIMITS.catalogueName);
  if (!name) return 'missing name';

  const protein = parseGrams(food.protein);
  const carb = parseGrams(food.carb);
  const fat = parseGrams(food.fat);
  if (protein === null || carb === null || fat === null)
    return 'unknown protein, carbohydrate or fat';
  if (Math.min(protein, carb, fat) < 0) return 'negative macro value';
  // The first test spares almost every row the decimal arithmetic of the second.
  if (
    protein + carb + fat > 100 &&
    macrosOutweigh({ refAmount: 100, unit: 'g', protein, carb, fat })
  )
    return 'macros exceed the food’s weight';

  const brand = cleanText(food.brand, LIMITS.brand);
  const aliases = cleanText(food.aliases, MAX_ALIASES_LENGTH);
  const { terms, nameCost } = buildSearchDocument({ name, brand, aliases });
  if (!terms) return 'missing name';
  return {
    externalId: `${sourceName}:${food.id}`,
    name,
    brand,
    gtin,
    protein,
    carb,
    fat,
    measures: buildMeasures(food.portions ?? []),
    aliases,
    terms,
    baseCost: round(nameCost + (food.rankPenalty ?? 0), 2),
  };
}
