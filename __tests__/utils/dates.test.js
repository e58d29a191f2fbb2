import {
  addDays,
  countDaysBetween,
  getPresetRange,
  getZonedDateTime,
} from '../../src/utils/dates';

test.each([
  ['2027-01-31T23:30:00.000000Z', 'Asia/Shanghai', '2027-02-01', '07:30'],
  ['2027-01-31T16:05:00Z', 'Asia/Shanghai', '2027-02-01', '00:05'],
  ['2027-07-01T03:00:00Z', 'America/New_York', '2027-06-30', '23:00'],
])('%s in %s is %s %s', (timestamp, timeZone, date, time) => {
  expect(getZonedDateTime(timestamp, timeZone)).toEqual({ date, time });
});

test('reads the hour 24 of Hermes on Android as 00', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValueOnce({ format: () => '02/01/2027, 24:05' });

  expect(getZonedDateTime('2027-01-31T16:05:00Z', 'Asia/Taipei')).toEqual({
    date: '2027-02-01',
    time: '00:05',
  });
});

test('adds days across a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('counts the days between dates', () => {
  expect(countDaysBetween('2027-02-01', '2027-04-01')).toBe(59);
});

test.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['last30Days', '2027-03-02', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisYear', '2027-01-01', '2027-03-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('on 31 March 2027, %s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-03-31')).toEqual({ startDate, endDate });
});

test('a time zone that the device lacks falls back to the device zone', () => {
  const localTimestamp = new Date(2027, 0, 31, 23, 30).toISOString();

  expect(getZonedDateTime(localTimestamp, 'Europe/Unreleased')).toEqual({
    date: '2027-01-31',
    time: '23:30',
  });
});
