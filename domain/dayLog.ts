import type { Day } from './days';
import { dailyGoalOn, slotGoalOn } from './goals';
import {
  byMacro,
  hasGoal,
  NO_MACROS,
  remainingOf,
  totalOf,
  type Macros,
  type Totals,
} from './macros';
import {
  byCreation,
  type DailyGoal,
  type Entry,
  type Slot,
  type SlotGoal,
} from './records';

export const OTHER_SLOT_NAME = 'Other';

/** Where entries go. A null slot is Other. */
export interface Destination {
  day: Day;
  slotId: string | null;
}

export interface Tally {
  target: Macros;
  actual: Totals;
}

export interface SlotLog extends Tally {
  slotId: string | null;
  name: string;
  entries: Entry[];
}

export interface DayLog extends Tally {
  day: Day;
  entries: Entry[];
  /** In the user's order, then Other. */
  slots: SlotLog[];
  other: SlotLog;
}

export interface DayPlan {
  dailyGoals: readonly DailyGoal[];
  slots: readonly Slot[];
  slotGoals: readonly SlotGoal[];
}

export const bySlotOrder = (a: Slot, b: Slot) =>
  a.order - b.order || byCreation(a, b);

export const isRetiredOn = (slot: Pick<Slot, 'retiredFrom'>, day: Day) =>
  slot.retiredFrom !== null && day >= slot.retiredFrom;

/** A retired slot stays only on the earlier days that used it. */
const showsOn = (slot: Slot, day: Day, entries: readonly Entry[]) =>
  slot.retiredFrom === null ||
  (!isRetiredOn(slot, day) && entries.some(entry => entry.slotId === slot.id));

export function layOutDay(
  day: Day,
  logged: readonly Entry[],
  plan: DayPlan,
): DayLog {
  const entries = [...logged].sort(byCreation);
  const shown = plan.slots
    .filter(slot => showsOn(slot, day, entries))
    .sort(bySlotOrder);
  const shownIds = new Set<string | null>(shown.map(slot => slot.id));
  const holding = (held: Entry[]) => ({ entries: held, actual: totalOf(held) });

  const named = shown.map(slot => ({
    slotId: slot.id,
    name: slot.name,
    target: slotGoalOn(plan.slotGoals, slot.id, day),
    ...holding(entries.filter(entry => entry.slotId === slot.id)),
  }));
  const other = {
    slotId: null,
    name: OTHER_SLOT_NAME,
    target: NO_MACROS,
    ...holding(entries.filter(entry => !shownIds.has(entry.slotId))),
  };
  return {
    day,
    target: dailyGoalOn(plan.dailyGoals, day),
    ...holding(entries),
    slots: [...named, other],
    other,
  };
}

/** An unknown or retired slot is Other. */
export const slotIn = (log: DayLog, slotId: string | null) =>
  log.slots.find(slot => slot.slotId === slotId) ?? log.other;

export const tallyWith = ({ target, actual }: Tally, added: Macros): Tally => ({
  target,
  actual: totalOf([actual, added]),
});

/** What a slot is measured against: its own goal, or the day's where it has none. */
export function budgetFor(
  log: DayLog,
  slotId: string | null,
): Tally & { name: string } {
  const slot = slotIn(log, slotId);
  return hasGoal(slot.target) ? slot : { ...log, name: 'the day' };
}

/** What is left, as a goal for something more to eat. */
export function goalLeftIn({ target, actual }: Tally): Macros {
  const remaining = remainingOf(target, actual);
  return byMacro(macro => remaining[macro] && Math.max(remaining[macro], 0));
}
