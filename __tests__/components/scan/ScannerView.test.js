import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Vibration } from 'react-native';

import ScannerView from '../../../src/components/scan/ScannerView';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import { scanFrame, typeCode } from '../../support/scanActions';
import { createTestAdapters } from '../../support/testAdapters';

function renderScanner(cameraStatus) {
  const onCode = jest.fn();
  const adapters = createTestAdapters({ cameraStatus });
  const result = renderScreen(<ScannerView onCode={onCode} />, { adapters });
  return { ...result, onCode };
}

function getCamera() {
  return screen.getByTestId('code-scanner', { includeHiddenElements: true });
}

beforeEach(() => jest.clearAllMocks());

test('vibrates once for a code that stays in view', async () => {
  renderScanner();

  await scanFrame('A-1');
  await scanFrame('A-1');

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('turns the torch on', async () => {
  renderScanner();

  await pressButton('Turn torch on');

  expect(getCamera()).toHaveProp('isTorchOn', true);
});

test('has no torch button on a camera without a torch', () => {
  const adapters = createTestAdapters({ hasTorch: false });

  renderScreen(<ScannerView onCode={jest.fn()} />, { adapters });

  expect(screen.queryByRole('button', { name: 'Turn torch on' })).toBeNull();
});

test('stops the camera when the screen loses the focus', () => {
  const { navigation } = renderScanner();

  act(() => navigation.navigate('Queue'));

  expect(getCamera()).toHaveProp('isActive', false);
});

test('requests camera access from the button of its explanation', async () => {
  const { adapters } = renderScanner('undetermined');

  await pressButton('Turn on camera');

  expect(adapters.camera.useCameraAccess().requestAccess).toHaveBeenCalledTimes(
    1,
  );
});

test('links a denied camera to Settings', async () => {
  renderScanner('denied');

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('restarts a failed camera', async () => {
  renderScanner();
  fireEvent(getCamera(), 'error', new Error('Camera is in use'));

  await pressButton('Try again');

  expect(getCamera()).toHaveProp('isActive', true);
});

describe('manual field', () => {
  test.each(['granted', 'undetermined', 'denied', 'unavailable'])(
    'reports a trimmed code with camera status %s',
    async cameraStatus => {
      const { onCode } = renderScanner(cameraStatus);

      await typeCode(' A-1 ');

      expect(onCode.mock.calls).toEqual([['A-1']]);
    },
  );

  test('ignores a blank code', async () => {
    const { onCode } = renderScanner();

    await typeCode('  ');

    expect(onCode).not.toHaveBeenCalled();
  });

  test('is cleared for the next code', async () => {
    renderScanner();
    await fillField('Barcode or SKU', 'A-1');

    await pressButton('Use this code');

    expect(screen.getByLabelText('Barcode or SKU')).toHaveDisplayValue('');
  });

  test('opens the on-screen keyboard only when pressed', () => {
    renderScanner();
    const getField = () => screen.getByLabelText('Barcode or SKU');
    expect(getField()).toHaveProp('showSoftInputOnFocus', false);

    fireEvent.press(getField());

    expect(getField()).toHaveProp('showSoftInputOnFocus', true);
  });
});
