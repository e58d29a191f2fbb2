import { PAYMENT_METHODS } from '../../utils/presets';
import { BY_NEWEST_CREATION } from '../sortOrders';
import { createSortedList, createTableIndex } from '../tableIndex';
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
