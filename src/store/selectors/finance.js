import { createSelector } from '@reduxjs/toolkit';
import { ZERO_MONEY } from '../../utils/decimal';
import { PAYMENT_METHODS } from '../../utils/presets';
import { hasAllOrders } from '../cacheBounds';
import { BY_NEWEST_CREATION, BY_OLDEST_DATE } from '../sortOrders';
import { createSortedList, createTableIndex, sortRecords } from '../tableIndex';
import { planVoid } from '../writes/effects/voidPlan';
import { selectCompany, selectPermissions } from './company';
import { selectContactById } from './contacts';
import { selectContactOrders, selectContactUnpaidOrders } from './orders';
import { selectRecordById, selectRecords } from './records';

const listEntries = createSortedList(BY_NEWEST_CREATION);
const findContactEntries = createTableIndex(
  entry => [entry.contactId],
  BY_NEWEST_CREATION,
);

export const selectFinanceEntries = state =>
  listEntries(selectRecords(state).financeEntries);

export const selectContactFinanceEntries = (state, contactId) =>
  findContactEntries(selectRecords(state).financeEntries, contactId);

export const selectFinanceEntryById = (state, entryId) =>
  selectRecordById(state, 'financeEntries', entryId);

export const selectDefaultPaymentMethod = state =>
  state.preferences.lastPaymentMethod || PAYMENT_METHODS[0];

/** Returns the member's largest round-off per order, or null for the owner, who has no limit. */
export const selectDiscountLimit = state =>
  selectPermissions(state).canManageCompany
    ? null
    : selectCompany(state)?.staffDiscountLimit;

/** (state, contactId): {contact, unpaidOrders}, which is what an entry can settle. */
export const selectContactAccount = createSelector(
  [selectContactById, selectContactUnpaidOrders],
  (contact, unpaidOrders) => ({ contact, unpaidOrders }),
);

/** Returns the part of `entry` that is known to be refunded, which prevents its void. */
export function selectRefundedAmount(state, entry) {
  const contact = selectContactById(state, entry.contactId);
  if (!contact || entry.isUnapplied) {
    return ZERO_MONEY;
  }
  return planVoid(entry, {
    contact,
    orders: sortRecords(selectContactOrders(state, contact.id), BY_OLDEST_DATE),
    hasAllOrders: hasAllOrders(state.cache, contact),
  }).refundedAmount;
}
