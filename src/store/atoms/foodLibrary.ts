import { atom } from 'jotai';
import { createFoodLibrary } from '@domain/foodLibrary';
import { shelvedAtom } from './device';
import { deletedFoodIdsAtom, myFoodsAtom, ownFoodsAtom } from './foods';
import { mealsAtom } from './meals';

const openedAtom = shelvedAtom('openedFood');
const usesAtom = shelvedAtom('foodUse');

export const foodLibraryAtom = atom(get =>
  createFoodLibrary({
    own: get(myFoodsAtom),
    ownFoods: get(ownFoodsAtom),
    deletedIds: get(deletedFoodIdsAtom),
    opened: get(openedAtom),
    uses: get(usesAtom),
    meals: get(mealsAtom),
  }),
);
