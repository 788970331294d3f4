import { mapValues } from 'es-toolkit';
import type { TableRow } from '../import/tables';
import { padFiveDigitId, type FoodSource } from './foodSource';

/** Search penalties of the food groups that are not plain ingredients. */
const GROUP_PENALTIES: Record<number, number> = {
  300: 4, // Baby foods
  600: 0.5, // Soups, sauces and gravies
  700: 1, // Sausages and luncheon meats
  2100: 1, // Fast foods
  2200: 1, // Meals, entrees and side dishes
  2500: 0.5, // Snacks
  3500: 3, // American Indian and Alaska Native foods, named like their common forms
  3600: 1.5, // Restaurant foods
};
const BRAND_PENALTY = 2;
/** USDA flags the foods that people report eating in its dietary surveys. */
const UNSURVEYED_PENALTY = 0.8;
/** Brands are written in capitals. */
const BRAND_IN_NAME = /\b(?!USDA|BBQ|NFS)[A-Z]{3,}/;

const removeTextMarkers = (row: TableRow = {}) =>
  mapValues(row, cell => cell?.replaceAll('~', ''));

export const usdaSr: FoodSource = {
  encoding: 'latin1',
  unquotedDelimiter: '^',
  normaliseId: padFiveDigitId,
  foodTables: [
    {
      fileStem: 'ABBREV',
      columnIndexes: {
        id: 0,
        protein: 4,
        fat: 5,
        carb: 7,
        firstGrams: 48,
        firstMeasure: 49,
        secondGrams: 50,
        secondMeasure: 51,
      },
    },
  ],
  joinedTables: {
    names: {
      isRequired: true,
      fileStem: 'FOOD_DES',
      columnIndexes: {
        id: 0,
        group: 1,
        name: 2,
        aliases: 4,
        brand: 5,
        isSurveyed: 6,
      },
    },
    measures: {
      fileStem: 'WEIGHT',
      columnIndexes: { id: 0, amount: 2, label: 3, grams: 4 },
    },
  },
  mapRow(row, getJoinedRows) {
    const food = removeTextMarkers({ ...getJoinedRows('names')[0], ...row });
    const isBranded = !!food.brand || BRAND_IN_NAME.test(food.name ?? '');
    const weights = getJoinedRows('measures')
      .map(removeTextMarkers)
      .map(({ amount, label, grams }) => ({
        description: `${amount} ${label}`,
        grams,
      }));
    return {
      ...food,
      aliases: food.aliases?.replaceAll(',', ';'),
      // ABBREV repeats the first two portions of WEIGHT.
      portions:
        weights.length > 0
          ? weights
          : [
              { description: food.firstMeasure, grams: food.firstGrams },
              { description: food.secondMeasure, grams: food.secondGrams },
            ],
      rankPenalty:
        (GROUP_PENALTIES[Number(food.group)] ?? 0) +
        (isBranded ? BRAND_PENALTY : 0) +
        (food.isSurveyed ? 0 : UNSURVEYED_PENALTY),
    };
  },
};
