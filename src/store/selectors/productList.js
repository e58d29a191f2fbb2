import { createSelector } from '@reduxjs/toolkit';

import {
  filterByFacets,
  isStockSortOrder,
  sortProducts,
} from '../../utils/productFilters';
import { findProductLevels } from '../recordIndexes';
import { selectActiveProducts, selectArchivedProducts } from './products';
import { selectRecords } from './records';
import { selectLowStockProducts } from './stock';

const SELECTORS_BY_SCOPE = {
  all: selectActiveProducts,
  lowStock: selectLowStockProducts,
  archived: selectArchivedProducts,
};

// Numbers are precise enough for a sort key and much faster than Decimals.
function estimateOnHandQty(levelTable, productId) {
  return findProductLevels(levelTable, productId).reduce(
    (sum, level) => sum + Number(level.qty),
    0,
  );
}

/** (state, filters, sortOrder): the rows of the product list before a search. */
export const selectListedProducts = createSelector(
  [
    (state, filters) => SELECTORS_BY_SCOPE[filters.scope](state),
    (state, filters) => filters,
    (state, filters, sortOrder) => sortOrder,
    (state, filters, sortOrder) =>
      isStockSortOrder(sortOrder) ? selectRecords(state).stockLevels : null,
  ],
  (products, filters, sortOrder, levelTable) =>
    sortProducts(filterByFacets(products, filters), sortOrder, productId =>
      estimateOnHandQty(levelTable, productId),
    ),
);
