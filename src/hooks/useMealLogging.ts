import { xor } from 'es-toolkit';
import pluralize from 'pluralize';
import { useState } from 'react';
import { budgetFor, goalLeftIn, slotIn, type DayLog } from '@domain/dayLog';
import { dayName, type Day } from '@domain/days';
import { fitToGoal, outOfReach, type FitItem } from '@domain/fit/fitToGoal';
import { entriesOfMeal, inPortions } from '@domain/meals/meal';
import { briefly } from '@domain/text';
import { useDayLog, useToday } from './useDayLog';
import { useEntries } from './useEntries';

export interface MealToLog {
  /** Null for a meal that is not saved. */
  id: string | null;
  name: string;
  items: FitItem[];
}

/** The options for logging a meal: days, slot, and a multiple or a fit to what is left. */
export function useMealLogging(
  meal: MealToLog,
  start: { log: DayLog; slotId: string | null },
) {
  const today = useToday();
  const entries = useEntries();
  const [days, setDays] = useState([start.log.day]);
  const [slotId, setSlotId] = useState(start.slotId);
  const [portions, setPortions] = useState('1');
  const [wantsFit, setWantsFit] = useState(false);

  const log = useDayLog(days[0] ?? start.log.day) ?? start.log;
  const place = { day: log.day, slotId: slotIn(log, slotId).slotId };
  const budget = budgetFor(log, slotId);
  const isOneDay = days.length === 1;
  const fit =
    wantsFit && isOneDay ? fitToGoal(meal.items, goalLeftIn(budget)) : null;
  const fitted = fit && 'helpings' in fit ? fit.helpings : null;
  const { helpings, multiple, problem } = fitted
    ? inPortions(fitted, '1')
    : inPortions(meal.items, portions);
  const when = isOneDay
    ? dayName(log.day, today)
    : pluralize('day', days.length, true);

  return {
    days,
    toggleDay: (day: Day) => setDays(xor(days, [day]).sort()),
    place,
    setSlotId,
    portions,
    setPortions,
    portionsProblem: problem,
    budget: isOneDay ? budget : null,
    wantsFit,
    setWantsFit,
    isFitted: fitted !== null,
    fitProblem: fit && 'problem' in fit ? fit.problem : null,
    unreached: fitted ? outOfReach(fitted, goalLeftIn(budget)) : [],
    helpings,
    when,

    async log(): Promise<boolean> {
      if (days.length === 0 || problem) return false;
      const logged = days.flatMap(day =>
        entriesOfMeal(
          helpings,
          { ...place, day },
          { mealId: meal.id, multiple },
        ),
      );
      return (isOneDay ? entries.add : entries.place)(
        logged,
        `Logged ${briefly(meal.name)} to ${when}`,
      );
    },
  };
}
