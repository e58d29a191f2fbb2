import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import DatePicker from '../../src/adapters/DatePicker.ios';
import '../../src/i18n';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.useFakeTimers();

const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

test('confirms the selected date on Done', () => {
  const onConfirm = jest.fn();
  render(<DatePicker value="2026-03-01" onConfirm={onConfirm} />);

  act(() => getCalendarProps().onValueChange({}, new Date(2026, 2, 9)));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2026-03-09']]);
});

test('allows the whole day of maximumDate', () => {
  render(<DatePicker value="2026-03-01" maximumDate="2026-03-05" />);

  expect(getCalendarProps().maximumDate).toEqual(
    new Date(2026, 2, 5, 23, 59, 59, 999),
  );
});
