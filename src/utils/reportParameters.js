import { countDaysBetween, getPresetRange } from './dates';
import { REPORT_TYPES } from './reportTypes';

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 183;

export const PERIOD_UNITS = ['day', 'week', 'month'];

export function countRangeDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the shortest of PERIOD_UNITS whose bars stay readable over `dateRange`. */
export function choosePeriodUnit(dateRange) {
  const dayCount = countRangeDays(dateRange);
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** One bar compares with nothing, so a single day is charted with the six before it. */
export function getChartRange(dateRange) {
  return dateRange.startDate === dateRange.endDate
    ? getPresetRange('last7Days', dateRange.endDate)
    : dateRange;
}

/** Returns the query of a report's endpoint and export. Without `date`, stock value is current. */
export function buildReportParameters(
  type,
  {
    dateRange,
    date,
    grouping = 'period',
    periodUnit = choosePeriodUnit(dateRange),
  },
) {
  const { dateFilter, groupings } = REPORT_TYPES[type];
  const { startDate, endDate } = dateRange;
  return {
    ...(dateFilter === 'range' && { startDate, endDate }),
    ...(dateFilter === 'date' && date && { date }),
    ...(groupings && {
      groupBy: grouping === 'period' ? periodUnit : grouping,
    }),
  };
}
