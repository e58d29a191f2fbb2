import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectCachedTable, selectHistoryBoundary } from '../store/cacheSlice';
import { selectIsOnline } from '../store/connectionSlice';
import { useGetOlderRecordsInfiniteQuery } from '../store/endpoints/history';
import { selectUncachedRecords } from '../store/selectors/records';
import { BY_NEWEST_CREATION } from '../store/sortOrders';
import { getRecord } from '../store/table';
import { sortRecords } from '../store/tableIndex';

// A shorter list may not scroll, so it loads its first page without loadMore().
const MIN_SCROLLABLE_RECORD_COUNT = 20;

// The cached version of a record is the current one, even if it no longer
// matches the filters.
function listUncachedRecords(page, table) {
  return page.results.filter(({ id }) => !getRecord(table, id));
}

/**
 * Extends `cachedRecords` with pages of the older records that the bounded
 * cache lacks. While offline it requests nothing and reports no error.
 *
 * @param {object} options
 * @param {'orders' | 'movements' | 'financeEntries'} options.resource
 * @param {object} [options.filters] Query parameters of the list endpoint.
 * @param {object[]} options.cachedRecords The cached records that match `filters`, newest first.
 * @param {boolean} [options.isEnabled] false lists `cachedRecords` only.
 * @param {boolean} [options.loadsAllPages] For a list that does not call loadMore() on scroll.
 */
export function usePagedHistory({
  resource,
  filters,
  cachedRecords,
  isEnabled = true,
  loadsAllPages = false,
}) {
  const isOnline = useSelector(selectIsOnline);
  const table = useSelector(state => selectCachedTable(state, resource));
  const hasOlderRecords = useSelector(
    state => isEnabled && selectHistoryBoundary(state, resource) !== null,
  );
  const queryKey = JSON.stringify({ resource, filters });
  const [startedQueryKey, setStartedQueryKey] = useState(null);
  const isStarted = hasOlderRecords && startedQueryKey === queryKey;
  const {
    currentData,
    error,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useGetOlderRecordsInfiniteQuery(
    { resource, filters },
    { skip: !isStarted },
  );
  const pages = currentData?.pages;

  const fetchedRecords = useMemo(
    () => pages?.flatMap(page => listUncachedRecords(page, table)) ?? [],
    [pages, table],
  );
  const olderRecords = useSelector(
    state => selectUncachedRecords(state, resource, fetchedRecords),
    shallowEqual,
  );
  const records = useMemo(
    () =>
      olderRecords.length > 0
        ? sortRecords([...cachedRecords, ...olderRecords], BY_NEWEST_CREATION)
        : cachedRecords,
    [cachedRecords, olderRecords],
  );

  /** Loads the next page, or retries after an error. */
  function loadMore() {
    if (!hasOlderRecords || !isOnline || isFetching) {
      return;
    }
    if (!isStarted) {
      setStartedQueryKey(queryKey);
    } else if (hasNextPage) {
      fetchNextPage();
    } else if (error) {
      refetch();
    }
  }

  // A page that adds no row does not make the list report its end again.
  const needsNextPage = pages
    ? listUncachedRecords(pages[pages.length - 1], table).length === 0
    : cachedRecords.length < MIN_SCROLLABLE_RECORD_COUNT;
  useEffect(() => {
    if ((loadsAllPages || needsNextPage) && !error) {
      loadMore();
    }
  });

  return {
    records,
    loadMore,
    isComplete: !hasOlderRecords || (Boolean(pages) && !hasNextPage),
    isLoadingMore: isFetching,
    error: isOnline && !isFetching ? error : undefined,
  };
}
