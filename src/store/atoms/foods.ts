import { atom } from 'jotai';
import { indexOwnFoods } from '@domain/foods';
import { shelvedAtom } from './device';

const changesAtom = shelvedAtom('food');

export const myFoodsAtom = atom(get =>
  [...get(changesAtom).values()].flatMap(change =>
    'data' in change ? change.data : [],
  ),
);

export const deletedFoodIdsAtom = atom(
  get =>
    new Set(
      [...get(changesAtom).values()].flatMap(change =>
        'deleted' in change ? change.id : [],
      ),
    ),
);

export const ownFoodsAtom = atom(get => indexOwnFoods(get(myFoodsAtom)));
