import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectActiveProducts } from '../../store/selectors/products';
import { selectCountEntries } from '../../store/selectors/stockCounts';
import { selectStockedProductIds } from '../../store/selectors/warehouseStock';
import { getRecord } from '../../store/table';
import { getCountStatus } from '../../utils/stockCount';
import { useProductSearch } from '../useProductSearch';

const STATUSES_BY_FILTER = {
  uncounted: ['uncounted'],
  different: ['gain', 'loss'],
  invalid: ['invalid'],
};

const NO_FILTER = { name: 'all' };

function matchesFilter(product, { name, entries }) {
  return (
    name === 'all' ||
    STATUSES_BY_FILTER[name].includes(
      getCountStatus(getRecord(entries, product.id)),
    )
  );
}

/** The searched and filtered products of a count; those with stock in its warehouse come first. */
export function useCountList(scope) {
  const store = useStore();
  const activeProducts = useSelector(selectActiveProducts);
  const stockedIds = useSelector(state =>
    selectStockedProductIds(state, scope.warehouseId),
  );
  const [query, setQuery] = useState('');
  // A filter keeps the entries from when it was chosen, so that a row stays while it is edited.
  const [filter, setFilter] = useState(NO_FILTER);

  const filteredProducts = useMemo(
    () =>
      activeProducts.filter(product =>
        scope.productId
          ? product.id === scope.productId
          : matchesFilter(product, filter),
      ),
    [activeProducts, filter, scope.productId],
  );
  const matches = useProductSearch(filteredProducts, query);
  const products = useMemo(
    () => [
      ...matches.filter(({ id }) => stockedIds.has(id)),
      ...matches.filter(({ id }) => !stockedIds.has(id)),
    ],
    [matches, stockedIds],
  );

  function applyFilter(name) {
    setQuery('');
    setFilter({ name, entries: selectCountEntries(store.getState(), scope) });
  }

  return {
    products,
    stockedIds,
    hasProducts: activeProducts.length > 0,
    query,
    setQuery,
    filterName: filter.name,
    applyFilter,
  };
}
