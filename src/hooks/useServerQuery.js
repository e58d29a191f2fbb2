import { useSyncStatus } from './useSyncStatus';

/**
 * Runs `useQuery`, an RTK Query hook, for figures that only the server can compute. While
 * offline there is no `data`, since queued writes would make it disagree with the cache.
 */
export function useServerQuery(useQuery, queryArg) {
  const { isOnline, refresh } = useSyncStatus();
  const { currentData, error, isFetching, refetch } = useQuery(queryArg, {
    skip: !isOnline,
  });
  const visibleError = isOnline && !isFetching ? error : undefined;
  return {
    data: isOnline && !visibleError ? currentData : undefined,
    error: visibleError,
    isOnline,
    refetch: isOnline ? refetch : refresh,
  };
}
