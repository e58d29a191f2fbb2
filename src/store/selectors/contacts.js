import { createSelector } from '@reduxjs/toolkit';
import { isNegative, isPositive } from '../../utils/decimal';
import { BY_NAME } from '../sortOrders';
import { createMoneyTotal } from '../tableAggregate';
import { createTableIndex } from '../tableIndex';
import { selectRecordById, selectRecords } from './records';

const MAX_AMOUNT_LENGTH = 20;

// Positive amounts have 2 decimal places, so padded strings sort numerically.
const BY_LARGEST_BALANCE = {
  getSortKey: contact =>
    `${contact.balance.padStart(MAX_AMOUNT_LENGTH, '0')}${contact.id}`,
  isDescending: true,
};

const hasDebt = contact => isPositive(contact.balance);

function createContactsSelector(isIncluded, sortOrder) {
  const findContacts = createTableIndex(
    contact => (isIncluded(contact) ? [contact.kind] : []),
    sortOrder,
  );
  return (state, kind) => findContacts(selectRecords(state).contacts, kind);
}

function createDebtTotalSelector(kind) {
  const getTotal = createMoneyTotal(
    contact => contact.kind === kind && hasDebt(contact) && contact.balance,
  );
  return state => getTotal(selectRecords(state).contacts);
}

/** (state, kind): the customers or suppliers by name, archived ones included. */
export const selectContacts = createContactsSelector(() => true, BY_NAME);

export const selectActiveContacts = createContactsSelector(
  contact => !contact.archived,
  BY_NAME,
);

/** (state, kind): the contacts with a positive balance, largest first. */
export const selectContactsWithDebt = createContactsSelector(
  hasDebt,
  BY_LARGEST_BALANCE,
);

const selectContactsInCredit = createContactsSelector(
  contact => isNegative(contact.balance),
  BY_NAME,
);

/** (state, kind): the contacts with a debt, largest first, then those in credit. */
export const selectContactsWithBalance = createSelector(
  [selectContactsWithDebt, selectContactsInCredit],
  (contactsWithDebt, contactsInCredit) => [
    ...contactsWithDebt,
    ...contactsInCredit,
  ],
);

export const selectContactById = (state, contactId) =>
  selectRecordById(state, 'contacts', contactId);

/** Sums positive balances: one contact's credit does not offset another's debt. */
export const selectReceivables = createDebtTotalSelector('customer');

export const selectPayables = createDebtTotalSelector('supplier');

/** (state, kind, name): the contacts with this name, whatever its case and surrounding spaces. */
export const selectContactsByName = createSelector(
  [selectContacts, (state, kind, name) => name.trim().toLowerCase()],
  (contacts, name) =>
    contacts.filter(contact => contact.name.toLowerCase() === name),
);
