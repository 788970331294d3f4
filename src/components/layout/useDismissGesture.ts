import { useMemo } from 'react';
import type { PanGestureConfig } from 'react-native-gesture-handler';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStableCallback } from '@/hooks/useStableCallback';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

/** A downward drag that moves a bottom sheet, and calls `onDismiss` past DISMISS_DISTANCE. */
export function useDismissGesture(isEnabled: boolean, onDismiss: () => void) {
  const offsetY = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.value }],
  }));
  const dismissSheet = useStableCallback(onDismiss);
  const gestureConfig = useMemo<PanGestureConfig>(
    () => ({
      enabled: isEnabled,
      runOnJS: true,
      activeOffsetY: ACTIVATION_DISTANCE,
      onUpdate: event => offsetY.set(Math.max(0, event.translationY)),
      onDeactivate: event => {
        offsetY.set(withTiming(0));
        if (!event.canceled && event.translationY > DISMISS_DISTANCE)
          dismissSheet();
      },
    }),
    [isEnabled, offsetY, dismissSheet],
  );
  const gesture = usePanGesture(gestureConfig);
  return { gesture, animatedStyle };
}
