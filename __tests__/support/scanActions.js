import { act, fireEvent, screen } from '@testing-library/react-native';

/** Reports one camera frame that contains `codes`. */
export function scanFrame(...codes) {
  return act(async () => {
    fireEvent(screen.getByTestId('code-scanner'), 'codesScanned', codes);
  });
}

/** Sends `code` and Enter to the manual field, as a Bluetooth scanner does. */
export function typeCode(code) {
  return act(async () => {
    fireEvent(screen.getByLabelText('Barcode or SKU'), 'submitEditing', {
      nativeEvent: { text: code },
    });
  });
}
