import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useQuestion } from './usePrompts';

/**
 * Asks before unsaved work is left. Call the returned function once the work is
 * saved, just before leaving.
 */
export function useLeaveGuard(
  isUnsaved: boolean,
  confirmLeave?: () => Promise<boolean>,
) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const ask = useQuestion();
  const isSaved = useRef(false);

  const confirmDiscard = async () =>
    (await ask({
      title: 'Discard your changes?',
      message: 'What you typed here hasn’t been saved.',
      answers: [{ value: 'discard', label: 'Discard', danger: true }],
      cancelLabel: 'Keep editing',
    })) !== null;

  usePreventRemove(isUnsaved, async ({ data }) => {
    const isConfirmed =
      isSaved.current || (await (confirmLeave ?? confirmDiscard)());
    // A save in progress can close the screen while the question is open.
    const isStillOpen = navigation
      .getState()
      ?.routes.some(route => route.key === routeKey);
    if (isConfirmed && isStillOpen) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
