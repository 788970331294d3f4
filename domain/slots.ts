import type { DayLog } from './dayLog';
import { dayOf, type Day } from './days';
import { macrosOf, type Macros } from './macros';
import {
  instantOf,
  slotGoalId,
  type Edit,
  type RecurringMeal,
  type Slot,
} from './records';
import { tidyText } from './text';

const SUGGESTED_NAMES = ['Breakfast', 'Lunch', 'Dinner', 'Snack'];

/** Adding to a meal that was logged this recently continues it. */
const SAME_SITTING_MS = 45 * 60_000;

/** The hours in which a slot of this name is usually eaten. */
const USUAL_HOURS: [name: RegExp, from: number, until: number][] = [
  [/breakfast/i, 4, 11],
  [/lunch/i, 11, 15],
  [/snack/i, 15, 17],
  [/dinner|supper/i, 15, 24],
];

/** A live slot with the goal that it has today. */
export interface PlannedSlot extends Slot {
  goal: Macros;
}

export const isSameName = (a: string, b: string) =>
  tidyText(a).normalize().toLowerCase() ===
  tidyText(b).normalize().toLowerCase();

export const suggestedNames = (live: readonly Slot[]) =>
  SUGGESTED_NAMES.filter(
    name => !live.some(slot => isSameName(slot.name, name)),
  );

export const changeSlot = (
  slot: Slot,
  change: Partial<RecurringMeal>,
): Edit => ({
  type: 'recurringMeal',
  id: slot.id,
  data: { ...slot, ...change },
});

export function setSlotGoal(slotId: string, goal: Macros, today: Day): Edit {
  const data = { slotId, effectiveFrom: today, ...macrosOf(goal) };
  return { type: 'slotGoal', id: slotGoalId(data), data };
}

/** Writes only the slots that move. */
export const orderSlots = (ordered: readonly Slot[]): Edit[] =>
  ordered.flatMap((slot, order) =>
    slot.order === order ? [] : changeSlot(slot, { order }),
  );

/** Last in the day, except that Breakfast goes before Lunch and Lunch before Dinner. */
export function addSlot(
  id: string,
  name: string,
  live: readonly Slot[],
  now: number,
): Edit[] {
  const rank = (slotName: string) =>
    SUGGESTED_NAMES.findIndex(each => isSameName(each, slotName));
  const before =
    rank(name) < 0 ? -1 : live.findIndex(slot => rank(slot.name) > rank(name));
  const createdAt = instantOf(now);
  const ordered = [...live];
  ordered.splice(before < 0 ? live.length : before, 0, {
    id,
    name: tidyText(name),
    order: -1,
    retiredFrom: null,
    createdAt,
    updatedAt: createdAt,
  });
  return orderSlots(ordered);
}

/** The meal being eaten, else the one that the clock suggests, else the next empty one. */
export function likelySlotId(log: DayLog, now: number): string | null {
  const named = log.slots.filter(slot => slot !== log.other);
  if (log.day === dayOf(now)) {
    const last = log.entries.at(-1);
    const sitting =
      last &&
      now - Date.parse(last.createdAt) < SAME_SITTING_MS &&
      named.find(slot => slot.entries.includes(last));
    const hour = new Date(now).getHours();
    const [usual] = USUAL_HOURS.filter(
      ([, from, until]) => hour >= from && hour < until,
    ).flatMap(([name]) => named.filter(slot => name.test(slot.name)));
    const current = sitting || usual;
    if (current) return current.slotId;
  }
  const lastFilled = named
    .map(slot => slot.entries.length > 0)
    .lastIndexOf(true);
  return (named[lastFilled + 1] ?? named.at(-1))?.slotId ?? null;
}
