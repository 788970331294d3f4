import { atom } from 'jotai';
import { readOnlyIds } from '@domain/caps';
import { compareText, type SavedMeal } from '@domain/records';
import { premiumAtom } from './account';
import { liveRecords, shelvedAtom } from './device';

const changesAtom = shelvedAtom('meal');
const lastLoggedAtom = shelvedAtom('mealUse');

export const mealsAtom = atom(get =>
  liveRecords<'meal'>(get(changesAtom).values()),
);

export const mealsByUseAtom = atom(get => {
  const lastLogged = get(lastLoggedAtom);
  const usedAt = (meal: SavedMeal) => lastLogged.get(meal.id) ?? meal.createdAt;
  return [...get(mealsAtom)].sort((a, b) => compareText(usedAt(b), usedAt(a)));
});

export const readOnlyMealsAtom = atom(get =>
  readOnlyIds('meals', get(mealsAtom), get(premiumAtom)),
);
