import { useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { mealFromDraft, mealNameForm, rowsProblem } from '@domain/meals/draft';
import { instantOf } from '@domain/records';
import { check } from '@domain/schemas/fields';
import { useAppNavigation } from '@/navigation/routes';
import { useLeaveGuard } from './useLeaveGuard';
import { useDraftEditor, useMealDraft } from './useMealDraft';
import { useMeals } from './useMeals';
import { useQuestion } from './usePrompts';
import { useServices } from './useServices';
import { useSinglePress } from './useSinglePress';

export function useMealBuilder(mealId: string) {
  const navigation = useAppNavigation();
  const { now } = useServices();
  const ask = useQuestion();
  const meals = useMeals();
  const editor = useDraftEditor(mealId);
  const { draft, rows, saved, tally, isUnsaved } = useMealDraft(mealId);
  const [tried, setTried] = useState<'save' | 'use' | null>(null);
  const nameRef = useRef<{ focus(): void }>(null);
  const name = check(mealNameForm, { name: draft.name });
  const problem = rowsProblem(rows);

  const allowLeaving = useLeaveGuard(isUnsaved, async () => {
    const answer = await ask({
      title: 'Keep this as a draft?',
      message: 'Your changes aren’t saved. A draft waits for you in My Meals.',
      answers: [
        { value: 'keep', label: 'Keep draft' },
        { value: 'discard', label: 'Discard', danger: true },
      ],
      cancelLabel: 'Keep editing',
    });
    if (answer === 'discard') await editor.discard();
    return answer !== null;
  });

  async function finishIf(isDone: boolean) {
    if (!isDone) return false;
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'MyMeals' });
    await editor.discard();
    return true;
  }

  /** Opens a screen that needs every food to have a serving. */
  const whenServable = (open: () => void) => () =>
    problem ? setTried(tried ?? 'use') : open();

  return {
    draft,
    saved,
    tally,
    nameRef,
    nameProblem: tried === 'save' && 'problem' in name ? name.problem : null,
    problem: tried && problem,
    rename: (typed: string) => editor.change({ name: typed }),
    log: whenServable(() =>
      navigation.navigate('LogMeal', { mealId, from: 'builder' }),
    ),
    cook: whenServable(() => navigation.navigate('Cook', { mealId })),
    remove: async () => finishIf(!!saved && (await meals.remove(saved))),

    save: useSinglePress(async () => {
      setTried('save');
      if ('problem' in name) nameRef.current?.focus();
      if (problem || 'problem' in name) return false;
      const id = saved?.id ?? newId();
      return finishIf(
        await meals.put(
          id,
          mealFromDraft(draft, rows, id, saved?.createdAt ?? instantOf(now())),
        ),
      );
    }),
  };
}
