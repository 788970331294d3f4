import { yupResolver } from '@hookform/resolvers/yup';
import { isEqual } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useForm } from 'react-hook-form';
import {
  dailyGoalForm,
  goalFromForm,
  goalToForm,
} from '@domain/forms/goalForm';
import { setDailyGoal } from '@domain/goals';
import { totalOf } from '@domain/macros';
import { scaleGoals } from '@domain/shares';
import { setSlotGoal } from '@domain/slots';
import {
  dailyGoalAtom,
  liveSlotsAtom,
  readOnlySlotsAtom,
} from '@/store/atoms/plan';
import { useToday } from './useDayLog';
import { useQuestion } from './usePrompts';
import { useSave } from './useSave';
import { useSubmit } from './useSubmit';

export function useDailyGoalForm(onSaved?: () => void) {
  const before = useAtomValue(dailyGoalAtom);
  const slots = useAtomValue(liveSlotsAtom);
  const readOnly = useAtomValue(readOnlySlotsAtom);
  const today = useToday();
  const save = useSave();
  const ask = useQuestion();
  const form = useForm({
    resolver: yupResolver(dailyGoalForm),
    defaultValues: goalToForm(before),
  });

  const submit = useSubmit(form, async typed => {
    const goal = totalOf([goalFromForm(typed)]);
    const scaled = scaleGoals(
      slots.map(slot => slot.goal),
      before,
      goal,
    );
    const scaling = slots.flatMap(({ id, goal: current }, index) => {
      const next = scaled[index] ?? current;
      return readOnly.has(id) || isEqual(next, current)
        ? []
        : setSlotGoal(id, next, today);
    });
    const answer =
      scaling.length === 0
        ? 'keep'
        : await ask({
            title: 'Scale your daily meals too?',
            message:
              'Each meal can keep the same share of the day as it has now.',
            answers: [
              { value: 'scale', label: 'Scale the meals' },
              { value: 'keep', label: 'Keep them as they are' },
            ],
          });
    const saved =
      answer !== null &&
      (await save([
        setDailyGoal(goal, today),
        ...(answer === 'scale' ? scaling : []),
      ]));
    if (saved) onSaved?.();
    return saved;
  });

  return { form, submit };
}
