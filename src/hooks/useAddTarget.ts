import { budgetFor, slotIn, type DayLog, type Tally } from '@domain/dayLog';
import { describeHelping, type Helping } from '@domain/entries';
import { totalOf } from '@domain/macros';
import { NEW_MEAL } from '@domain/meals/draft';
import type { Entry } from '@domain/records';
import { useAppNavigation, type AddParams } from '@/navigation/routes';
import { useDayLog, usePlace } from './useDayLog';
import { useEntries } from './useEntries';
import { useDraftEditor, useMealDraft } from './useMealDraft';
import { useNotice } from './usePrompts';
import { useShowDay } from './useShowDay';

/** Something that a serving counts towards: "Rest of <name>", "<title> after this". */
export interface NamedTally extends Tally {
  name: string;
  title: string;
}

/** The slot, unless it is Other, and the day: both without the entry being edited. */
export function talliesOn(
  log: DayLog | null,
  slotId: string | null,
  edited?: Entry,
): NamedTally[] {
  if (!log) return [];
  const slot = slotIn(log, slotId);
  return [
    ...(slot === log.other ? [] : [{ ...slot, title: slot.name }]),
    { ...log, name: 'day', title: 'Day' },
  ].map(({ name, title, target, entries }) => ({
    name,
    title,
    target,
    actual: totalOf(entries.filter(entry => entry.id !== edited?.id)),
  }));
}

/** Where search and Food detail put a food: a day's slot, or the meal being built. */
export function useAddTarget(params: AddParams | undefined) {
  const navigation = useAppNavigation();
  const mealId = params?.mealId;
  const place = usePlace(params);
  const log = useDayLog(place.day);
  const meal = {
    ...useMealDraft(mealId ?? NEW_MEAL).tally,
    name: 'meal',
    title: 'Meal',
  };
  const editor = useDraftEditor(mealId ?? NEW_MEAL);
  const entries = useEntries();
  const showDay = useShowDay();
  const { tell } = useNotice();

  if (mealId) {
    return {
      place: null,
      tallies: [meal],
      budget: { ...meal, name: 'the meal' },
      async add(helping: Helping) {
        const added = await editor.add(helping);
        if (added) tell(`Added ${describeHelping(helping)}`);
        return added;
      },
      finish: () => navigation.popTo('MealBuilder', { mealId }),
    };
  }
  const slotId = log ? slotIn(log, place.slotId).slotId : place.slotId;
  return {
    place: { ...place, slotId },
    tallies: talliesOn(log, slotId),
    budget: log && budgetFor(log, slotId),
    add: (helping: Helping) => entries.log(helping, { ...place, slotId }),
    finish: () => showDay(place.day),
  };
}
