import { useMemo } from 'react';

const CLICK_AFTER_DRAG_MS = 100;

/** A drag with a mouse ends in a click on what was dragged, which must not count as a press. */
export function useDragGuard() {
  return useMemo(() => {
    let pressesFrom = 0;
    return {
      start() {
        pressesFrom = Infinity;
      },
      end() {
        pressesFrom = performance.now() + CLICK_AFTER_DRAG_MS;
      },
      unlessDragged: (press: () => unknown) => () =>
        performance.now() >= pressesFrom && press(),
    };
  }, []);
}
