import { act, renderHookAsync } from '@testing-library/react-native';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import { useCameraAccess } from '../../src/adapters/useCameraAccess';

jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));

function setPermissionStatus(status) {
  useCameraPermission.mockReturnValue({
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => false,
  });
}

beforeEach(() => {
  getDefaultCameraDevice.mockResolvedValue({ id: 'back' });
  setPermissionStatus('not-determined');
});

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
])('reports the permission %s as %s', async (permissionStatus, expected) => {
  setPermissionStatus(permissionStatus);

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current.status).toBe(expected);
});

test('reports a first refusal on Android as denied', async () => {
  const { result } = await renderHookAsync(useCameraAccess);

  await act(() => result.current.requestAccess());

  expect(result.current.status).toBe('denied');
});

test('reports a permission granted in Settings after a refusal', async () => {
  const { result, rerenderAsync } = await renderHookAsync(useCameraAccess);
  await act(() => result.current.requestAccess());

  setPermissionStatus('authorized');
  await rerenderAsync();

  expect(result.current.status).toBe('granted');
});

test('reports a device without a back camera as unavailable', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current.status).toBe('unavailable');
});

test.each([true, false])('reports a hasTorch of %s', async hasTorch => {
  getDefaultCameraDevice.mockResolvedValue({ id: 'back', hasTorch });

  const { result } = await renderHookAsync(useCameraAccess);

  expect(result.current.hasTorch).toBe(hasTorch);
});
