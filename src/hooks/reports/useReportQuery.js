import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getReport } from '../../store/endpoints/reports';
import { useServerQuery } from '../useServerQuery';

const DEFAULT_MIN_REFRESH_INTERVAL_MS = 5000;

/**
 * A useServerQuery for a report. The first sync with changes refreshes it at once, and further
 * ones at most every `minRefreshIntervalMs`.
 */
export function useReportQuery(
  type,
  parameters,
  {
    isPaused = false,
    minRefreshIntervalMs = DEFAULT_MIN_REFRESH_INTERVAL_MS,
  } = {},
) {
  const { i18n } = useTranslation();
  const query = useServerQuery(
    getReport,
    { type, parameters, language: i18n.language },
    { keepsStaleData: true, isPaused },
  );
  const { data, error, isOnline, isFetching, refetch } = query;
  const isOutdated = useSelector(
    state => Boolean(data) && data.syncCursor !== state.cache.cursor,
  );
  const needsRefresh =
    isOutdated && isOnline && !isPaused && !isFetching && !error;

  const nextRefreshTimeRef = useRef(0);
  useEffect(() => {
    if (!needsRefresh) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      nextRefreshTimeRef.current = Date.now() + minRefreshIntervalMs;
      refetch();
    }, Math.max(0, nextRefreshTimeRef.current - Date.now()));
    return () => clearTimeout(timeoutId);
  }, [needsRefresh, data, minRefreshIntervalMs, refetch]);

  return query;
}
