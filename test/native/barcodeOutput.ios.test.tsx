import { renderHook } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeOutput } from '@/native/useBarcodeOutput';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
}));

const onCode = jest.fn();

function renderOutputOptions() {
  renderHook(() => useBarcodeOutput({ onCode, onProblem: jest.fn() }));
  return jest.mocked(useObjectOutput).mock.lastCall[0];
}

test('reports the digits of a scanned barcode', () => {
  renderOutputOptions().onObjectsScanned([{ value: '4006381333931' }]);

  expect(onCode.mock.calls).toEqual([['4006381333931']]);
});

test.each([
  ['no barcode', []],
  ['an unreadable barcode', [{ value: undefined }]],
])('ignores a frame with %s', (_description, objects) => {
  renderOutputOptions().onObjectsScanned(objects);

  expect(onCode).not.toHaveBeenCalled();
});

test('passes the same types array on every render', () => {
  const firstTypes = renderOutputOptions().types;

  expect(renderOutputOptions().types).toBe(firstTypes);
});
