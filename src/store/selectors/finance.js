import { createSelector } from '@reduxjs/toolkit';
import { PAYMENT_METHODS } from '../../utils/presets';
import { BY_NEWEST_CREATION } from '../sortOrders';
import { createSortedList, createTableIndex } from '../tableIndex';
import { selectCompany, selectPermissions } from './company';
import { selectContactById } from './contacts';
import { selectContactUnpaidOrders } from './orders';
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
