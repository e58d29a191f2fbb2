import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import CodeScanner from '../../src/adapters/CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getCameraProps = () => Camera.mock.lastCall[0];
const getScannerOptions = () => useBarcodeScannerOutput.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  useCameraDevice.mockReturnValue({ hasTorch: true });
});

test('reports the text of each decoded barcode', () => {
  const onCodesScanned = jest.fn();
  render(<CodeScanner isActive onCodesScanned={onCodesScanned} />);

  getScannerOptions().onBarcodeScanned([
    { rawValue: '6901234567892' },
    { rawValue: undefined },
  ]);

  expect(onCodesScanned).toHaveBeenCalledWith(['6901234567892']);
});

test('reports nothing for a frame without a barcode', () => {
  const onCodesScanned = jest.fn();
  render(<CodeScanner isActive onCodesScanned={onCodesScanned} />);

  getScannerOptions().onBarcodeScanned([]);

  expect(onCodesScanned).not.toHaveBeenCalled();
});

test('sets the torch only once the session runs', () => {
  render(<CodeScanner isActive isTorchOn />);
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

test('sets no torch mode on a camera without a torch', () => {
  useCameraDevice.mockReturnValue({ hasTorch: false });
  render(<CodeScanner isActive isTorchOn />);

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('stops the camera while the app is in the background', () => {
  render(<CodeScanner isActive />);
  const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'background';
  act(() => notifyAppStateChange());

  expect(getCameraProps().isActive).toBe(false);
});

test('mounts no camera until the device has loaded', () => {
  useCameraDevice.mockReturnValue(undefined);

  render(<CodeScanner isActive />);

  expect(Camera).not.toHaveBeenCalled();
});

test('allows vibration while the camera runs', () => {
  render(<CodeScanner isActive />);

  expect(getCameraProps().allowHapticsAndSystemSoundsPlayback).toBe(true);
});

test.each([
  [true, 1],
  [false, 0],
])('with isActive=%s, reports %i camera errors', (isActive, expectedCount) => {
  const onError = jest.fn();
  render(<CodeScanner isActive={isActive} onError={onError} />);

  getCameraProps().onError(new Error('Camera is not active'));

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
