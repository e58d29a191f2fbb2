import { View } from 'react-native';

// Drive it with fireEvent(screen.getByTestId('code-scanner'), 'codesScanned', ['690…']).
function CodeScanner(props) {
  return <View testID="code-scanner" {...props} />;
}

// Drive it with fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-03-01').
function DatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** @returns {import('../../src/hooks/useAdapters').Adapters} Every function is a jest.fn. */
export function createTestAdapters({
  cameraStatus = 'granted',
  hasTorch = true,
} = {}) {
  const cameraAccess = {
    status: cameraStatus,
    hasTorch,
    requestAccess: jest.fn(),
  };
  return {
    camera: { useCameraAccess: jest.fn(() => cameraAccess), CodeScanner },
    DatePicker,
    files: {
      deleteDownloads: jest.fn(async () => {}),
      downloadFile: jest.fn(async ({ fileName }) => `/cache/${fileName}`),
    },
    share: { shareFile: jest.fn(async () => {}) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
  };
}
