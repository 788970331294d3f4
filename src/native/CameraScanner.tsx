import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannerProps } from '@/services/appServices';

// A constant, because a new array identity reconfigures the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppActive = () => AppState.currentState === 'active';

function BarcodeCamera({ onCode, onProblem }: ScannerProps) {
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const reportUnavailable = () => onProblem('unavailable');
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onCode(barcode.rawValue);
    },
    onError: reportUnavailable,
  });

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[scannerOutput]}
      // Android's default SurfaceView supports neither clipping nor layering.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={reportUnavailable}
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
