import { isEqual, memoize } from 'es-toolkit';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import {
  draftOf,
  EMPTY_DRAFT,
  readDraftItem,
  rowsProblem,
  type DraftItem,
  type DraftRow,
  type MealDraft,
} from '@domain/meals/draft';
import { shelvedAtom } from './device';
import { ownFoodsAtom } from './foods';
import { mealsAtom } from './meals';

const storedAtom = shelvedAtom('draft');

/** Drafts typed in this run, so that typing never waits for storage. Null discards. */
export const typedDraftsAtom = atom<Record<string, MealDraft | null>>({});

export const unsavedDraftsAtom = atom<
  Partial<Record<string, MealDraft | null>>
>(get => ({
  ...Object.fromEntries(get(storedAtom)),
  ...get(typedDraftsAtom),
}));

/** A row is worked out again only when it or the user's foods change. */
const rowReaderAtom = atom(get => {
  const ownFoods = get(ownFoodsAtom);
  const rows = new WeakMap<DraftItem, DraftRow>();
  return (item: DraftItem) => {
    const row = rows.get(item) ?? readDraftItem(item, ownFoods);
    rows.set(item, row);
    return row;
  };
});

export const draftAtoms = memoize((mealId: string) => {
  const saved = atom(get => get(mealsAtom).find(meal => meal.id === mealId));
  const untouched = atom(get => {
    const meal = get(saved);
    return meal ? draftOf(meal, get(ownFoodsAtom)) : EMPTY_DRAFT;
  });
  const draft = atom(get => get(unsavedDraftsAtom)[mealId] ?? get(untouched));
  const rows = atom(get => get(draft).items.map(get(rowReaderAtom)));
  const names = selectAtom(
    rows,
    all => all.map(({ item, food }) => ({ id: item.id, name: food.name })),
    isEqual,
  );
  // These rarely change while a quantity is typed, so their readers skip those renders.
  const mealName = atom(get => get(draft).name);
  const isUnsaved = atom(get => get(draft) !== get(untouched));
  const rowsError = atom(get => rowsProblem(get(rows)));
  return {
    saved,
    untouched,
    draft,
    rows,
    names,
    mealName,
    isUnsaved,
    rowsError,
  };
});
