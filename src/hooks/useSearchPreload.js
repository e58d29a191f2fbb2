import { useEffect } from 'react';

const BATCH_SIZE = 200;

/**
 * Calls the memoized `getSearchData(record)` for all `records`, in batches between frames, so that
 * the first keystroke is fast too.
 */
export function useSearchPreload(records, getSearchData) {
  useEffect(() => {
    let timeoutId;
    function preloadBatch(startIndex) {
      const endIndex = startIndex + BATCH_SIZE;
      records.slice(startIndex, endIndex).forEach(getSearchData);
      if (endIndex < records.length) {
        timeoutId = setTimeout(() => preloadBatch(endIndex), 0);
      }
    }
    preloadBatch(0);
    return () => clearTimeout(timeoutId);
  }, [getSearchData, records]);
}
