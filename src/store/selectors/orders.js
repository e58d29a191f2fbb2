import { createSelector } from '@reduxjs/toolkit';
import { calculateGlassTotals } from '../../utils/glassTotals';
import { hasRemainingQty, isOrderUnpaid } from '../../utils/orders';
import { findContactOrders } from '../recordIndexes';
import { BY_NEWEST_CREATION, BY_OLDEST_DATE } from '../sortOrders';
import { getRecord } from '../table';
import { createTableIndex, sortRecords } from '../tableIndex';
import { selectRecordById, selectRecords } from './records';

function createOrdersSelector(isIncluded, sortOrder) {
  const findOrders = createTableIndex(
    order => (isIncluded(order) ? [order.kind] : []),
    sortOrder,
  );
  return (state, kind) => findOrders(selectRecords(state).orders, kind);
}

/** (state, kind): the cached sales or purchases, newest first. */
export const selectOrders = createOrdersSelector(
  () => true,
  BY_NEWEST_CREATION,
);

/** (state, kind): the orders to ship or to receive, oldest first. */
export const selectOrdersToFulfill = createOrdersSelector(
  order => order.status === 'confirmed',
  BY_OLDEST_DATE,
);

export const selectOrderById = (state, orderId) =>
  selectRecordById(state, 'orders', orderId);

const findWaitingOrders = createTableIndex(order => {
  const lines =
    order.status === 'confirmed' ? order.lines.filter(hasRemainingQty) : [];
  return new Set(lines.map(line => `${order.kind}:${line.productId}`));
}, BY_OLDEST_DATE);

/** Returns the confirmed orders of `kind` with a remaining quantity of the product, oldest first. */
export const selectOrdersWaitingForProduct = (state, kind, productId) =>
  findWaitingOrders(selectRecords(state).orders, `${kind}:${productId}`);

/** Returns the contact's cached orders, newest first. */
export const selectContactOrders = (state, contactId) =>
  findContactOrders(selectRecords(state).orders, contactId);

/** (state, contactId): oldest first, which is how a payment is applied. */
export const selectContactUnpaidOrders = createSelector(
  [selectContactOrders],
  orders => sortRecords(orders.filter(isOrderUnpaid), BY_OLDEST_DATE),
);

/** (state, lines): the sheets, m² and kg of lines with productId and qty. */
export const selectLineTotals = createSelector(
  [state => selectRecords(state).products, (state, lines) => lines],
  (products, lines) =>
    calculateGlassTotals(
      lines
        .map(line => ({
          ...line,
          product: getRecord(products, line.productId),
        }))
        .filter(item => item.product),
    ),
);
