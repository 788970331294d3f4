import { isEqual } from 'es-toolkit';
import { atom, useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';
import { v4 as newId } from 'uuid';
import type { Helping } from '@domain/entries';
import {
  draftItemOf,
  helpingsInRows,
  itemCountProblem,
  type DraftItem,
  type MealDraft,
} from '@domain/meals/draft';
import { totalOfHelpings } from '@domain/meals/meal';
import { PlainError } from '@/services/errors';
import { draftAtoms, typedDraftsAtom } from '@/store/atoms/drafts';
import { useNotice } from './usePrompts';
import { useAccount } from './useServices';

export function useMealDraft(mealId: string) {
  const atoms = draftAtoms(mealId);
  const draft = useAtomValue(atoms.draft);
  const rows = useAtomValue(atoms.rows);
  const helpings = useMemo(() => helpingsInRows(rows), [rows]);
  return {
    saved: useAtomValue(atoms.saved),

    draft,
    rows,
    helpings,
    tally: { target: draft.goal, actual: totalOfHelpings(helpings) },
  };
}

export const useDraftNames = (mealId: string) =>
  useAtomValue(draftAtoms(mealId).names);

export function useDraftRow(mealId: string, itemId: string) {
  return useAtomValue(
    useMemo(
      () =>
        atom(get =>
          get(draftAtoms(mealId).rows).find(row => row.item.id === itemId),
        ),
      [mealId, itemId],
    ),
  );
}

/** Every change is stored at once, so a draft survives a reload or a restart. */
export function useDraftEditor(mealId: string) {
  const atoms = useStore();
  const { store } = useAccount();
  const { tellFailure } = useNotice();

  return useMemo(() => {
    const current = () => atoms.get(draftAtoms(mealId).draft);

    function keep(draft: MealDraft | null) {
      atoms.set(typedDraftsAtom, typed => ({ ...typed, [mealId]: draft }));
      return store.keep('draft', mealId, draft).catch(tellFailure);
    }

    function change(update: Partial<MealDraft>) {
      const next = { ...current(), ...update };
      return keep(
        isEqual(next, atoms.get(draftAtoms(mealId).untouched)) ? null : next,
      );
    }

    return {
      change,
      discard: () => keep(null),

      async add(helping: Helping): Promise<boolean> {
        const { items } = current();
        const problem = itemCountProblem(items.length + 1);
        if (problem) tellFailure(new PlainError(problem));
        else await change({ items: [...items, draftItemOf(newId(), helping)] });
        return !problem;
      },

      changeItem: (id: string, update: Partial<DraftItem>) =>
        change({
          items: current().items.map(item =>
            item.id === id ? { ...item, ...update } : item,
          ),
        }),

      remove: (id: string) =>
        change({ items: current().items.filter(item => item.id !== id) }),

      reorder: (order: { id: string }[]) =>
        change({
          items: order.flatMap(
            ({ id }) => current().items.find(item => item.id === id) ?? [],
          ),
        }),
    };
  }, [atoms, mealId, store, tellFailure]);
}
