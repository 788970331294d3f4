import { hasGoal } from '@domain/macros';
import { NEW_MEAL } from '@domain/meals/draft';
import { Blank } from '@/components/feedback/Blank';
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
import { useIsReadOnlyMeal } from '@/hooks/useMeals';
import type { ScreenProps } from '@/navigation/routes';

export function MealBuilderScreen({
  route,
  navigation,
}: ScreenProps<'MealBuilder'>) {
  const { mealId } = route.params;
  const { isWide } = useLayout();
  const isKeyboardVisible = useKeyboardVisible();
  const builder = useMealBuilder(mealId);
  const fit = useDraftFit(mealId);
  const isReadOnly = useIsReadOnlyMeal(mealId);
  const isEmpty = builder.draft.items.length === 0;

  const overview = (
    <>
      {isReadOnly && <ReadOnlyHint />}
      <TextField
        label="Meal name"
        placeholder="Like Prep A"
        value={builder.draft.name}
        problem={builder.nameProblem}
        ref={builder.nameRef}
        onChangeText={builder.rename}
        onSubmit={builder.save}
      />
      <MealGoalCard mealId={mealId} fit={fit} onCook={builder.cook} />
    </>
  );
  const foods = (
    <>
      {isEmpty ? (
        <Blank
          title="No foods yet"
          message="Add a food and say how much protein, carb or fat you want from it."
        />
      ) : (
        <BuilderItems mealId={mealId} beforeFit={fit.before} />
      )}
      <ActionButton
        kind={isEmpty ? 'outline' : 'plain'}
        icon="plus"
        label="Add food"
        onPress={() => navigation.navigate('FoodSearch', { mealId })}
      />
    </>
  );

  return (
    <Screen
      tall
      isList={isWide}
      width={920}
      title={mealId === NEW_MEAL ? 'New meal' : 'Meal builder'}
      action={
        builder.saved && (
          <IconButton
            icon="trash-2"
            tone="error"
            label="Delete meal"
            onPress={builder.remove}
          />
        )
      }
      footer={
        <>
          {/* On a phone the goal card scrolls out of view while a food is edited. */}
          {isKeyboardVisible && hasGoal(builder.draft.goal) && (
            <LeftLine label="Left in the meal" tally={builder.tally} />
          )}
          <Problem message={builder.problem} />
          <Columns>
            <ActionButton
              kind="outline"
              label="Log to a day"
              onPress={builder.log}
            />
            <ActionButton label="Save" onPress={builder.save} />
          </Columns>
        </>
      }>
      {isWide ? (
        <TwoPanes side={overview} sideWidth={320}>
          {foods}
        </TwoPanes>
      ) : (
        <>
          {overview}
          {foods}
        </>
      )}
    </Screen>
  );
}
