import { decode } from 'html-entities';
import type { Portion } from '../import/measures';
import type { FoodSource } from './foodSource';

const SERVING_GRAMS =
  /(?<![\d.,/])(\d*[.,]?\d+) ?(?:g|gr|grm|gram(?:me)?s?)\b/i;
/** "2 Tbsp" in "2 Tbsp (32 g)". */
const HOUSEHOLD_MEASURE = /^[\d.,/ ]+ \p{L}[\p{L} ]{2,}(?= [(|])/u;

/** A serving in millilitres has no known weight, so it gives no measure. */
function parseServingSize(servingSize = ''): Portion[] {
  const grams = SERVING_GRAMS.exec(servingSize)?.[1];
  if (!grams) return [];
  return [
    { description: '1 serving', grams },
    { description: HOUSEHOLD_MEASURE.exec(servingSize)?.[0], grams },
  ];
}

export const openFoodFacts: FoodSource = {
  unquotedDelimiter: '\t',
  // The publisher's own rule: codes are padded to 8 digits, or else to 13.
  normaliseId(code) {
    const digits = code.replace(/^0+/, '');
    return digits && digits.padStart(digits.length <= 8 ? 8 : 13, '0');
  },
  foodTables: [
    {
      columns: {
        id: 'code',
        name: 'product_name',
        protein: 'proteins_100g',
        carb: 'carbohydrates_100g',
        fat: 'fat_100g',
      },
      optionalColumns: {
        brands: 'brands',
        servingSize: 'serving_size',
        scanCount: 'unique_scans_n',
      },
    },
  ],
  mapRow: ({
    id,
    name,
    protein,
    carb,
    fat,
    brands,
    servingSize,
    scanCount,
  }) => ({
    id,
    barcode: id,
    name: decode(name),
    brand: decode(brands).split(',')[0],
    protein,
    carb,
    fat,
    portions: parseServingSize(servingSize),
    rankPenalty: Number(scanCount) > 1 ? -Math.log10(Number(scanCount)) : 0,
  }),
};
