import { useState } from 'react';
import { budgetFor, goalLeftIn } from '@domain/dayLog';
import type { Helping } from '@domain/entries';
import { entriesOfMeal } from '@domain/meals/meal';
import type { SavedMeal } from '@domain/records';
import { briefly } from '@domain/text';
import { SearchField } from '@/components/forms/SearchField';
import { LeftLine } from '@/components/macros/LeftLine';
import { MealCard } from '@/components/meals/MealCard';
import { MealList } from '@/components/meals/MealList';
import { SheetScreen } from '@/components/modals/SheetScreen';
import { SlotSelect } from '@/components/today/SlotSelect';
import { useDayLog, usePlace } from '@/hooks/useDayLog';
import { useEntries } from '@/hooks/useEntries';
import { useGoBack } from '@/hooks/useGoBack';
import { useAllMeals } from '@/hooks/useMeals';
import { placeParams, type ScreenProps } from '@/navigation/routes';

export function AddSavedMealScreen({
  route,
  navigation,
}: ScreenProps<'AddSavedMeal'>) {
  const goBack = useGoBack();
  const place = usePlace(route.params);
  const log = useDayLog(place.day);
  const hasMeals = useAllMeals().length > 0;
  const { add } = useEntries();
  const [query, setQuery] = useState('');
  if (!log) return null;
  const budget = budgetFor(log, place.slotId);

  async function logOne(meal: SavedMeal, helpings: Helping[]) {
    const added = await add(
      entriesOfMeal(helpings, place, { mealId: meal.id, multiple: 1 }),
      `Logged ${briefly(meal.name)}`,
    );
    if (added) goBack();
    return added;
  }

  return (
    <SheetScreen
      tall
      isList
      title="Add saved meal"
      heading={
        <SlotSelect
          asHeading
          place={place}
          onChange={next => navigation.setParams(placeParams(next))}
        />
      }
      pinned={
        <>
          <LeftLine label={`Left in ${budget.name}`} tally={budget} />
          {hasMeals && (
            <SearchField
              label="Search meals"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }>
      <MealList
        query={query}
        renderMeal={meal => (
          <MealCard
            meal={meal}
            against={goalLeftIn(budget)}
            onOpen={() =>
              navigation.replace('LogMeal', {
                ...placeParams(place),
                mealId: meal.id,
              })
            }
            onLog={helpings => logOne(meal, helpings)}
          />
        )}
      />
    </SheetScreen>
  );
}
