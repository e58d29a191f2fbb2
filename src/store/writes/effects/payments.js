import { addUnallocatedAmount } from '../../../utils/contactCredit';
import {
  negateMoney,
  roundMoney,
  subtractMoney,
  sumDecimals,
  sumMoney,
  toDecimal,
} from '../../../utils/decimal';
import { listDebts, spreadEntry, sumDebts } from '../../../utils/settlements';
import { addOrderEvent } from './orderEvents';

function getDirection(type, contact) {
  if (type === 'refund') {
    return contact?.kind === 'supplier' ? 'in' : 'out';
  }
  return type === 'receipt' || type === 'income' ? 'in' : 'out';
}

function buildEntry(overlay, payload) {
  const contactId =
    payload.contactId ??
    overlay.get('orders', payload.orderId ?? payload.orderIds?.[0])
      ?.contactId ??
    null;
  return {
    id: payload.id,
    type: payload.type,
    direction: getDirection(payload.type, overlay.get('contacts', contactId)),
    contactId,
    orderId: payload.isPrepayment ? null : payload.orderId ?? null,
    amount: roundMoney(payload.amount),
    discountAmount: roundMoney(payload.discountAmount),
    method: payload.method,
    date: payload.date,
    isPrepayment: payload.isPrepayment ?? false,
    note: payload.note ?? null,
    memberId: overlay.memberId,
    isVoid: false,
    voidedAt: null,
    voidedById: null,
    voidNote: null,
  };
}

/** Returns the order payments of `entry`, or null if it exceeds the debt or credit. */
function buildPayments(overlay, entry, contact, payload) {
  const { orderId, orderIds = [], settlesDebts } = payload;
  if (entry.type === 'refund') {
    return toDecimal(contact.availableCredit).gte(entry.amount) ? [] : null;
  }
  if (entry.isPrepayment && !settlesDebts) {
    return [];
  }
  const debts = listDebts(
    contact,
    overlay.listContactOrders(contact.id),
    orderId ? [orderId] : orderIds,
  );
  const settledAmount = sumDecimals([entry.amount, entry.discountAmount]);
  return entry.isPrepayment || settledAmount.lte(sumDebts(debts))
    ? spreadEntry(entry, debts).filter(payment => payment.order)
    : null;
}

/**
 * Returns `contact` with `entry` booked as unallocated money: its signed cash, and
 * the round-off that none of `payments` took. A `sign` of -1 undoes it.
 */
export function addEntryToContact(contact, entry, payments, sign = 1) {
  const applySign = amount => roundMoney(toDecimal(amount).times(sign));
  const openingDiscount = subtractMoney(
    entry.discountAmount,
    sumMoney(payments.map(payment => payment.discountAmount)),
  );
  const creditedAmount = applySign(
    entry.type === 'refund'
      ? negateMoney(entry.amount)
      : sumMoney([entry.amount, openingDiscount]),
  );
  return {
    ...addUnallocatedAmount(contact, creditedAmount),
    balance: subtractMoney(contact.balance, creditedAmount),
    openingDiscountAmount: sumMoney([
      contact.openingDiscountAmount,
      applySign(openingDiscount),
    ]),
  };
}

/** An entry that the server would refuse is listed with isUnapplied, and changes no balance. */
export function applyFinanceEntry(overlay, write, payload) {
  const entry = buildEntry(overlay, payload);
  const contact = overlay.get('contacts', entry.contactId);
  const payments = contact
    ? buildPayments(overlay, entry, contact, payload)
    : [];
  overlay.insert('financeEntries', { ...entry, isUnapplied: !payments });
  if (!payments) {
    return;
  }
  if (contact?.balance !== undefined) {
    overlay.upsert('contacts', addEntryToContact(contact, entry, payments));
  }
  for (const { order, paidAmount, discountAmount } of payments) {
    addOrderEvent(overlay, write, order.id, {
      type: 'payment',
      financeEntryId: entry.id,
      paidAmount,
      discountAmount,
    });
  }
}
