import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScannerProps } from '@/services/appServices';

// A constant, because a new array identity reconfigures the camera session.
// AVFoundation reports a UPC-A as an EAN-13 with a leading zero.
const BARCODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** Decodes barcodes with AVFoundation. */
export function useBarcodeOutput({ onCode }: ScannerProps): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      const digits = objects.find(isScannedCode)?.value;
      if (digits) onCode(digits);
    },
  });
}
