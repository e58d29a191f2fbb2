import { createSelector } from '@reduxjs/toolkit';
import { getRecord } from '../table';
import { selectContactFinanceEntries } from './finance';
import { selectRecords } from './records';

/** (state, lines): the products of `lines`, by id. */
export const selectLineProducts = createSelector(
  [state => selectRecords(state).products, (state, lines) => lines],
  (products, lines = []) =>
    Object.fromEntries(
      lines.map(({ productId }) => [productId, getRecord(products, productId)]),
    ),
);

/** (state, contactId, orderId): the cached refunds that name the order. */
export const selectOrderRefunds = createSelector(
  [selectContactFinanceEntries, (state, contactId, orderId) => orderId],
  (entries, orderId) =>
    entries.filter(
      entry => entry.type === 'refund' && entry.orderId === orderId,
    ),
);
