import { useAtomValue, useStore } from 'jotai';
import { useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { mealFromDraft, mealNameForm } from '@domain/meals/draft';
import { instantOf } from '@domain/records';
import { check } from '@domain/schemas/fields';
import type { TextFieldHandle } from '@/components/forms/TextField';
import { useAppNavigation } from '@/navigation/routes';
import { draftAtoms } from '@/store/atoms/drafts';
import { useLeaveGuard } from './useLeaveGuard';
import { useDraftEditor } from './useMealDraft';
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
  const atomStore = useStore();
  const atoms = draftAtoms(mealId);
  const saved = useAtomValue(atoms.saved);
  const mealName = useAtomValue(atoms.mealName);
  const isUnsaved = useAtomValue(atoms.isUnsaved);
  const rowsError = useAtomValue(atoms.rowsError);
  const [attemptedAction, setAttemptedAction] = useState<'save' | 'use' | null>(
    null,
  );
  const nameRef = useRef<TextFieldHandle>(null);
  const nameCheck = check(mealNameForm, { name: mealName });
  const nameError = 'problem' in nameCheck ? nameCheck.problem : null;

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

  async function closeOnSuccess(hasSucceeded: boolean) {
    if (!hasSucceeded) return false;
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'MyMeals' });
    await editor.discard();
    return true;
  }

  /** Shows `rowsError` instead of opening a screen that needs every food to have a serving. */
  const requireValidRows = (openScreen: () => void) => () =>
    rowsError ? setAttemptedAction(attemptedAction ?? 'use') : openScreen();

  const saveMeal = useSinglePress(async () => {
    setAttemptedAction('save');
    if (nameError) nameRef.current?.focus();
    if (nameError || rowsError) return false;
    const id = saved?.id ?? newId();
    const meal = mealFromDraft(
      atomStore.get(atoms.draft),
      atomStore.get(atoms.rows),
      id,
      saved?.createdAt ?? instantOf(now()),
    );
    return closeOnSuccess(await meals.put(id, meal));
  });

  return {
    mealName,
    saved,
    nameRef,
    nameError: attemptedAction === 'save' ? nameError : null,
    rowsError: attemptedAction && rowsError,
    saveMeal,
    renameMeal: (name: string) => editor.change({ name }),
    deleteMeal: async () =>
      closeOnSuccess(!!saved && (await meals.remove(saved))),
    openLogOptions: requireValidRows(() =>
      navigation.navigate('LogMeal', { mealId, from: 'builder' }),
    ),
    openCookScreen: requireValidRows(() =>
      navigation.navigate('Cook', { mealId }),
    ),
  };
}
