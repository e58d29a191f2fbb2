import { createSelector } from '@reduxjs/toolkit';
import { isPositive, sumMoney } from '../../utils/decimal';
import { calculateGlassTotals } from '../../utils/glassTotals';
import { getRecord, listRecords } from '../table';
import { selectRecords } from './records';
import { selectOnHandQty, selectWarehouseStockLevels } from './stock';
import { selectActiveWarehouses, selectDefaultWarehouseId } from './warehouses';

const UNFINISHED_ORDER_STATUSES = ['draft', 'confirmed'];

const selectStockedLevels = createSelector(
  [selectWarehouseStockLevels],
  levels => levels.filter(level => isPositive(level.qty)),
);

/** (state, warehouseId): a Set of the ids of the products with stock there. */
export const selectStockedProductIds = createSelector(
  [selectStockedLevels],
  levels => new Set(levels.map(level => level.productId)),
);

/** (state, warehouseId): the result of calculateGlassTotals, with productCount and stockValue. */
export const selectWarehouseTotals = createSelector(
  [selectStockedLevels, state => selectRecords(state).products],
  (levels, products) => {
    const items = levels
      .map(({ productId, qty }) => ({
        product: getRecord(products, productId),
        qty,
      }))
      .filter(item => item.product);
    return {
      ...calculateGlassTotals(items),
      productCount: items.length,
      stockValue: sumMoney(levels.map(level => level.stockValue)),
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
