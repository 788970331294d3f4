import { FormProvider } from 'react-hook-form';
import { NoticeBar } from '@/components/feedback/NoticeBar';
import { ActionButton } from '@/components/forms/ActionButton';
import { GoalFields } from '@/components/goals/GoalFields';
import { BrandPage } from '@/components/layout/BrandPage';
import { Heading } from '@/components/layout/Heading';
import { Column } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useDailyGoalForm } from '@/hooks/useDailyGoal';
import { useProfile } from '@/hooks/useProfile';

export function GoalSetupScreen() {
  const { form, submit } = useDailyGoalForm();
  const { signOut } = useProfile();
  return (
    <BrandPage>
      <Column gap="xs">
        <Heading level={1} variant="headline">
          Set your daily goal
        </Heading>
        <Text tone="quiet">You can change it at any time in Profile.</Text>
      </Column>
      <FormProvider {...form}>
        <GoalFields autoFocus onSubmit={submit} />
      </FormProvider>
      <Column gap="none">
        <NoticeBar />
        <ActionButton label="Save goal" onPress={submit} />
      </Column>
      <ActionButton kind="link" label="Use another account" onPress={signOut} />
    </BrandPage>
  );
}
