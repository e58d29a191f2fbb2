import { useState } from 'react';

import {
  buildReportParameters,
  choosePeriodUnit,
  getChartRange,
} from '../../utils/reportParameters';
import { DEFAULT_REPORT_PRESET, REPORT_TYPES } from '../../utils/reportTypes';
import { useDateRange } from '../useDateRange';
import { useReportQuery } from './useReportQuery';

function useReportFilters(type, { preset = DEFAULT_REPORT_PRESET, ...dates }) {
  const [dateRange, setDateRange] = useDateRange(preset, dates);
  const [date, setDate] = useState(null);
  const [grouping, setGrouping] = useState(REPORT_TYPES[type].defaultGrouping);
  const [periodUnit, setPeriodUnit] = useState(null);
  return {
    dateRange,
    date,
    grouping,
    periodUnit: periodUnit ?? choosePeriodUnit(dateRange),
    setDateRange,
    setDate,
    setGrouping,
    setPeriodUnit,
  };
}

/**
 * The filters of a report and its three queries, of which equal ones share a request.
 * A change of grouping reloads only `table`.
 */
export function useReport(type, initialDateRange) {
  const filters = useReportFilters(type, initialDateRange);
  const { dateRange, date } = filters;
  const chartRange = REPORT_TYPES[type].groupings
    ? getChartRange(dateRange)
    : dateRange;
  const tableParameters = buildReportParameters(type, filters);

  const summary = useReportQuery(
    type,
    buildReportParameters(type, { dateRange, date }),
  );
  const chart = useReportQuery(
    type,
    buildReportParameters(type, { dateRange: chartRange, date }),
  );
  const table = useReportQuery(type, tableParameters);

  return {
    filters,
    summary,
    chart,
    table,
    tableParameters,
    refresh: () =>
      Promise.all([summary, chart, table].map(query => query.refetch())),
  };
}
