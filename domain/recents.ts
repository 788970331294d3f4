import type { FoodSnapshot, Instant, LogEntry } from './records';
import type { Portion } from './serving';

/** How a food was last eaten. */
export interface FoodUse extends Portion {
  foodId: string;
  food: FoodSnapshot;
  usedAt: Instant;
  /** The last use in each slot, by `slotKey`. */
  inSlot: Record<string, Instant>;
}

export const slotKey = (slotId: string | null) => slotId ?? 'other';

/** Entries arrive in any order, and the latest one sets the serving. */
export function withUse(
  before: FoodUse | undefined,
  entry: LogEntry,
  usedAt: Instant,
): FoodUse {
  const slot = slotKey(entry.slotId);
  const inSlot = { ...before?.inSlot };
  if (usedAt > (inSlot[slot] ?? '')) inSlot[slot] = usedAt;
  if (before && before.usedAt > usedAt) return { ...before, inSlot };

  const { foodId, food, amount, unit, driverMacro, driverGrams } = entry;
  return {
    foodId,
    food,
    amount,
    unit,
    driverMacro,
    driverGrams,
    usedAt,
    inSlot,
  };
}
