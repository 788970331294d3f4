import fc from 'fast-check';
import { MACROS } from '@domain/macros';
import { buildFood, buildMacros, serveByAmount, serveByDriver } from './foods';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };

/** Numbers from `min` to `max` with at most `decimalPlaces` decimals. */
export function generateDecimals(
  min: number,
  max: number,
  decimalPlaces: number,
) {
  const scale = 10 ** decimalPlaces;
  return fc
    .integer({ min: Math.round(min * scale), max: Math.round(max * scale) })
    .map(integer => integer / scale);
}

const gramsPer100g = generateDecimals(0.5, 33, 2);

export const arbitraryMacro = fc.constantFrom(...MACROS);
export const arbitraryUnit = fc.constantFrom(
  'g',
  'oz',
  'ml',
  'tsp',
  'tbsp',
  'cup',
  'piece',
);

/** Has all three macros, and converts to every `arbitraryUnit`. */
export const arbitraryFood = fc
  .tuple(
    gramsPer100g,
    gramsPer100g,
    gramsPer100g,
    generateDecimals(60, 300, 1),
    generateDecimals(5, 120, 1),
  )
  .map(([protein, carb, fat, cupGrams, pieceGrams]) =>
    buildFood('Generated food', buildMacros(protein, carb, fat), {
      measures: [
        { unit: 'cup', grams: cupGrams },
        { unit: 'piece', grams: pieceGrams },
      ],
    }),
  );

export const arbitraryAmountPortion = fc
  .tuple(arbitraryFood, generateDecimals(0.25, 50, 2), arbitraryUnit)
  .map(([food, amount, unit]) => serveByAmount(food, amount, unit));

export const arbitraryDriverPortion = fc
  .tuple(
    arbitraryFood,
    arbitraryMacro,
    generateDecimals(10, 100, 1),
    arbitraryUnit,
  )
  .map(([food, macro, grams, unit]) => serveByDriver(food, macro, grams, unit));

export const arbitraryPortion = fc.oneof(
  arbitraryAmountPortion,
  arbitraryDriverPortion,
);
