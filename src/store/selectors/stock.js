import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isPositive, isZero, sumQty, ZERO_QTY } from '../../utils/decimal';
import { calculateStockCost } from '../../utils/stock';
import { findProductLevels, findStockLevel } from '../recordIndexes';
import { BY_NAME, BY_NEWEST_CREATION } from '../sortOrders';
import { getRecord } from '../table';
import { createSortedList, createTableIndex } from '../tableIndex';
import { selectPermissions } from './company';
import { selectLowStockTable } from './lowStockTable';
import { selectRecordById, selectRecords } from './records';
import { selectWarehouses } from './warehouses';

const BY_PRODUCT = {
  getSortKey: level => `${level.productId}${level.warehouseId}`,
};

const listLowStockProducts = createSortedList(BY_NAME);
const listLevelsNeedingRecount = createSortedList(
  BY_PRODUCT,
  level => level.needsRecount,
);
const listLevelsWithoutCost = createSortedList(
  BY_PRODUCT,
  level => isZero(level.stockValue) && isPositive(level.qty),
);
const findWarehouseLevels = createTableIndex(level => [level.warehouseId]);
const listMovements = createSortedList(BY_NEWEST_CREATION);
const findProductMovements = createTableIndex(
  movement => [movement.productId],
  BY_NEWEST_CREATION,
);
const sumLevels = weakMapMemoize(levels =>
  sumQty(levels.map(level => level.qty)),
);

const selectLevelTable = state => selectRecords(state).stockLevels;

const selectUnsortedLevels = (state, productId) =>
  findProductLevels(selectLevelTable(state), productId);

export const selectStockLevel = (state, productId, warehouseId) =>
  findStockLevel(selectLevelTable(state), productId, warehouseId);

/** Returns the quantity in one warehouse, or in all without `warehouseId`. */
export function selectOnHandQty(state, productId, warehouseId) {
  return warehouseId
    ? selectStockLevel(state, productId, warehouseId)?.qty ?? ZERO_QTY
    : sumLevels(selectUnsortedLevels(state, productId));
}

/** (state, productId): the product's stock levels, in the order of selectWarehouses. */
export const selectProductStockLevels = createSelector(
  [selectUnsortedLevels, selectWarehouses],
  (levels, warehouses) =>
    warehouses.flatMap(warehouse =>
      levels.filter(level => level.warehouseId === warehouse.id),
    ),
);

export const selectWarehouseStockLevels = (state, warehouseId) =>
  findWarehouseLevels(selectLevelTable(state), warehouseId);

/**
 * (state, productId): {avgCost, stockValue} across warehouses, or {} if the role
 * cannot view costs. A pending quantity has no value yet, so synced levels are used.
 */
export const selectProductCost = createSelector(
  [
    selectUnsortedLevels,
    state => state.cache.stockLevels,
    state => selectPermissions(state).canViewCosts,
  ],
  (levels, syncedTable, canViewCosts) => {
    const syncedLevels = levels
      .map(level => getRecord(syncedTable, level.id))
      .filter(Boolean);
    return canViewCosts ? calculateStockCost(syncedLevels) : {};
  },
);

export const selectLowStockProducts = state =>
  listLowStockProducts(selectLowStockTable(state));

export const selectIsLowStock = (state, productId) =>
  Boolean(getRecord(selectLowStockTable(state), productId));

export const selectLevelsNeedingRecount = state =>
  listLevelsNeedingRecount(selectLevelTable(state));

/** Returns the synced levels with stock and no value, unless a queued write resolves that. */
export const selectLevelsWithoutCost = createSelector(
  [state => listLevelsWithoutCost(state.cache.stockLevels), selectLevelTable],
  (syncedLevels, levelTable) =>
    syncedLevels
      .map(level => getRecord(levelTable, level.id))
      .filter(level => isZero(level.avgCost) && isPositive(level.qty)),
);

export const selectMovements = state =>
  listMovements(selectRecords(state).movements);

export const selectProductMovements = (state, productId) =>
  findProductMovements(selectRecords(state).movements, productId);

export const selectMovementById = (state, movementId) =>
  selectRecordById(state, 'movements', movementId);
