import {
  getTimeZoneOption,
  listTimeZoneOptions,
} from '../../src/utils/timeZones';

test.each([
  ['America/St_Johns', 'St. John’s (UTC−3:30)'],
  ['Europe/London', 'London (UTC+0)'],
  ['Australia/Sydney', 'Sydney (UTC+10)'],
  ['Asia/Calcutta', 'Kolkata (UTC+5:30)'],
  ['UTC', 'UTC'],
])('%s has the label %s', (zoneId, expectedLabel) => {
  expect(getTimeZoneOption(zoneId, 'en').label).toBe(expectedLabel);
});

test('lists firstZoneIds before the other zones', () => {
  const options = listTimeZoneOptions(['Asia/Shanghai', 'Europe/Paris'], 'en');

  expect(options.slice(0, 3).map(option => option.value)).toEqual([
    'Asia/Shanghai',
    'Europe/Paris',
    'Pacific/Midway',
  ]);
});

test('lists a zone with several ids once, under the first given id', () => {
  const options = listTimeZoneOptions(['Asia/Calcutta', 'Asia/Kolkata'], 'en');

  expect(
    options.filter(({ label }) => label.startsWith('Kolkata')),
  ).toMatchObject([{ value: 'Asia/Calcutta' }]);
});
