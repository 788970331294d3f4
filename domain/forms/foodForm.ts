import * as yup from 'yup';
import { barcodeDigits, isBarcode, NOT_A_BARCODE } from '../barcodes';
import { withOwnUnit } from '../conversion';
import { foodFromSnapshot, macrosOutweigh } from '../foods';
import { LIMITS } from '../limits';
import { byMacro, NO_MACROS, type Macro } from '../macros';
import { fieldText, numberIn } from '../numbers';
import type { DefaultUnit, Food } from '../records';
import type { Servable } from '../serving';
import { tidyText } from '../text';
import { formatAmount, normaliseUnit, unitKind } from '../units';
import { AMOUNT_RULE, numberField, textField, typedField } from './fields';

/** The unit picker's choice for a word of the user's own. */
export const OTHER_UNIT = '…';

export interface FoodForm extends Record<
  Macro,
  { grams: string; notCounted: boolean }
> {
  name: string;
  brand: string;
  refAmount: string;
  unit: string;
  otherUnit: string;
  gramsPerUnit: string;
  barcode: string;
}

export const unitNameField = textField(
  LIMITS.unit,
  'Name the unit, like slice',
);

export const unitInForm = (form: Pick<FoodForm, 'unit' | 'otherUnit'>) =>
  form.unit === OTHER_UNIT ? normaliseUnit(form.otherUnit) : form.unit;

export const usualReference = (unit: string) =>
  unit === 'g' || unit === 'ml' ? 100 : 1;

export const blankFood = (id: string, unit: DefaultUnit): Food =>
  foodFromSnapshot(
    id,
    {
      name: '',
      brand: null,
      refAmount: usualReference(unit),
      unit,
      gramsPerUnit: null,
      measures: [],
      ...NO_MACROS,
    },
    'custom',
  );

export function foodToForm(food: Food, options: { isNew: boolean }): FoodForm {
  return {
    name: food.name,
    brand: food.brand ?? '',
    refAmount: fieldText(food.refAmount),
    unit: food.unit,
    otherUnit: '',
    gramsPerUnit: fieldText(food.gramsPerUnit),
    barcode: food.barcode ?? '',
    ...byMacro(macro => ({
      grams: fieldText(food[macro]),
      notCounted: food[macro] === null && !options.isNew,
    })),
  };
}

export function foodFromForm(form: FoodForm, before: Food): Food {
  const unit = unitInForm(form);
  return {
    ...withOwnUnit(before, unit),
    name: tidyText(form.name),
    brand: tidyText(form.brand) || null,
    refAmount: numberIn(form.refAmount) ?? 0,
    gramsPerUnit:
      unitKind(unit) === 'mass' ? null : numberIn(form.gramsPerUnit),
    barcode: barcodeDigits(form.barcode) || null,
    ...byMacro(macro =>
      form[macro].notCounted ? null : numberIn(form[macro].grams),
    ),
  };
}

export const weightProblem = (food: Servable) =>
  macrosOutweigh(food)
    ? `These macros weigh more than ${formatAmount(food.refAmount, food.unit)} of the food. Check them and the reference amount.`
    : null;

const unchecked = yup.string().defined();

export const foodForm: yup.ObjectSchema<FoodForm> = yup.object({
  name: textField(LIMITS.foodName, 'Give the food a name'),
  brand: textField(LIMITS.brand),
  refAmount: numberField(AMOUNT_RULE),
  unit: unchecked,
  otherUnit: unchecked.when('unit', {
    is: OTHER_UNIT,
    then: () => unitNameField,
  }),
  gramsPerUnit: unchecked.when(['unit', 'otherUnit'], {
    is: (unit: string, otherUnit: string) =>
      unitKind(unitInForm({ unit, otherUnit })) !== 'mass',
    then: () => numberField({ ...AMOUNT_RULE, optional: true }),
  }),
  barcode: typedField(typed => {
    const digits = barcodeDigits(typed);
    return digits === '' || isBarcode(digits) ? null : NOT_A_BARCODE;
  }),
  ...byMacro(() =>
    yup.object({
      notCounted: yup.boolean().defined(),
      grams: unchecked.when('notCounted', {
        is: false,
        then: () => numberField({ most: LIMITS.amount, zero: true }),
      }),
    }),
  ),
});
