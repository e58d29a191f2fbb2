import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isPositive } from '../../utils/decimal';
import { calculateGlassTotals } from '../../utils/glassTotals';
import { getRecord, listRecords } from '../table';
import { createMoneyTotal, createValueSet } from '../tableAggregate';
import { selectRecords } from './records';
import { selectOnHandQty, selectWarehouseStockLevels } from './stock';
import { selectActiveWarehouses, selectDefaultWarehouseId } from './warehouses';

const UNFINISHED_ORDER_STATUSES = ['draft', 'confirmed'];

const selectStockedLevels = createSelector(
  [selectWarehouseStockLevels],
  levels => levels.filter(level => isPositive(level.qty)),
);

function isStockedIn(level, warehouseId) {
  return level.warehouseId === warehouseId && isPositive(level.qty);
}

const createStockedIdSet = weakMapMemoize(warehouseId =>
  createValueSet(level => isStockedIn(level, warehouseId) && level.productId),
);

/** Returns a Set of the ids of the products with stock in the warehouse. */
export const selectStockedProductIds = (state, warehouseId) =>
  createStockedIdSet(warehouseId)(selectRecords(state).stockLevels);

const createStockValueTotal = weakMapMemoize(warehouseId =>
  createMoneyTotal(
    level => isStockedIn(level, warehouseId) && level.stockValue,
  ),
);

/** (state, warehouseId): the result of calculateGlassTotals, with productCount and stockValue. */
export const selectWarehouseTotals = createSelector(
  [
    selectStockedLevels,
    state => selectRecords(state).products,
    (state, warehouseId) =>
      createStockValueTotal(warehouseId)(selectRecords(state).stockLevels),
  ],
  (levels, products, stockValue) => {
    const items = levels
      .map(({ productId, qty }) => ({
        product: getRecord(products, productId),
        qty,
      }))
      .filter(item => item.product);
    return {
      ...calculateGlassTotals(items),
      productCount: items.length,
      stockValue,
    };
  },
);

/** Costs are computed by the server, so stockValue lags while this is true. */
export const selectHasPendingStock = (state, warehouseId) =>
  selectWarehouseStockLevels(state, warehouseId).some(
    level => level.syncStatus === 'pending',
  );

/**
 * Returns the warehouse that a stock form starts with: `warehouseId` if given, or else the
 * default warehouse, unless only another one has stock of `productId`.
 */
export function selectInitialWarehouseId(state, { productId, warehouseId }) {
  const defaultId = selectDefaultWarehouseId(state);
  const candidateIds = [
    defaultId,
    ...selectActiveWarehouses(state).map(({ id }) => id),
  ];
  const hasStock = id =>
    productId && isPositive(selectOnHandQty(state, productId, id));
  return warehouseId ?? candidateIds.find(hasStock) ?? defaultId;
}

/** Returns the reasons for which the server would refuse to archive the warehouse. */
export function selectArchiveBlockers(state, warehouseId) {
  const hasOpenOrders = listRecords(selectRecords(state).orders).some(
    order =>
      order.warehouseId === warehouseId &&
      UNFINISHED_ORDER_STATUSES.includes(order.status),
  );
  return [
    selectActiveWarehouses(state).length === 1 && 'isLast',
    selectStockedLevels(state, warehouseId).length > 0 && 'hasStock',
    hasOpenOrders && 'hasOpenOrders',
  ].filter(Boolean);
}
