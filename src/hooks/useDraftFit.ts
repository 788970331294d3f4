import { useState } from 'react';
import { fitToGoal, outOfReach } from '@domain/fit/fitToGoal';
import { askToForm } from '@domain/forms/askForm';
import {
  rowsProblem,
  type DraftRow,
  type MealDraft,
} from '@domain/meals/draft';
import { useDraftEditor, useMealDraft } from './useMealDraft';

/** A fit stays on show, and can be undone, until the foods or the goal change again. */
export function useDraftFit(mealId: string) {
  const editor = useDraftEditor(mealId);
  const { draft, rows, helpings } = useMealDraft(mealId);
  const [last, setLast] = useState<{
    of: MealDraft;
    before?: DraftRow[];
    problem?: string;
  } | null>(null);
  const shown =
    last?.of.items === draft.items && last.of.goal === draft.goal ? last : null;

  return {
    problem: shown?.problem,
    before: shown?.before,
    unreached: shown?.before ? outOfReach(helpings, draft.goal) : [],

    fit() {
      const problem = rowsProblem(rows);
      const fit = problem
        ? { problem }
        : fitToGoal(
            rows.flatMap(({ item, helping }) =>
              helping ? { ...helping, locked: item.locked } : [],
            ),
            draft.goal,
          );
      if ('problem' in fit) return setLast({ of: draft, ...fit });
      const items = draft.items.map((item, index) => {
        const fitted = fit.helpings[index];
        return fitted && !item.locked
          ? { ...item, form: askToForm(fitted.ask) }
          : item;
      });
      setLast({ of: { ...draft, items }, before: shown?.before ?? rows });
      return editor.change({ items });
    },

    undo: () =>
      shown?.before &&
      editor.change({ items: shown.before.map(row => row.item) }),
  };
}
