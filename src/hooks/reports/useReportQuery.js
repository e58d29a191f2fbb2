import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/connectionSlice';
import { getReport } from '../../store/endpoints/reports';

/**
 * Loads a report. Unlike the data of useServerQuery, `report` stays readable offline and after
 * a failed refresh, which the next sync repeats. With `isPaused`, only the cached result is read.
 */
export function useReportQuery(type, parameters, { isPaused = false } = {}) {
  const { i18n } = useTranslation();
  const lastSyncedAt = useSelector(state => state.connection.lastSyncedAt);
  const isOnline = useSelector(selectIsOnline);
  const query = { type, parameters, language: i18n.language };
  const { refetch } = getReport.useQuerySubscription(query, { skip: isPaused });
  const { currentData, error, isError, fulfilledTimeStamp } =
    getReport.useQueryState(query);

  const retryFailedRequest = useEffectEvent(() => {
    if (isError && !isPaused) {
      refetch();
    }
  });
  useEffect(() => {
    retryFailedRequest();
  }, [lastSyncedAt]);

  return {
    report: currentData,
    error: isError ? error : undefined,
    isOnline,
    loadedAt: fulfilledTimeStamp && new Date(fulfilledTimeStamp).toISOString(),
    refetch,
  };
}
