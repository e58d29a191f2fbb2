import { addUnallocatedAmount } from '../../../utils/contactCredit';
import { createEmptyDailyTotals } from '../../../utils/dailyTotals';
import { negateMoney, sumMoney } from '../../../utils/decimal';

const TOTAL_FIELD_BY_ORDER_KIND = {
  sale: 'salesAmount',
  purchase: 'purchasesAmount',
};

/** Adds signed amounts to a contact. `unallocatedAmount` is money that pays no order. */
export function addContactAmounts(
  overlay,
  contactId,
  { balanceAmount, unallocatedAmount },
) {
  const contact = overlay.get('contacts', contactId);
  if (contact?.balance === undefined) {
    return;
  }
  overlay.update('contacts', contactId, {
    ...addUnallocatedAmount(contact, unallocatedAmount),
    balance: sumMoney([contact.balance, balanceAmount]),
  });
}

/** Lowers the contact's balance by a signed `amount` that pays no order. */
export function creditContact(overlay, contactId, amount) {
  addContactAmounts(overlay, contactId, {
    balanceAmount: negateMoney(amount),
    unallocatedAmount: amount,
  });
}

export function addToDailyTotal(overlay, kind, amount, date) {
  const field = TOTAL_FIELD_BY_ORDER_KIND[kind];
  const dailyTotals = overlay.getDailyTotals();
  const day =
    dailyTotals.find(totals => totals.date === date) ??
    createEmptyDailyTotals(date, overlay.permissions);
  if (day[field] !== undefined) {
    overlay.setDailyTotals([
      ...dailyTotals.filter(totals => totals !== day),
      {
        ...day,
        [field]: sumMoney([day[field], amount]),
        syncStatus: 'pending',
      },
    ]);
  }
}
