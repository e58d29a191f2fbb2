import { createSelector } from '@reduxjs/toolkit';
import { selectWrites } from '../queueSlice';
import { getRecord } from '../table';
import { listProductIds } from '../writes/requests';
import { selectContactFinanceEntries } from './finance';
import { DELETED_PRODUCT } from './products';
import { selectRecords } from './records';

// A queued line was entered with its product at hand, so no sync will deliver a missing one.
function getMissingProduct(writes, productId) {
  const isOnQueuedLine = writes.some(({ payload }) =>
    listProductIds(payload).includes(productId),
  );
  return isOnQueuedLine ? DELETED_PRODUCT : undefined;
}

/** (state, lines): the products of `lines`, by id. One that has yet to sync is undefined. */
export const selectLineProducts = createSelector(
  [
    state => selectRecords(state).products,
    selectWrites,
    (state, lines) => lines,
  ],
  (products, writes, lines = []) =>
    Object.fromEntries(
      lines.map(({ productId }) => [
        productId,
        getRecord(products, productId) ?? getMissingProduct(writes, productId),
      ]),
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
