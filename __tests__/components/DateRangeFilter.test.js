import { fireEvent, screen } from '@testing-library/react-native';

import DateRangeFilter from '../../src/components/DateRangeFilter';
import { pressButton } from '../support/formActions';
import { freezeClock } from '../support/queuedState';
import { renderScreen } from '../support/renderScreen';

freezeClock('2027-01-31T23:30:00Z');

function renderFilter(props) {
  const onChange = jest.fn();
  renderScreen(
    <DateRangeFilter
      value={{
        preset: 'today',
        startDate: '2027-02-01',
        endDate: '2027-02-01',
      }}
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

async function applyStartDate(date) {
  await pressButton('Custom');
  await pressButton('From');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await pressButton('Apply');
}

test('a preset ends on the date in the company time zone', async () => {
  const onChange = renderFilter();

  await pressButton('7 days');

  expect(onChange).toHaveBeenCalledWith({
    preset: 'last7Days',
    startDate: '2027-01-26',
    endDate: '2027-02-01',
  });
});

test('the allTime preset has no dates', async () => {
  const onChange = renderFilter({ presets: ['allTime'] });

  await pressButton('All time');

  expect(onChange).toHaveBeenCalledWith({ preset: 'allTime' });
});

test('applies a custom range', async () => {
  const onChange = renderFilter();

  await applyStartDate('2027-01-10');

  expect(onChange).toHaveBeenCalledWith({
    preset: 'custom',
    startDate: '2027-01-10',
    endDate: '2027-02-01',
  });
});

test.each([
  ['2027-02-02', 'The end is before the start.'],
  ['2017-01-31', 'Choose a period of at most 10 years.'],
])('refuses the start date %s', async (startDate, expectedMessage) => {
  const onChange = renderFilter();

  await applyStartDate(startDate);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('labels a whole calendar month by its name', () => {
  renderFilter({
    value: { preset: 'custom', startDate: '2026-12-01', endDate: '2026-12-31' },
  });

  expect(screen.getByRole('button', { name: 'Dec 2026' })).toBeSelected();
});

test.each([
  ['2027-02-01', '1 Feb 2027'],
  ['2027-01-10', '10 Jan – 1 Feb 2027'],
  ['2026-12-10', '10 Dec 2026 – 1 Feb 2027'],
])('labels a custom range from %s as %s', (startDate, name) => {
  renderFilter({
    value: { preset: 'custom', startDate, endDate: '2027-02-01' },
  });

  expect(screen.getByRole('button', { name })).toBeSelected();
});
