import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { ZERO_QTY } from '../../utils/decimal';
import {
  buildReviewLine,
  convertLineToEntry,
  getCountStatus,
  REVIEW_GROUPS,
} from '../../utils/stockCount';
import { selectDraft } from '../draftsSlice';
import { selectWriteByClientId } from '../queueSlice';
import { getRecord, hasRecords, upsertRecords } from '../table';
import { createRecordCounter, EMPTY_TABLE } from '../tableAggregate';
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

const getFailedEntries = weakMapMemoize(lines =>
  upsertRecords(EMPTY_TABLE, lines.map(convertLineToEntry)),
);

/** @param {CountScope} scope */
export function getCountDraftKey({ warehouseId, productId, failedClientId }) {
  return ['stockCount', warehouseId, productId, failedClientId]
    .filter(Boolean)
    .join('/');
}

export function selectCountDraft(state, scope) {
  return selectDraft(state, getCountDraftKey(scope));
}

/** Returns a table with the CountEntry of each counted product. */
export function selectCountEntries(state, scope) {
  const failedWrite = selectWriteByClientId(state, scope.failedClientId);
  return (
    selectCountDraft(state, scope)?.table ??
    (failedWrite ? getFailedEntries(failedWrite.payload.lines) : EMPTY_TABLE)
  );
}

/** Returns the first warehouse whose count was started and not posted, or undefined. */
export function selectUnfinishedCountWarehouse(state) {
  return selectActiveWarehouses(state).find(({ id }) =>
    hasRecords(selectCountEntries(state, { warehouseId: id })),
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

export const selectCountEntry = (state, scope, productId) =>
  getRecord(selectCountEntries(state, scope), productId);

const countEntries = createRecordCounter();
const countDifferences = createRecordCounter(entry =>
  ['gain', 'loss'].includes(getCountStatus(entry)),
);
const countInvalidEntries = createRecordCounter(
  entry => getCountStatus(entry) === 'invalid',
);
const createUnstockedCounter = weakMapMemoize(stockedIds =>
  createRecordCounter(entry => !stockedIds.has(entry.id)),
);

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
  (entries, stockedIds, productCount) => ({
    countedCount: countEntries(entries),
    totalCount:
      stockedIds.size > 0
        ? stockedIds.size + createUnstockedCounter(stockedIds)(entries)
        : productCount,
    differenceCount: countDifferences(entries),
    invalidCount: countInvalidEntries(entries),
  }),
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
      .filter(({ id }) => getRecord(entries, id)?.countedQty)
      .map(product =>
        buildReviewLine(
          product,
          getRecord(entries, product.id),
          qtyByProductId.get(product.id) ?? ZERO_QTY,
        ),
      );
    return {
      lines: REVIEW_GROUPS.flatMap(group =>
        lines.filter(line => line.group === group),
      ),
      omittedCount: countEntries(entries) - lines.length,
    };
  },
);
