import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import DatePicker from '../../src/adapters/DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens on the value in local time', () => {
  render(<DatePicker value="2026-03-01" />);

  expect(getDialogOptions().value).toEqual(new Date(2026, 2, 1));
});

test('confirms the picked local date', () => {
  const onConfirm = jest.fn();
  render(<DatePicker value="2026-03-01" onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date(2026, 2, 9, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-09');
});

test('does not reopen when its parent renders again', () => {
  render(<DatePicker value="2026-03-01" onConfirm={() => {}} />);

  screen.rerender(<DatePicker value="2026-03-01" onConfirm={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', () => {
  render(<DatePicker value="2026-03-01" />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
