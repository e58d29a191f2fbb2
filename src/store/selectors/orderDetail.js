import { createSelector } from '@reduxjs/toolkit';
import { getRecord, upsertRecords } from '../table';
import { overlayWrites, selectRecords } from './records';

/** (state, order): an order from outside the cache, with the queued writes applied. */
export const selectUncachedOrder = createSelector(
  [state => state.cache, state => state.queue.writes, (state, order) => order],
  (cache, writes, order) => {
    const orders = upsertRecords(cache.orders, [order]);
    const records = overlayWrites({ ...cache, orders }, writes, {});
    return getRecord(records.orders, order.id);
  },
);

/** (state, lines): the products of `lines`, by id. */
export const selectLineProducts = createSelector(
  [state => selectRecords(state).products, (state, lines) => lines],
  (products, lines = []) =>
    Object.fromEntries(
      lines.map(({ productId }) => [productId, getRecord(products, productId)]),
    ),
);
