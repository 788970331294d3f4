import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { goalLeftIn } from '@domain/dayLog';
import { goalFromForm, goalToForm } from '@domain/forms/goalForm';
import { slotForm } from '@domain/forms/slotForm';
import { NO_MACROS, totalOf } from '@domain/macros';
import type { PlannedSlot } from '@domain/slots';
import { GoneScreen } from '@/components/feedback/GoneScreen';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormField } from '@/components/forms/FormField';
import { IconButton } from '@/components/forms/IconButton';
import { FromTodayHint } from '@/components/goals/FromTodayHint';
import { GoalFields } from '@/components/goals/GoalFields';
import { Screen } from '@/components/layout/Screen';
import { ReadOnlyHint } from '@/components/profile/CapNotes';
import { useGoBack } from '@/hooks/useGoBack';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSlots } from '@/hooks/useSlots';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/routes';

function SlotEditor({ slot }: { slot: PlannedSlot | null }) {
  const goBack = useGoBack();
  const { slots, dailyGoal, readOnly, add, edit, retire } = useSlots();
  const others = slots.filter(({ id }) => id !== slot?.id);
  const unassigned = goalLeftIn({
    target: dailyGoal,
    actual: totalOf(others.map(other => other.goal)),
  });
  const form = useForm({
    resolver: yupResolver(slotForm(others.map(other => other.name))),
    defaultValues: {
      name: slot?.name ?? '',
      ...goalToForm(slot?.goal ?? NO_MACROS),
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function leaveIf(isDone: boolean) {
    if (isDone) {
      allowLeaving();
      goBack();
    }
    return isDone;
  }
  const submit = useSubmit(form, async typed =>
    leaveIf(
      await (slot
        ? edit(slot, typed.name, goalFromForm(typed))
        : add(typed.name, goalFromForm(typed))),
    ),
  );

  return (
    <Screen
      title={slot ? 'Edit daily meal' : 'New daily meal'}
      width={440}
      action={
        slot && (
          <IconButton
            icon="trash-2"
            tone="error"
            label="Delete daily meal"
            onPress={async () => leaveIf(await retire(slot))}
          />
        )
      }
      footer={<ActionButton label="Save" onPress={submit} />}>
      {slot && readOnly.has(slot.id) && <ReadOnlyHint />}
      <FormProvider {...form}>
        <FormField
          name="name"
          label="Name"
          placeholder="Like Breakfast"
          focusKey={slot ? undefined : 0}
          onSubmit={submit}
        />
        <GoalFields
          optional
          presets={[{ label: 'Take what is unassigned', goal: unassigned }]}
          onSubmit={submit}
        />
      </FormProvider>
      <FromTodayHint />
    </Screen>
  );
}

export function SlotEditorScreen({ route }: ScreenProps<'SlotEditor'>) {
  const slotId = route.params?.slotId;
  const slot = useLastKnown(useSlots().slots.find(({ id }) => id === slotId));
  return slotId && !slot ? (
    <GoneScreen title="Edit daily meal" thing="daily meal" />
  ) : (
    <SlotEditor slot={slot} />
  );
}
