import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useBarcodeOutput } from '@/native/useBarcodeOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onCode = jest.fn();
const onProblem = jest.fn();

function renderOutputOptions() {
  renderHook(() => useBarcodeOutput({ onCode, onProblem }));
  return jest.mocked(useBarcodeScannerOutput).mock.lastCall[0];
}

test('reports the digits of a scanned barcode', () => {
  renderOutputOptions().onBarcodeScanned([{ rawValue: '4006381333931' }]);

  expect(onCode.mock.calls).toEqual([['4006381333931']]);
});

test.each([
  ['no barcode', []],
  ['an unreadable barcode', [{ rawValue: undefined }]],
])('ignores a frame with %s', (_description, barcodes) => {
  renderOutputOptions().onBarcodeScanned(barcodes);

  expect(onCode).not.toHaveBeenCalled();
});

test('reports "unavailable" on a decoder error', () => {
  renderOutputOptions().onError(new Error('Failed to process the frame'));

  expect(onProblem.mock.calls).toEqual([['unavailable']]);
});

test('passes the same barcodeFormats array on every render', () => {
  const firstFormats = renderOutputOptions().barcodeFormats;

  expect(renderOutputOptions().barcodeFormats).toBe(firstFormats);
});
