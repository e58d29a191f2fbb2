import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectIsFirstLoad } from '../store/cacheSlice';
import { selectFailedCount, selectPendingCount } from '../store/queueSlice';
import { requestSync } from '../store/syncThunks';

function selectSyncStatus(state) {
  return {
    isOnline: state.connection.isOnline,
    syncError: state.connection.syncError,
    isFirstLoad: selectIsFirstLoad(state),
    pendingCount: selectPendingCount(state),
    failedCount: selectFailedCount(state),
    hasUnreadableWrites: state.queue.hasUnreadableWrites,
  };
}

/**
 * `isFirstLoad` is true until the cache has data, even if `syncError` is set.
 * `refresh()` resolves after the next sync attempt and never rejects.
 */
export function useSyncStatus() {
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus, shallowEqual);
  const refresh = useCallback(() => dispatch(requestSync()), [dispatch]);
  return { ...status, refresh };
}
