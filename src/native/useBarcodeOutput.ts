import type { CameraOutput } from 'react-native-vision-camera';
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

/** Decodes barcodes with ML Kit on Android. iOS uses useBarcodeOutput.ios.ts. */
export function useBarcodeOutput({
  onCode,
  onProblem,
}: ScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onCode(barcode.rawValue);
    },
    onError: () => onProblem('unavailable'),
  });
}
