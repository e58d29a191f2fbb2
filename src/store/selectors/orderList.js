import { createSelector } from '@reduxjs/toolkit';

import { isOrderUnpaid } from '../../utils/orders';
import { searchRecords } from '../../utils/textSearch';
import { getRecord } from '../table';
import { selectOrders } from './orders';
import { selectRecords } from './records';

export const selectOrderSearchTextGetter = createSelector(
  [state => selectRecords(state).contacts],
  contacts => order =>
    [order.number, getRecord(contacts, order.contactId)?.name].join(' '),
);

function isInScope(order, scope) {
  return scope === 'unpaid' ? isOrderUnpaid(order) : order.status === scope;
}

const selectOrdersInScope = createSelector(
  [selectOrders, (state, kind, scope) => scope],
  (orders, scope) =>
    scope === 'all' ? orders : orders.filter(order => isInScope(order, scope)),
);

/** (state, kind, scope, query): cached orders, newest first. scope is 'all', 'unpaid' or a status. */
export const selectListedOrders = createSelector(
  [
    selectOrdersInScope,
    (state, kind, scope, query) => query,
    selectOrderSearchTextGetter,
  ],
  searchRecords,
);
