import * as yup from 'yup';
import { LIMITS, spellLimit } from '../limits';
import { parseNumber } from '../numbers';
import { isStorable, lengthOf, tidyText } from '../text';

export interface NumberRule {
  most: number;
  zero?: boolean;
  optional?: boolean;
}

export const AMOUNT_RULE: NumberRule = { most: LIMITS.amount };
export const DRIVER_RULE: NumberRule = { most: LIMITS.goalGrams };

/** What is wrong with a typed number, or null. */
export function numberProblem(typed: string, rule: NumberRule): string | null {
  if (rule.optional && typed.trim() === '') return null;
  const parsed = parseNumber(typed);
  if ('error' in parsed) return parsed.error;
  if (parsed.value === 0 && !rule.zero) return 'Enter more than 0';
  return parsed.value > rule.most
    ? `The most is ${spellLimit(rule.most)}`
    : null;
}

/** A text field that `problemOf` judges. Forms hold exactly what was typed. */
export const typedField = (problemOf: (typed: string) => string | null) =>
  yup
    .string()
    .defined()
    .test((typed, { createError }) => {
      const problem = problemOf(typed);
      return problem === null || createError({ message: () => problem });
    });

export const numberField = (rule: NumberRule) =>
  typedField(typed => numberProblem(typed, rule));

/** Optional unless it has a message for being empty. */
export const textField = (most: number, whenEmpty?: string) =>
  typedField(typed => {
    const text = tidyText(typed);
    if (text === '') return whenEmpty ?? null;
    if (!isStorable(text)) return 'This has a character that can’t be saved';
    return lengthOf(text) > most ? `Use at most ${most} characters` : null;
  });
