import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * Makes a double tap act once. An action that returns a promise is not run
 * again until that settles, nor for a moment after it resolves with true.
 */
export function useSinglePress(action: (() => unknown) | undefined) {
  const isBusy = useRef(false);
  const doneAt = useRef(-Infinity);
  return async () => {
    if (isBusy.current || performance.now() - doneAt.current < DOUBLE_TAP_MS)
      return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    try {
      if ((await result) === true) doneAt.current = performance.now();
    } finally {
      isBusy.current = false;
    }
  };
}
