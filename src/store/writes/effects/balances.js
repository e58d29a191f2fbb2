import { createEmptyDailyTotals } from '../../../utils/dailyTotals';
import { addVisibleAmounts } from '../overlay';

const TOTAL_FIELD_BY_ORDER_KIND = {
  sale: 'salesAmount',
  purchase: 'purchasesAmount',
};

export function addContactAmounts(overlay, contactId, amounts) {
  const contact = overlay.get('contacts', contactId);
  overlay.update('contacts', contactId, addVisibleAmounts(contact, amounts));
}

function addToDailyTotal(overlay, kind, amount, date) {
  const { dailyTotals } = overlay.records;
  const day =
    dailyTotals.find(totals => totals.date === date) ??
    createEmptyDailyTotals(date, overlay.permissions);
  overlay.setDailyTotals([
    ...dailyTotals.filter(totals => totals !== day),
    {
      ...day,
      ...addVisibleAmounts(day, { [TOTAL_FIELD_BY_ORDER_KIND[kind]]: amount }),
      syncStatus: 'pending',
    },
  ]);
}

/** Adds a signed `amount` to the contact's balance and to the total of `date`. */
export function chargeOrderAmount(overlay, order, amount, date) {
  addContactAmounts(overlay, order.contactId, { balance: amount });
  addToDailyTotal(overlay, order.kind, amount, date);
}
