import { isEqual } from 'es-toolkit';
import { useAtomValue, useStore } from 'jotai';
import pluralize from 'pluralize';
import { ownVersionOf } from '@domain/foods';
import {
  askToForm,
  openingAsk,
  quantityToForm,
  type AskForm,
} from '@domain/forms/askForm';
import { keepInMeals } from '@domain/meals/meal';
import type { TypedQuantity } from '@domain/quantities';
import type { Food } from '@domain/records';
import { briefly } from '@domain/text';
import { learn, type UnitLesson } from '@domain/unitLessons';
import { defaultUnitAtom } from '@/store/atoms/account';
import { foodLibraryAtom } from '@/store/atoms/foodLibrary';
import { mealsAtom } from '@/store/atoms/meals';
import { useNotice } from './usePrompts';
import { useSave } from './useSave';
import { useAccount } from './useServices';

export function useFoods() {
  const library = useAtomValue(foodLibraryAtom);
  const defaultUnit = useAtomValue(defaultUnitAtom);
  const atoms = useStore();
  const { store } = useAccount();
  const { tellFailure } = useNotice();
  const save = useSave();

  function newCopyMessage({ copiedFromId }: Food): string {
    const switched = atoms
      .get(mealsAtom)
      .filter(meal => meal.items.some(item => item.foodId === copiedFromId));
    return switched.length > 0
      ? `Saved as your own copy. It now stands in ${pluralize('saved meal', switched.length, true)} too.`
      : 'Saved as your own copy. The original is unchanged.';
  }

  function saveFood(food: Food) {
    const before = library.find(food.id);
    return save(
      [
        { type: 'food', id: food.id, data: food },
        ...(before ? keepInMeals(atoms.get(mealsAtom), before, food) : []),
      ],
      food.copiedFromId && !before
        ? { message: newCopyMessage(food) }
        : undefined,
    );
  }

  return {
    library,
    defaultUnit,

    /** The serving that a food opens with: the typed one, else its last. */
    openingForm(food: Food, quantity: TypedQuantity | null): AskForm {
      const usual = openingAsk(
        food,
        library.getLastServingRequest(food),
        defaultUnit,
      );
      return quantity
        ? quantityToForm(food, quantity, usual.unit)
        : askToForm(usual);
    },

    /** Keeps a database food on the device, so that it opens offline. */
    async cache(food: Food): Promise<boolean> {
      try {
        if (!isEqual(food, library.find(food.id)))
          await store.keep('openedFood', food.id, food);
        return true;
      } catch (error) {
        tellFailure(error);
        return false;
      }
    },

    saveFood,

    /** Keeps the answer on the user's own version of the food, and returns that. */
    async teach(food: Food, lesson: UnitLesson): Promise<Food | null> {
      const taught = ownVersionOf(
        learn(library.preferred(food.id) ?? food, lesson),
      );
      return (await saveFood(taught)) ? taught : null;
    },

    deleteFood: (food: Food) =>
      save(
        [
          { type: 'food', id: food.id, data: null },
          ...keepInMeals(atoms.get(mealsAtom), food, null),
        ],
        {
          message: `Deleted ${briefly(food.name)}`,
          canUndo: true,
        },
      ),
  };
}
