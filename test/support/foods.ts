import { v4 as generateId } from 'uuid';
import type { Helping } from '@domain/entries';
import { foodFromSnapshot } from '@domain/foods';
import type { Macro, Macros } from '@domain/macros';
import type { Food } from '@domain/records';
import { computeServing, type Ask } from '@domain/serving';

export const buildMacros = <Grams extends number | null>(
  protein: Grams,
  carb: Grams,
  fat: Grams,
) => ({ protein, carb, fat });

export function buildFood(
  name: string,
  macrosPer100g: Macros,
  overrides: Partial<Food> = {},
): Food {
  const snapshot = {
    name,
    brand: null,
    refAmount: 100,
    unit: 'g',
    gramsPerUnit: null,
    measures: [],
    ...macrosPer100g,
  };
  return {
    ...foodFromSnapshot(generateId(), snapshot, 'custom'),
    ...overrides,
  };
}

// Values from USDA SR28.
export const CHICKEN = buildFood(
  'Chicken breast, roasted',
  buildMacros(31.02, 0, 3.57),
);
export const RICE = buildFood(
  'Rice, white, cooked',
  buildMacros(2.69, 28.17, 0.28),
  { measures: [{ unit: 'cup', grams: 158 }] },
);
export const OIL = buildFood('Olive oil', buildMacros(0, 0, 100), {
  measures: [{ unit: 'tbsp', grams: 13.5 }],
});
export const OATS = buildFood('Oats, dry', buildMacros(13.15, 67.7, 6.52));
export const YOGURT = buildFood(
  'Greek yogurt, plain, nonfat',
  buildMacros(10.19, 3.6, 0.39),
);
export const EGG = buildFood(
  'Egg, whole, raw',
  buildMacros(12.56, 0.72, 9.51),
  { measures: [{ unit: 'egg', grams: 50 }] },
);

function serveFood(food: Food, ask: Ask): Helping {
  const serving = computeServing(food, ask);
  if ('refused' in serving)
    throw new Error(
      `computeServing refused "${food.name}": ${serving.refused}`,
    );
  return { foodId: food.id, food, ask, serving };
}

export const serveByAmount = (food: Food, amount: number, unit = 'g') =>
  serveFood(food, { mode: 'amount', amount, unit });

export const serveByDriver = (
  food: Food,
  driverMacro: Macro,
  driverGrams: number,
  unit = 'g',
) => serveFood(food, { mode: 'driver', driverMacro, driverGrams, unit });
