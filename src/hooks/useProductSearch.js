import { useEffect, useMemo, useState } from 'react';
import {
  getSearchEntry,
  searchProducts,
  searchProductsWithTypos,
} from '../utils/productSearch';

const TYPO_SEARCH_DELAY_MS = 350;
const PRELOAD_BATCH_SIZE = 200;

/** Caches search texts between frames, so that the first keystroke is fast too. */
function usePreloadedSearchEntries(products) {
  useEffect(() => {
    let timeoutId;
    function preloadBatch(startIndex) {
      const endIndex = startIndex + PRELOAD_BATCH_SIZE;
      products.slice(startIndex, endIndex).forEach(getSearchEntry);
      if (endIndex < products.length) {
        timeoutId = setTimeout(() => preloadBatch(endIndex), 0);
      }
    }
    preloadBatch(0);
    return () => clearTimeout(timeoutId);
  }, [products]);
}

/**
 * Returns the products that match `query`. If none does, a search that
 * tolerates typos runs once the query has stopped changing.
 */
export function useProductSearch(products, query) {
  const [settledQuery, setSettledQuery] = useState(null);
  usePreloadedSearchEntries(products);

  const matches = useMemo(
    () => searchProducts(products, query),
    [products, query],
  );
  const hasNoMatch = matches.length === 0 && products.length > 0;

  useEffect(() => {
    if (!hasNoMatch) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setSettledQuery(query),
      TYPO_SEARCH_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [hasNoMatch, query]);

  const isTypoSearch = hasNoMatch && settledQuery === query;
  return useMemo(
    () => (isTypoSearch ? searchProductsWithTypos(products, query) : matches),
    [isTypoSearch, matches, products, query],
  );
}
