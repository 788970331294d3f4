import { act, renderAsync } from '@testing-library/react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import { CameraScanner } from '@/native/CameraScanner';
import { setAppState } from './support/appState';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraPermission: jest.fn(),
}));
jest.mock('@/native/useBarcodeOutput', () => ({
  useBarcodeOutput: () => 'barcode output',
}));

const onProblem = jest.fn();
const requestPermission = jest.fn();

const getCameraProps = () => jest.mocked(Camera).mock.lastCall[0];

function createScanner({ hasPermission }) {
  jest
    .mocked(useCameraPermission)
    .mockReturnValue({ hasPermission, requestPermission });
  return <CameraScanner onCode={jest.fn()} onProblem={onProblem} />;
}

beforeEach(() => setAppState('active'));

describe('without camera permission', () => {
  test('starts the camera after the request is granted', async () => {
    requestPermission.mockResolvedValue(true);
    const view = await renderAsync(createScanner({ hasPermission: false }));
    expect(Camera).not.toHaveBeenCalled();

    await view.rerenderAsync(createScanner({ hasPermission: true }));

    expect(getCameraProps().isActive).toBe(true);
    expect(onProblem).not.toHaveBeenCalled();
  });

  test('reports "denied" when the request is refused', async () => {
    requestPermission.mockResolvedValue(false);

    await renderAsync(createScanner({ hasPermission: false }));

    expect(onProblem.mock.calls).toEqual([['denied']]);
  });

  test('reports "unavailable" when the request rejects', async () => {
    requestPermission.mockRejectedValue(new Error('No Activity!'));

    await renderAsync(createScanner({ hasPermission: false }));

    expect(onProblem.mock.calls).toEqual([['unavailable']]);
  });
});

describe('with camera permission', () => {
  beforeEach(async () => {
    await renderAsync(createScanner({ hasPermission: true }));
  });

  test('does not request the permission again', () => {
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('attaches the barcode output to the camera', () => {
    expect(getCameraProps().outputs).toEqual(['barcode output']);
  });

  test('reports "unavailable" on a camera error', () => {
    getCameraProps().onError(
      new Error('No CameraDevice exists at position "back"!'),
    );

    expect(onProblem.mock.calls).toEqual([['unavailable']]);
  });

  test('deactivates the camera while the app is in the background', () => {
    act(() => setAppState('background'));
    expect(getCameraProps().isActive).toBe(false);

    act(() => setAppState('active'));
    expect(getCameraProps().isActive).toBe(true);
  });
});
