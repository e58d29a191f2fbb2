import { useEffect, useMemo, useState } from 'react';
import {
  getSearchEntry,
  searchProducts,
  searchProductsWithTypos,
} from '../utils/productSearch';
import { useSearchPreload } from './useSearchPreload';

const TYPO_SEARCH_DELAY_MS = 350;

/**
 * Returns the products that match `query`. If none does, a search that
 * tolerates typos runs once the query has stopped changing.
 */
export function useProductSearch(products, query) {
  const [settledQuery, setSettledQuery] = useState(null);
  useSearchPreload(products, getSearchEntry);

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
