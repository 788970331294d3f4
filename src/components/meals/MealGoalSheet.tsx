import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { goalFromForm, goalToForm, mealGoalForm } from '@domain/forms/goalForm';
import { hasGoal, type Macros } from '@domain/macros';
import { ActionButton } from '@/components/forms/ActionButton';
import { GoalFields } from '@/components/goals/GoalFields';
import { Sheet } from '@/components/modals/Sheet';
import { useSlots } from '@/hooks/useSlots';
import { useSubmit } from '@/hooks/useSubmit';

export function MealGoalSheet({
  goal,
  onChange,
  onClose,
}: {
  goal: Macros;
  onChange(goal: Macros): unknown;
  onClose(): void;
}) {
  const presets = useSlots()
    .slots.filter(slot => hasGoal(slot.goal))
    .map(slot => ({ label: `Same as ${slot.name}`, goal: slot.goal }));
  const form = useForm({
    resolver: yupResolver(mealGoalForm),
    defaultValues: goalToForm(goal),
  });
  const submit = useSubmit(form, typed => {
    onChange(goalFromForm(typed));
    onClose();
    return true;
  });
  return (
    <Sheet
      title="Meal goal"
      onClose={onClose}
      footer={<ActionButton label="Set goal" onPress={submit} />}>
      <FormProvider {...form}>
        <GoalFields
          optional
          presets={presets}
          autoFocus={presets.length === 0}
          onSubmit={submit}
        />
      </FormProvider>
    </Sheet>
  );
}
