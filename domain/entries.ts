import type { Destination } from './dayLog';
import { snapshotOf } from './foods';
import { macrosOf } from './macros';
import type { FoodSnapshot, Instant, LogEntry } from './records';
import { type Ask, portionOf, type Serving } from './serving';

/** A food, what was asked of it, and the serving that came out. */
export interface Helping {
  foodId: string;
  food: FoodSnapshot;
  ask: Ask;
  serving: Serving;
}

export function entryOf(
  { foodId, food, ask, serving }: Helping,
  { day, slotId }: Destination,
  createdAt: Instant,
): LogEntry {
  return {
    date: day,
    slotId,
    foodId,
    ...portionOf(ask, serving),
    ...macrosOf(serving),
    sourceMealId: null,
    mealMultiple: null,
    createdAt,
    food: snapshotOf(food),
  };
}
