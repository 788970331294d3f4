import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { convertAmount } from '@domain/conversion';
import {
  foodForm,
  foodFromForm,
  foodToForm,
  usualReference,
  weightProblem,
} from '@domain/forms/foodForm';
import { fieldText } from '@domain/numbers';
import type { Food } from '@domain/records';
import { useSubmit } from './useSubmit';

export function useFoodForm(
  food: Food,
  isNew: boolean,
  save: (edited: Food) => Promise<boolean>,
) {
  const form = useForm({
    resolver: yupResolver(foodForm),
    defaultValues: foodToForm(food, { isNew }),
  });
  const suggested = useRef(fieldText(food.refAmount));

  /** The macros are per the reference amount, so that follows the unit unless the user typed it. */
  function changeUnit(unit: string) {
    form.setValue('unit', unit, { shouldDirty: true });
    const inNewUnit = (amount: number, from: string, to: string) =>
      convertAmount(food, amount, from, to)
        ?.toSignificantDigits(7)
        .toNumber() ?? null;
    form.setValue('gramsPerUnit', fieldText(inNewUnit(1, unit, 'g')));
    if (form.getValues('refAmount') !== suggested.current) return;

    suggested.current = fieldText(
      isNew ? usualReference(unit) : inNewUnit(food.refAmount, food.unit, unit),
    );
    form.setValue('refAmount', suggested.current);
    if (suggested.current) form.clearErrors('refAmount');
    else form.setError('refAmount', { message: 'Set the amount in this unit' });
  }

  const submit = useSubmit(form, typed => {
    const edited = foodFromForm(typed, food);
    const message = weightProblem(edited);
    if (message) form.setError('root', { message });
    return !message && save(edited);
  });

  return { form, changeUnit, submit };
}
