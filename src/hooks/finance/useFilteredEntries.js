import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getEntryTotals } from '../../store/endpoints/finance';
import { selectFinanceEntries } from '../../store/selectors/finance';
import { matchesEntryFilters } from '../../utils/financeEntries';
import { usePagedHistory } from '../usePagedHistory';
import { useServerQuery } from '../useServerQuery';

/** Returns the entries of `type` (null for all) in `dateRange`, and the server's totals of them. */
export function useFilteredEntries(type, { startDate, endDate }) {
  const filters = useMemo(
    () => ({ type, startDate, endDate }),
    [type, startDate, endDate],
  );
  const cachedEntries = useSelector(selectFinanceEntries);
  const cachedRecords = useMemo(
    () => cachedEntries.filter(entry => matchesEntryFilters(entry, filters)),
    [cachedEntries, filters],
  );
  const history = usePagedHistory({
    resource: 'financeEntries',
    filters,
    cachedRecords,
  });
  return {
    hasEntries: cachedEntries.length > 0,
    hasUnsyncedEntries: history.records.some(entry => entry.syncStatus),
    history,
    totalsQuery: useServerQuery(getEntryTotals, filters),
  };
}
