import { useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';
import { v4 as newId } from 'uuid';
import { matcherFor } from '@domain/foodLibrary';
import { LIMITS } from '@domain/limits';
import { helpingsOf, putMeal } from '@domain/meals/meal';
import { instantOf, type Meal, type SavedMeal } from '@domain/records';
import { briefly, shorten } from '@domain/text';
import { useAppNavigation } from '@/navigation/routes';
import { unsavedDraftsAtom } from '@/store/atoms/drafts';
import { ownFoodsAtom } from '@/store/atoms/foods';
import {
  mealsAtom,
  mealsByUseAtom,
  readOnlyMealsAtom,
} from '@/store/atoms/meals';
import { usePremiumGate } from './usePremiumGate';
import { useSave } from './useSave';
import { useServices } from './useServices';

export const useOwnFoods = () => useAtomValue(ownFoodsAtom);
export const useAllMeals = () => useAtomValue(mealsAtom);
export const useUnsavedDrafts = () => useAtomValue(unsavedDraftsAtom);
export const useIsReadOnlyMeal = (id: string) =>
  useAtomValue(readOnlyMealsAtom).has(id);

/** Recently used first. A query matches the meal's name or one of its foods. */
export function useMealList(query: string) {
  const meals = useAtomValue(mealsByUseAtom);
  return useMemo(() => {
    const matches = matcherFor(query);
    return {
      count: meals.length,
      shown: meals.filter(
        meal => matches(meal) || meal.items.some(item => matches(item.food)),
      ),
    };
  }, [meals, query]);
}

export function useHelpings(meal: Meal | undefined) {
  const ownFoods = useOwnFoods();
  return useMemo(
    () => (meal ? helpingsOf(meal, ownFoods) : []),
    [meal, ownFoods],
  );
}

export function useMeals() {
  const navigation = useAppNavigation();
  const { now } = useServices();
  const atoms = useStore();
  const gate = usePremiumGate('meals');
  const save = useSave();

  /** Adds or changes a meal, by way of the Paywall where a cap stands in the way. */
  async function put(id: string, meal: Meal): Promise<boolean> {
    const exists = atoms.get(mealsAtom).some(saved => saved.id === id);
    return (
      (await (exists ? gate.mayEdit(id) : gate.mayAdd())) &&
      save([putMeal(id, meal)], {
        message: `${exists ? 'Updated' : 'Saved'} ${briefly(meal.name)}`,
        actions: [
          {
            label: 'Open',
            run: () => navigation.navigate('MealBuilder', { mealId: id }),
          },
        ],
        canUndo: exists,
      })
    );
  }

  return {
    put,
    duplicate: (meal: SavedMeal) =>
      put(newId(), {
        ...meal,
        name: shorten(`${meal.name} copy`, LIMITS.mealName),
        createdAt: instantOf(now()),
      }),
    remove: (meal: SavedMeal) =>
      save([putMeal(meal.id, null)], {
        message: `Deleted ${briefly(meal.name)}`,
        canUndo: true,
      }),
  };
}
