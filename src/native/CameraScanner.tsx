import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import type { ScannerProps } from '@/services/appServices';
import { useBarcodeOutput } from './useBarcodeOutput';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppActive = () => AppState.currentState === 'active';

function BarcodeCamera({ onCode, onProblem }: ScannerProps) {
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const barcodeOutput = useBarcodeOutput({ onCode, onProblem });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[barcodeOutput]}
      // Android's default SurfaceView supports neither clipping nor layering.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={() => onProblem('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function CameraScanner(props: ScannerProps) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const onProblem = useEffectEvent(props.onProblem);

  useEffect(() => {
    if (hasPermission) return;
    // After a permanent denial this resolves with false and shows no prompt.
    requestPermission().then(
      isGranted => {
        if (!isGranted) onProblem('denied');
      },
      () => onProblem('unavailable'),
    );
  }, [hasPermission, requestPermission]);

  return hasPermission ? <BarcodeCamera {...props} /> : null;
}
