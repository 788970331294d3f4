import { convertAmount, converts } from '../conversion';
import { roundTo } from '../decimal';
import type { Macro } from '../macros';
import { fieldText, formatNumber, numberIn } from '../numbers';
import { splitAmount, unitOfFood, type TypedQuantity } from '../quantities';
import type { DefaultUnit, Food, FoodSnapshot } from '../records';
import {
  computeServing,
  driverGramsFor,
  refusalMessage,
  restateAmount,
  TYPED_STEP,
  type Ask,
  type Serving,
} from '../serving';
import { learn, type UnitLesson } from '../unitLessons';
import { unitStep } from '../units';
import { AMOUNT_RULE, DRIVER_RULE, numberProblem } from './fields';

export type AskMode = 'amount' | Macro;

/** The serving fields of Food detail and of each food in the Meal builder. */
export interface AskForm {
  mode: AskMode;
  /** An amount, which may name its unit, or the driver's grams. */
  text: string;
  unit: string;
  /** What was typed before the unit was switched, so that switching back returns it. */
  typed?: { amount: number; text: string; unit: string };
}

export type AskReading = { ask: Ask; serving: Serving } | { problem: string };

export const askToForm = (ask: Ask): AskForm =>
  ask.mode === 'amount'
    ? { mode: 'amount', text: formatNumber(ask.amount), unit: ask.unit }
    : {
        mode: ask.driverMacro,
        text: formatNumber(ask.driverGrams),
        unit: ask.unit,
      };

/** As it was last used; the first time, its reference amount. */
export function openingAsk(
  food: Food,
  last: Ask | null,
  defaultUnit: DefaultUnit,
): Ask {
  if (last && 'amount' in computeServing(food, last)) return last;
  const unit =
    food.source === 'custom' || !converts(food, defaultUnit)
      ? food.unit
      : defaultUnit;
  const restated =
    unit === food.unit
      ? null
      : restateAmount(food, food.refAmount, food.unit, unit);
  return {
    mode: 'amount',
    amount: restated ? roundTo(restated, unitStep(unit)) : food.refAmount,
    unit,
  };
}

/** A macro target is served in the unit that the food would open in. */
export function quantityToForm(
  food: FoodSnapshot,
  { number, of }: TypedQuantity,
  usualUnit: string,
): AskForm {
  return 'macro' in of
    ? { mode: of.macro, text: number, unit: usualUnit }
    : { mode: 'amount', text: number, unit: unitOfFood(food, of.unit) };
}

/** A unit typed in the amount field overrides the picker. */
export function unitInUse(food: FoodSnapshot, form: AskForm): string {
  const typedUnit = form.mode === 'amount' && splitAmount(form.text).unit;
  return typedUnit ? unitOfFood(food, typedUnit) : form.unit;
}

export function readAsk(food: FoodSnapshot, form: AskForm): AskReading {
  const { number, unit: typedUnit } = splitAmount(form.text);
  const { mode } = form;
  if (mode !== 'amount' && typedUnit && typedUnit !== 'g') {
    return { problem: 'A target is in grams' };
  }
  const problem = numberProblem(
    number,
    mode === 'amount' ? AMOUNT_RULE : DRIVER_RULE,
  );
  if (problem) return { problem };

  const value = numberIn(number) ?? 0;
  const unit = unitInUse(food, form);
  const ask: Ask =
    mode === 'amount'
      ? { mode, amount: value, unit }
      : { mode: 'driver', driverMacro: mode, driverGrams: value, unit };
  const serving = computeServing(food, ask);
  return 'refused' in serving
    ? { problem: refusalMessage(serving.refused, ask) }
    : { ask, serving };
}

export const withText = ({ mode, unit }: AskForm, text: string): AskForm => ({
  mode,
  text,
  unit,
});

/** Keeps the portion: 100 g becomes 2 pieces of 50 g. */
export function withUnit(
  food: FoodSnapshot,
  form: AskForm,
  unit: string,
): AskForm {
  if (form.mode !== 'amount') return { ...form, unit };
  const number = splitAmount(form.text).number.trim();
  const amount = numberIn(number);
  const typed =
    form.typed ??
    (amount
      ? { amount, text: number, unit: unitInUse(food, form) }
      : undefined);
  if (typed?.unit === unit) return { mode: 'amount', text: typed.text, unit };

  const restated = typed
    ? restateAmount(food, typed.amount, typed.unit, unit)
    : null;
  return restated === null
    ? { mode: 'amount', text: number, unit }
    : { mode: 'amount', text: formatNumber(restated), unit, typed };
}

/** Keeps the serving, said the other way. */
export function withMode(
  food: FoodSnapshot,
  form: AskForm,
  mode: AskMode,
): AskForm {
  if (mode === form.mode) return form;
  const unit = unitInUse(food, form);
  const reading = readAsk(food, form);
  const value =
    'serving' in reading &&
    (mode === 'amount'
      ? reading.serving.amount
      : driverGramsFor(food, mode, reading.serving.amount, unit));
  return {
    mode,
    unit,
    text: value ? fieldText(value) : splitAmount(form.text).number.trim(),
  };
}

/**
 * Applies `definition` to the food and converts the form to `unit`. A new
 * reference amount can leave the old unit without a conversion; the amount is
 * then scaled by the ratio of the two reference amounts.
 */
export function switchUnit(
  food: FoodSnapshot,
  form: AskForm,
  unit: string,
  definition?: UnitLesson,
): { food: FoodSnapshot; form: AskForm } {
  const updatedFood = definition ? learn(food, definition) : food;
  const oldUnit = unitInUse(food, form);
  const oldAmount =
    form.mode === 'amount' && numberIn(splitAmount(form.text).number);
  const amountInOldReferenceUnit =
    oldAmount && convertAmount(food, oldAmount, oldUnit, food.unit);
  if (!amountInOldReferenceUnit || converts(updatedFood, oldUnit)) {
    return { food: updatedFood, form: withUnit(updatedFood, form, unit) };
  }

  const amount = amountInOldReferenceUnit
    .times(updatedFood.refAmount)
    .div(food.refAmount);
  const text = formatNumber(roundTo(amount, TYPED_STEP));
  return { food: updatedFood, form: { mode: 'amount', text, unit } };
}
