import { lruMemoize } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_MINUTE = 60000;
const formattersByTimeZone = new Map();

const ZONED_FORMAT_OPTIONS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

function createZonedFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      ...ZONED_FORMAT_OPTIONS,
      timeZone,
    });
  } catch {
    // An old device rejects a timeZone newer than its own database, and then uses its own zone.
    return new Intl.DateTimeFormat('en-US', ZONED_FORMAT_OPTIONS);
  }
}

function getZonedFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createZonedFormatter(timeZone));
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns {date: 'YYYY-MM-DD', time: 'HH:mm'} of `timestamp` in `timeZone`.
 * The dayjs timezone plugin is not used: it passes a locale string to the
 * Date constructor, whose result then depends on the JavaScript engine.
 */
export function getZonedDateTime(timestamp, timeZone) {
  const [month, day, year, hour, minute] = getZonedFormatter(timeZone)
    .format(new Date(timestamp))
    .match(/\d+/g);
  // Hermes on Android can format the first hour of a day as 24, despite hourCycle.
  const time = `${hour === '24' ? '00' : hour}:${minute}`;
  return { date: `${year}-${month}-${day}`, time };
}

// Every dated row asks for today, and on Hermes each Intl call goes to the platform.
const getDateOfMinute = lruMemoize(
  (epochMinute, timeZone) =>
    getZonedDateTime(epochMinute * MS_PER_MINUTE, timeZone).date,
);

export function getToday(timeZone) {
  return getDateOfMinute(Math.floor(Date.now() / MS_PER_MINUTE), timeZone);
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addYears(date, yearCount) {
  return dayjs(date).add(yearCount, 'year').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return dayjs(endDate).diff(startDate, 'day');
}

export function isCalendarMonth({ startDate, endDate }) {
  const day = dayjs(startDate);
  return day.date() === 1 && day.endOf('month').format(DATE_FORMAT) === endDate;
}

function getPreviousPeriod(day, unit) {
  const previousDay = day.subtract(1, unit);
  return [previousDay.startOf(unit), previousDay.endOf(unit)];
}

const RANGE_BUILDERS = {
  today: day => [day, day],
  last7Days: day => [day.subtract(6, 'day'), day],
  last30Days: day => [day.subtract(29, 'day'), day],
  thisMonth: day => [day.startOf('month'), day],
  lastMonth: day => getPreviousPeriod(day, 'month'),
  thisYear: day => [day.startOf('year'), day],
  lastYear: day => getPreviousPeriod(day, 'year'),
};

export const DATE_PRESETS = Object.keys(RANGE_BUILDERS);

/** Returns the inclusive date range of one of DATE_PRESETS. */
export function getPresetRange(preset, today) {
  const [startDay, endDay] = RANGE_BUILDERS[preset](dayjs(today));
  return {
    startDate: startDay.format(DATE_FORMAT),
    endDate: endDay.format(DATE_FORMAT),
  };
}

export const CUSTOM_PRESET = 'custom';

/** Returns the value of a DateRangeFilter. The preset 'allTime' has no dates. */
export function buildDateRange(preset, today) {
  return preset === 'allTime'
    ? { preset }
    : { preset, ...getPresetRange(preset, today) };
}
