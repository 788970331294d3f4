import { hasGoal } from '@domain/macros';
import { NEW_MEAL } from '@domain/meals/draft';
import { Problem } from '@/components/feedback/Problem';
import { ActionButton } from '@/components/forms/ActionButton';
import { IconButton } from '@/components/forms/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { TwoPanes } from '@/components/layout/TwoPanes';
import { LeftLine } from '@/components/macros/LeftLine';
import { BuilderItems } from '@/components/meals/BuilderItems';
import { MealGoalCard } from '@/components/meals/MealGoalCard';
import { ReadOnlyHint } from '@/components/profile/CapNotes';
import { useDraftFit } from '@/hooks/useDraftFit';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { useMealBuilder } from '@/hooks/useMealBuilder';
import { useMealDraft } from '@/hooks/useMealDraft';
import { useIsReadOnlyMeal } from '@/hooks/useMeals';
import type { ScreenProps } from '@/navigation/routes';

function RemainingMacros({ mealId }: { mealId: string }) {
  const { tally } = useMealDraft(mealId);
  return (
    hasGoal(tally.target) && <LeftLine label="Left in the meal" tally={tally} />
  );
}

export function MealBuilderScreen({ route }: ScreenProps<'MealBuilder'>) {
  const { mealId } = route.params;
  const { isWide } = useLayout();
  const isKeyboardVisible = useKeyboardVisible();
  const builder = useMealBuilder(mealId);
  const fit = useDraftFit(mealId);
  const isReadOnly = useIsReadOnlyMeal(mealId);

  const overview = (
    <>
      {isReadOnly && <ReadOnlyHint />}
      <TextField
        label="Meal name"
        placeholder="Like Prep A"
        value={builder.mealName}
        problem={builder.nameError}
        ref={builder.nameRef}
        onChangeText={builder.renameMeal}
        onSubmit={builder.saveMeal}
      />
      <MealGoalCard mealId={mealId} fit={fit} onCook={builder.openCookScreen} />
    </>
  );
  return (
    <Screen
      tall
      isList
      width={920}
      title={mealId === NEW_MEAL ? 'New meal' : 'Meal builder'}
      action={
        builder.saved && (
          <IconButton
            icon="trash-2"
            tone="error"
            label="Delete meal"
            onPress={builder.deleteMeal}
          />
        )
      }
      footer={
        <>
          {/* On a phone the goal card scrolls out of view while a food is edited. */}
          {isKeyboardVisible && <RemainingMacros mealId={mealId} />}
          <Problem message={builder.rowsError} />
          <Columns>
            <ActionButton
              kind="outline"
              label="Log to a day"
              onPress={builder.openLogOptions}
            />
            <ActionButton label="Save" onPress={builder.saveMeal} />
          </Columns>
        </>
      }>
      {isWide ? (
        <TwoPanes side={overview} sideWidth={320}>
          <BuilderItems
            mealId={mealId}
            rowsBeforeFit={fit.result?.rowsBeforeFit}
          />
        </TwoPanes>
      ) : (
        <BuilderItems
          mealId={mealId}
          rowsBeforeFit={fit.result?.rowsBeforeFit}
          header={overview}
        />
      )}
    </Screen>
  );
}
