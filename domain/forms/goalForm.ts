import * as yup from 'yup';
import { roundTo } from '../decimal';
import { LIMITS } from '../limits';
import { byMacro, MACRO_STEP, type Macro, type Macros } from '../macros';
import { fieldText, numberIn } from '../numbers';
import { numberField } from './fields';

export type GoalForm = Record<Macro, string>;

export const goalFields = (options: { optional: boolean }) =>
  byMacro(() =>
    numberField({ most: LIMITS.goalGrams, zero: true, ...options }),
  );

export const dailyGoalForm = yup.object(goalFields({ optional: false }));
export const mealGoalForm = yup.object(goalFields({ optional: true }));

export const goalToForm = (goal: Macros): GoalForm =>
  byMacro(macro => fieldText(goal[macro]));

/** A goal of 0 g is a goal; an empty one is none. */
export const goalFromForm = (form: GoalForm): Macros =>
  byMacro(macro => {
    const grams = numberIn(form[macro]);
    return grams === null ? null : roundTo(grams, MACRO_STEP);
  });
