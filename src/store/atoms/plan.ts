import { atom } from 'jotai';
import { readOnlyIds } from '@domain/caps';
import { bySlotOrder, type DayPlan } from '@domain/dayLog';
import { dailyGoalOn, slotGoalOn } from '@domain/goals';
import type { PlannedSlot } from '@domain/slots';
import { premiumAtom } from './account';
import { todayAtom } from './clock';
import { liveRecords, shelvedAtom } from './device';

const dailyGoalsAtom = shelvedAtom('dailyGoal');
const slotsAtom = shelvedAtom('recurringMeal');
const slotGoalsAtom = shelvedAtom('slotGoal');

export const dayPlanAtom = atom<DayPlan>(get => ({
  dailyGoals: liveRecords<'dailyGoal'>(get(dailyGoalsAtom).values()),
  slots: liveRecords<'recurringMeal'>(get(slotsAtom).values()),
  slotGoals: liveRecords<'slotGoal'>(get(slotGoalsAtom).values()),
}));

export const hasDailyGoalAtom = atom(
  get => get(dayPlanAtom).dailyGoals.length > 0,
);

export const dailyGoalAtom = atom(get =>
  dailyGoalOn(get(dayPlanAtom).dailyGoals, get(todayAtom)),
);

export const liveSlotsAtom = atom<PlannedSlot[]>(get => {
  const { slots, slotGoals } = get(dayPlanAtom);
  return slots
    .filter(slot => slot.retiredFrom === null)
    .sort(bySlotOrder)
    .map(slot => ({
      ...slot,
      goal: slotGoalOn(slotGoals, slot.id, get(todayAtom)),
    }));
});

export const readOnlySlotsAtom = atom(get =>
  readOnlyIds('slots', get(liveSlotsAtom), get(premiumAtom)),
);
