import { useState } from 'react';

/** Returns RefreshControl props that show progress until `refresh` settles. */
export function usePullToRefresh(refresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh: refresh && runRefresh };
}
