import type { Destination } from './dayLog';
import { snapshotOf, type OwnFoods } from './foods';
import { macrosOf, NO_MACROS } from './macros';
import {
  instantOf,
  type Edit,
  type Entry,
  type FoodSnapshot,
  type LogEntry,
} from './records';
import {
  askOf,
  computeServing,
  portionOf,
  type Ask,
  type Portion,
  type Serving,
} from './serving';
import { briefly } from './text';
import { formatAmount } from './units';

/** A food, what was asked of it, and the serving that came out. */
export interface Helping {
  foodId: string;
  food: FoodSnapshot;
  ask: Ask;
  serving: Serving;
}

export const describeHelping = ({ food, ask, serving }: Helping) =>
  `${formatAmount(serving.amount, ask.unit)} of ${briefly(food.name)}`;

/** A stored portion of a food: an entry, a meal item or a recent use. */
export interface FoodPortion extends Portion {
  foodId: string;
  food: FoodSnapshot;
}

export const asAmount = <T extends Portion>(portion: T): T => ({
  ...portion,
  driverMacro: null,
  driverGrams: null,
});

/**
 * Serves a stored portion again. It follows the user's own food, or their edited
 * copy, while that exists and its unit converts, and else its snapshot.
 */
export function serveAgain(portion: FoodPortion, ownFoods: OwnFoods): Helping {
  const own = ownFoods.get(portion.foodId);
  const stored = { foodId: portion.foodId, food: portion.food };
  const sameAmount = askOf(asAmount(portion));
  for (const source of own
    ? [{ foodId: own.id, food: own }, stored]
    : [stored]) {
    for (const ask of [askOf(portion), sameAmount]) {
      const serving = computeServing(source.food, ask);
      if ('amount' in serving) return { ...source, ask, serving };
    }
  }
  return {
    ...stored,
    ask: sameAmount,
    serving: { amount: portion.amount, ...NO_MACROS },
  };
}

/** An entry before it is given its id and its place in time. */
export type NewEntry = Omit<LogEntry, 'createdAt'>;

export function entryOf(
  { foodId, food, ask, serving }: Helping,
  { day, slotId }: Destination,
): NewEntry {
  return {
    date: day,
    slotId,
    foodId,
    ...portionOf(ask, serving),
    ...macrosOf(serving),
    sourceMealId: null,
    mealMultiple: null,
    food: snapshotOf(food),
  };
}

/** A millisecond apart, so that they stay in this order. */
export const addEntries = (
  entries: NewEntry[],
  now: number,
  newId: () => string,
): Edit[] =>
  entries.map((entry, index) => ({
    type: 'logEntry',
    id: newId(),
    data: { ...entry, createdAt: instantOf(now + index) },
  }));

export const deleteEntries = (entries: readonly Entry[]): Edit[] =>
  entries.map(({ id }) => ({ type: 'logEntry', id, data: null }));

/** Another serving or place for an entry. It keeps its origin and its place in the order. */
export function reviseEntry(
  entry: Entry,
  helping: Helping,
  to: Destination,
): Edit {
  const { id, createdAt, sourceMealId, mealMultiple } = entry;
  return {
    type: 'logEntry',
    id,
    data: { ...entryOf(helping, to), createdAt, sourceMealId, mealMultiple },
  };
}

export const copyEntries = (
  entries: readonly Entry[],
  to: Destination,
  ownFoods: OwnFoods,
): NewEntry[] =>
  entries.map(entry => ({
    ...entryOf(serveAgain(entry, ownFoods), to),
    sourceMealId: entry.sourceMealId,
    mealMultiple: entry.mealMultiple,
  }));
