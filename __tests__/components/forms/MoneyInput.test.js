import { act, render } from '@testing-library/react-native';

import MoneyInput from '../../../src/components/forms/MoneyInput';
import NumberInput from '../../../src/components/forms/NumberInput';

jest.mock('../../../src/components/forms/NumberInput', () =>
  jest.fn(() => null),
);
jest.mock('../../../src/hooks/useCostMask', () => ({
  useScopedCostMask: () => ({ areCostsMasked: true }),
}));

/** Returns the props of each render that follows the focus event. */
function focusMaskedInput() {
  render(<MoneyInput value="120.00" />);
  const [{ onFocus }] = NumberInput.mock.lastCall;
  NumberInput.mockClear();
  act(() => onFocus());
  return NumberInput.mock.calls.map(([props]) => props);
}

test('a masked value is selected as it appears, so that typing replaces it', () => {
  expect(focusMaskedInput()[0]).toMatchObject({
    value: '120.00',
    selection: { start: 0, end: 6 },
  });
});

test('the selection is then uncontrolled', () => {
  expect(focusMaskedInput().at(-1).selection).toBeUndefined();
});
