import { createSelector } from '@reduxjs/toolkit';
import { BY_OLDEST_CREATION } from '../sortOrders';
import { createSortedList } from '../tableIndex';
import { selectRecordById, selectRecords } from './records';

const listWarehouses = createSortedList(BY_OLDEST_CREATION);

/** Returns all warehouses, archived ones included, oldest first. */
export const selectWarehouses = state =>
  listWarehouses(selectRecords(state).warehouses);

export const selectActiveWarehouses = createSelector(
  [selectWarehouses],
  warehouses => warehouses.filter(warehouse => !warehouse.archived),
);

export const selectWarehouseById = (state, warehouseId) =>
  selectRecordById(state, 'warehouses', warehouseId);

/** Returns the last warehouse used if it is still active, or else the oldest. */
export function selectDefaultWarehouseId(state) {
  const warehouses = selectActiveWarehouses(state);
  const lastWarehouse = warehouses.find(
    warehouse => warehouse.id === state.preferences.lastWarehouseId,
  );
  return (lastWarehouse ?? warehouses[0])?.id;
}
