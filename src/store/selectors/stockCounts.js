import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { ZERO_QTY } from '../../utils/decimal';
import {
  buildReviewLine,
  convertLinesToEntries,
  countByStatus,
  REVIEW_GROUPS,
} from '../../utils/stockCount';
import { selectDraft } from '../draftsSlice';
import { selectWriteByClientId } from '../queueSlice';
import { selectActiveProducts } from './products';
import { selectWarehouseStockLevels } from './stock';
import { selectActiveWarehouses } from './warehouses';
import {
  selectInitialWarehouseId,
  selectStockedProductIds,
} from './warehouseStock';

/**
 * Identifies a count: of a warehouse, of one product in it, or the one that failed in the queue.
 *
 * @typedef {{warehouseId: string, productId?: string, failedClientId?: string}} CountScope
 */

const NO_ENTRIES = {};

const getFailedEntries = weakMapMemoize(convertLinesToEntries);

/** @param {CountScope} scope */
export function getCountDraftKey({ warehouseId, productId, failedClientId }) {
  return ['stockCount', warehouseId, productId, failedClientId]
    .filter(Boolean)
    .join('/');
}

export function selectCountDraft(state, scope) {
  return selectDraft(state, getCountDraftKey(scope));
}

/** Returns the CountEntry of each counted product, by product id. */
export function selectCountEntries(state, scope) {
  const failedWrite = selectWriteByClientId(state, scope.failedClientId);
  return (
    selectCountDraft(state, scope)?.value ??
    (failedWrite ? getFailedEntries(failedWrite.payload.lines) : NO_ENTRIES)
  );
}

/** Returns the first warehouse whose count was started and not posted, or undefined. */
export function selectUnfinishedCountWarehouse(state) {
  return selectActiveWarehouses(state).find(
    ({ id }) =>
      Object.keys(selectCountEntries(state, { warehouseId: id })).length > 0,
  );
}

/** As selectInitialWarehouseId, but a count of no particular product resumes an unfinished one. */
export function selectInitialCountWarehouseId(
  state,
  { productId, warehouseId },
) {
  const unfinishedId = productId
    ? undefined
    : selectUnfinishedCountWarehouse(state)?.id;
  return selectInitialWarehouseId(state, {
    productId,
    warehouseId: warehouseId ?? unfinishedId,
  });
}

/**
 * (state, scope): totalCount covers the products with stock and any other counted one, or every
 * product if the warehouse is empty.
 */
export const selectCountProgress = createSelector(
  [
    selectCountEntries,
    (state, scope) => selectStockedProductIds(state, scope.warehouseId),
    state => selectActiveProducts(state).length,
  ],
  (entries, stockedIds, productCount) => {
    const countedIds = Object.keys(entries);
    const unstockedIds = countedIds.filter(id => !stockedIds.has(id));
    const { gain, loss, invalid } = countByStatus(Object.values(entries));
    return {
      countedCount: countedIds.length,
      totalCount:
        stockedIds.size > 0
          ? stockedIds.size + unstockedIds.length
          : productCount,
      differenceCount: gain + loss,
      invalidCount: invalid,
    };
  },
);

/**
 * (state, scope): { lines, omittedCount }. `lines` is ordered by group and product name, and
 * omits the products that were archived or deleted after they were counted.
 */
export const selectCountReview = createSelector(
  [
    selectCountEntries,
    selectActiveProducts,
    (state, scope) => selectWarehouseStockLevels(state, scope.warehouseId),
  ],
  (entries, products, levels) => {
    const qtyByProductId = new Map(
      levels.map(level => [level.productId, level.qty]),
    );
    const lines = products
      .filter(({ id }) => entries[id]?.countedQty)
      .map(product =>
        buildReviewLine(
          product,
          entries[product.id],
          qtyByProductId.get(product.id) ?? ZERO_QTY,
        ),
      );
    return {
      lines: REVIEW_GROUPS.flatMap(group =>
        lines.filter(line => line.group === group),
      ),
      omittedCount: Object.keys(entries).length - lines.length,
    };
  },
);
