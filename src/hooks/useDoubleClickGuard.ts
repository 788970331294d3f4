import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const MAX_CLICK_INTERVAL_MS = 1_000;

/**
 * Ignores the second click of a double click whose first click hit another
 * element. A browser changes screens with no transition, so that click would
 * press whatever the new screen has under the pointer.
 */
export function useDoubleClickGuard(onPress: () => unknown) {
  const lastPressTime = useRef(-Infinity);
  return (event?: GestureResponderEvent) => {
    const { detail: clickCount = 1, timeStamp = 0 } = (event?.nativeEvent ??
      {}) as Partial<MouseEvent>;
    if (
      clickCount > 1 &&
      timeStamp - lastPressTime.current > MAX_CLICK_INTERVAL_MS
    )
      return;
    lastPressTime.current = timeStamp;
    onPress();
  };
}
