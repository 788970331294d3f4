import type { Day } from './days';
import { macrosOf, NO_MACROS, type Macros, type Totals } from './macros';
import {
  compareText,
  type DailyGoal,
  type Edit,
  type SlotGoal,
} from './records';

const newestFirst = <T extends { effectiveFrom: Day }>(goals: readonly T[]) =>
  [...goals].sort((a, b) => compareText(b.effectiveFrom, a.effectiveFrom));

/** Days before the first goal show the first goal. */
export function dailyGoalOn(goals: readonly DailyGoal[], day: Day): Macros {
  const sorted = newestFirst(goals);
  return macrosOf(
    sorted.find(goal => goal.effectiveFrom <= day) ??
      sorted.at(-1) ??
      NO_MACROS,
  );
}

/** Before its first goal, a slot has no target. */
export function slotGoalOn(
  goals: readonly SlotGoal[],
  slotId: string,
  day: Day,
): Macros {
  const begun = goals.filter(
    goal => goal.slotId === slotId && goal.effectiveFrom <= day,
  );
  return macrosOf(newestFirst(begun)[0] ?? NO_MACROS);
}

/** The date is the id, so two changes on one date make one record. */
export const setDailyGoal = (goal: Totals, today: Day): Edit => ({
  type: 'dailyGoal',
  id: today,
  data: { ...goal, effectiveFrom: today },
});
