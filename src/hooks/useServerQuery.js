import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { useSyncStatus } from './useSyncStatus';

/**
 * Queries `endpoint`, an RTK Query endpoint, for figures that only the server can compute. The
 * next sync repeats a failed request. Offline and after a failure there is no `data`, since it
 * could disagree with the cache.
 *
 * - keepsStaleData: returns `data` then too, for a screen that shows `loadedAt` with it.
 * - isPaused: reads only the cached result.
 */
export function useServerQuery(
  endpoint,
  queryArg,
  { keepsStaleData = false, isPaused = false } = {},
) {
  const { isOnline, refresh } = useSyncStatus();
  const lastSyncedAt = useSelector(state => state.connection.lastSyncedAt);
  const canRequest = isOnline && !isPaused;
  const { currentData, error, isError, isFetching, fulfilledTimeStamp } =
    endpoint.useQueryState(queryArg);
  // Offline, the subscription keeps a loaded result from being evicted.
  const { refetch } = endpoint.useQuerySubscription(queryArg, {
    skip: isPaused || (!isOnline && !currentData),
  });

  const retryFailedRequest = useEffectEvent(() => {
    if (isError && canRequest) {
      refetch();
    }
  });
  useEffect(() => {
    retryFailedRequest();
  }, [lastSyncedAt]);

  return {
    data: keepsStaleData || (isOnline && !isError) ? currentData : undefined,
    error: isOnline && isError ? error : undefined,
    isOnline,
    isFetching,
    loadedAt: fulfilledTimeStamp && new Date(fulfilledTimeStamp).toISOString(),
    refetch: canRequest ? refetch : refresh,
  };
}
