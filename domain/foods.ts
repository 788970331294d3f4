import { v5 as uuidFromName } from 'uuid';
import { convertAmount } from './conversion';
import { sum } from './decimal';
import { LIMITS } from './limits';
import { MACROS, macrosOf } from './macros';
import { instantOf, type Food, type FoodSnapshot } from './records';
import type { Servable } from './serving';
import { shorten } from './text';

// Stored ids derive from this: changing it would orphan them.
const ID_NAMESPACE = '6f1d0c0e-5b0a-4c55-9d3e-7a2b8c41f9d6';

/** The same through every re-import. */
export const catalogueFoodId = (externalId: string) =>
  uuidFromName(externalId, ID_NAMESPACE);

/** Derived, so two devices that edit one food make one copy. */
export const editedCopyId = (originalId: string) =>
  uuidFromName(`edited:${originalId}`, ID_NAMESPACE);

export function snapshotOf(food: FoodSnapshot): FoodSnapshot {
  const { name, brand, refAmount, unit, gramsPerUnit, measures } = food;
  return {
    name,
    brand,
    refAmount,
    unit,
    gramsPerUnit,
    measures,
    ...macrosOf(food),
  };
}

/** Owner and stamp are filled in when, and if, the food is saved. */
export const foodFromSnapshot = (
  id: string,
  snapshot: FoodSnapshot,
  source: Food['source'],
): Food => ({
  ...snapshotOf(snapshot),
  id,
  source,
  ownerId: null,
  externalId: null,
  barcode: null,
  copiedFromId: null,
  updatedAt: instantOf(0),
});

/** The food itself when it is the user's, else their personal copy of it. */
export function ownVersionOf(food: Food): Food {
  if (food.source !== 'database') return food;
  return {
    ...food,
    id: editedCopyId(food.id),
    source: 'edited',
    copiedFromId: food.id,
    name: shorten(food.name, LIMITS.foodName),
  };
}

/** The user's foods by id, and each edited copy under its original's id too. */
export type OwnFoods = ReadonlyMap<string, Food>;

export function indexOwnFoods(foods: readonly Food[]): OwnFoods {
  const index = new Map<string, Food>();
  for (const food of foods) {
    index.set(food.id, food);
    if (food.copiedFromId) index.set(food.copiedFromId, food);
  }
  return index;
}

/** Labels round, and some tables count sugar as heavier than it is. */
const WEIGHT_TOLERANCE = 1.1;

export function macrosOutweigh(food: Servable): boolean {
  const grams = convertAmount(food, food.refAmount, food.unit, 'g');
  const macroGrams = sum(MACROS.map(macro => food[macro] ?? 0));
  return grams !== null && grams.times(WEIGHT_TOLERANCE).lt(macroGrams);
}
