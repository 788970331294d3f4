import { atom, useAtomValue, useStore } from 'jotai';
import { useMemo, useState } from 'react';
import { fitToGoal, outOfReach } from '@domain/fit/fitToGoal';
import { askToForm } from '@domain/forms/askForm';
import {
  rowsProblem,
  type DraftRow,
  type MealDraft,
} from '@domain/meals/draft';
import { draftAtoms } from '@/store/atoms/drafts';
import { useDraftEditor } from './useMealDraft';

/** The outcome of a fit, with the `items` and `goal` that it applies to. */
interface FitResult extends Pick<MealDraft, 'items' | 'goal'> {
  error?: string;
  rowsBeforeFit?: DraftRow[];
  hints?: string[];
}

/** A fit's result is shown, and can be undone, until the foods or the goal change. */
export function useDraftFit(mealId: string) {
  const atoms = useStore();
  const editor = useDraftEditor(mealId);
  const [lastResult, setLastResult] = useState<FitResult | null>(null);
  const currentResultAtom = useMemo(
    () =>
      atom(get => {
        const { items, goal } = get(draftAtoms(mealId).draft);
        return lastResult?.items === items && lastResult.goal === goal
          ? lastResult
          : null;
      }),
    [mealId, lastResult],
  );
  const result = useAtomValue(currentResultAtom);

  function applyFit() {
    const { items, goal } = atoms.get(draftAtoms(mealId).draft);
    const rows = atoms.get(draftAtoms(mealId).rows);
    const rowsError = rowsProblem(rows);
    if (rowsError) return setLastResult({ items, goal, error: rowsError });

    const fit = fitToGoal(
      rows.flatMap(({ item, helping }) =>
        helping ? { ...helping, locked: item.locked } : [],
      ),
      goal,
    );
    if ('problem' in fit)
      return setLastResult({ items, goal, error: fit.problem });

    const fittedItems = items.map((item, index) => {
      const fitted = fit.helpings[index];
      return fitted && !item.locked
        ? { ...item, form: askToForm(fitted.ask) }
        : item;
    });
    setLastResult({
      items: fittedItems,
      goal,
      rowsBeforeFit: result?.rowsBeforeFit ?? rows,
      hints: outOfReach(fit.helpings, goal),
    });
    return editor.change({ items: fittedItems });
  }

  const undoFit = () =>
    result?.rowsBeforeFit &&
    editor.change({ items: result.rowsBeforeFit.map(row => row.item) });

  return { result, applyFit, undoFit };
}
