import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useQuestion } from './usePrompts';

/**
 * Asks before unsaved work is left. Call the returned function once the work is
 * saved, just before leaving.
 */
export function useLeaveGuard(
  isUnsaved: boolean,
  mayLeave?: () => Promise<boolean>,
) {
  const navigation = useNavigation();
  const ask = useQuestion();
  const isSettled = useRef(false);

  const confirmDiscard = async () =>
    (await ask({
      title: 'Discard your changes?',
      message: 'What you typed here hasn’t been saved.',
      answers: [{ value: 'discard', label: 'Discard', danger: true }],
      cancelLabel: 'Keep editing',
    })) !== null;

  usePreventRemove(isUnsaved, async ({ data }) => {
    if (isSettled.current || (await (mayLeave ?? confirmDiscard)()))
      navigation.dispatch(data.action);
  });

  return () => {
    isSettled.current = true;
  };
}
