import {
  getMinMoney,
  isPositive,
  negateMoney,
  roundMoney,
  subtractMoney,
  sumDecimals,
  sumMoney,
  toDecimal,
} from '../../../utils/decimal';
import { isOrderUnpaid } from '../../../utils/orders';
import { creditContact } from './balances';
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
    overlay.get('orders', payload.orderId)?.contactId ??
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

/** Lists {orderId?, amount} in payment order: the opening balance, then orders. */
function listDebts(overlay, contact, orderIds) {
  const paysAllDebts = orderIds.length === 0;
  const orderDebts = overlay
    .listContactOrders(contact.id)
    .filter(
      order =>
        isOrderUnpaid(order) && (paysAllDebts || orderIds.includes(order.id)),
    )
    .map(order => ({ orderId: order.id, amount: order.outstandingAmount }));
  return paysAllDebts
    ? [{ amount: contact.openingOutstandingAmount }, ...orderDebts]
    : orderDebts;
}

/** Spreads the cash of `entry`, then its round-off, over `debts`. */
function spreadEntry(entry, debts) {
  let remainingCash = entry.amount;
  let remainingDiscount = entry.discountAmount;
  const payments = [];
  for (const { orderId, amount } of debts) {
    if (!isPositive(remainingCash) && !isPositive(remainingDiscount)) {
      break;
    }
    const paidAmount = getMinMoney(remainingCash, amount);
    const discountAmount = getMinMoney(
      remainingDiscount,
      subtractMoney(amount, paidAmount),
    );
    remainingCash = subtractMoney(remainingCash, paidAmount);
    remainingDiscount = subtractMoney(remainingDiscount, discountAmount);
    payments.push({ orderId, paidAmount, discountAmount });
  }
  return payments.filter(payment => payment.orderId);
}

/** Returns the order payments of `entry`, or null if it exceeds the debt or credit. */
function buildPayments(overlay, entry, contact, orderIds = []) {
  if (entry.type === 'refund') {
    return toDecimal(contact.availableCredit).gte(entry.amount) ? [] : null;
  }
  if (entry.isPrepayment) {
    return [];
  }
  const debts = listDebts(
    overlay,
    contact,
    entry.orderId ? [entry.orderId] : orderIds,
  );
  const owedAmount = sumDecimals(debts.map(debt => debt.amount));
  return owedAmount.gte(sumMoney([entry.amount, entry.discountAmount]))
    ? spreadEntry(entry, debts)
    : null;
}

/** Returns the signed cash of `entry`, plus the round-off that no order took. */
export function getCreditedAmount(entry, payments) {
  const openingDiscount = subtractMoney(
    entry.discountAmount,
    sumMoney(payments.map(payment => payment.discountAmount)),
  );
  return entry.type === 'refund'
    ? negateMoney(entry.amount)
    : sumMoney([entry.amount, openingDiscount]);
}

/** An entry that the server would refuse is listed with isUnapplied, and changes no balance. */
export function applyFinanceEntry(overlay, write, payload) {
  const entry = buildEntry(overlay, payload);
  const contact = overlay.get('contacts', entry.contactId);
  const payments = contact
    ? buildPayments(overlay, entry, contact, payload.orderIds)
    : [];
  overlay.insert('financeEntries', { ...entry, isUnapplied: !payments });
  if (!payments) {
    return;
  }
  creditContact(overlay, entry.contactId, getCreditedAmount(entry, payments));
  for (const { orderId, ...amounts } of payments) {
    addOrderEvent(overlay, write, orderId, {
      type: 'payment',
      financeEntryId: entry.id,
      ...amounts,
    });
  }
}
