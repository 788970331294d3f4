import { FormProvider } from 'react-hook-form';
import { ActionButton } from '@/components/forms/ActionButton';
import { FromTodayHint } from '@/components/goals/FromTodayHint';
import { GoalFields } from '@/components/goals/GoalFields';
import { Screen } from '@/components/layout/Screen';
import { useDailyGoalForm } from '@/hooks/useDailyGoal';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export function DailyGoalsScreen() {
  const goBack = useGoBack();
  const { form, submit } = useDailyGoalForm(() => {
    allowLeaving();
    goBack();
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title="Daily goals"
      width={440}
      footer={<ActionButton label="Save goal" onPress={submit} />}>
      <FormProvider {...form}>
        <GoalFields onSubmit={submit} />
      </FormProvider>
      <FromTodayHint />
    </Screen>
  );
}
