import {
  getMinMoney,
  isPositive,
  negateMoney,
  roundMoney,
  subtractMoney,
  sumMoney,
} from '../../../utils/decimal';
import { isOrderUnpaid } from '../../../utils/orders';
import { findContactOrders } from '../../recordIndexes';
import { addContactAmounts } from './balances';
import { addOrderEvent, markEventReversed } from './orderEvents';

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
    orderId: payload.orderId ?? null,
    amount: roundMoney(payload.amount),
    discountAmount: roundMoney(payload.discountAmount),
    method: payload.method,
    date: payload.date,
    isPrepayment: payload.isPrepayment ?? false,
    note: payload.note ?? null,
    memberId: overlay.records.member.id,
    isVoid: false,
    voidedAt: null,
    voidedById: null,
    voidNote: null,
  };
}

function getBalanceChange(entry) {
  return entry.type === 'refund'
    ? entry.amount
    : negateMoney(sumMoney([entry.amount, entry.discountAmount]));
}

export function applyFinanceEntry(overlay, write, payload) {
  const entry = buildEntry(overlay, payload);
  overlay.insert('financeEntries', [entry]);
  const contact = overlay.get('contacts', entry.contactId);
  if (!contact) {
    return;
  }
  addContactAmounts(overlay, contact.id, { balance: getBalanceChange(entry) });
  if (entry.type === 'refund') {
    addContactAmounts(overlay, contact.id, {
      availableCredit: negateMoney(entry.amount),
    });
    return;
  }
  let { amount, discountAmount } = entry;
  const takeAmounts = owedAmount => {
    const paidAmount = getMinMoney(amount, owedAmount);
    const waivedAmount = getMinMoney(
      discountAmount,
      subtractMoney(owedAmount, paidAmount),
    );
    amount = subtractMoney(amount, paidAmount);
    discountAmount = subtractMoney(discountAmount, waivedAmount);
    return { paidAmount, discountAmount: waivedAmount };
  };
  const orderIds = entry.orderId ? [entry.orderId] : payload.orderIds;
  if (!orderIds) {
    const settledAmount = sumMoney(
      Object.values(takeAmounts(contact.openingOutstandingAmount)),
    );
    addContactAmounts(overlay, contact.id, {
      openingOutstandingAmount: negateMoney(settledAmount),
    });
  }
  if (entry.isPrepayment) {
    addContactAmounts(overlay, contact.id, { availableCredit: amount });
    return;
  }
  const orders = findContactOrders(overlay.records.orders, contact.id)
    .filter(
      order =>
        isOrderUnpaid(order) && (!orderIds || orderIds.includes(order.id)),
    )
    .reverse();
  for (const order of orders) {
    if (isPositive(amount) || isPositive(discountAmount)) {
      addOrderEvent(overlay, write, order.id, {
        type: 'payment',
        financeEntryId: entry.id,
        ...takeAmounts(order.outstandingAmount),
      });
    }
  }
}

export function applyVoid(overlay, write, entry) {
  overlay.update('financeEntries', entry.id, {
    isVoid: true,
    voidedAt: write.createdAt,
    voidedById: overlay.records.member.id,
    voidNote: write.payload.note ?? null,
  });
  addContactAmounts(overlay, entry.contactId, {
    balance: negateMoney(getBalanceChange(entry)),
  });
  for (const order of findContactOrders(
    overlay.records.orders,
    entry.contactId,
  )) {
    const event = order.events.find(
      ({ financeEntryId }) => financeEntryId === entry.id,
    );
    if (event) {
      markEventReversed(overlay, order.id, event.id);
      addOrderEvent(overlay, write, order.id, {
        type: 'void',
        financeEntryId: entry.id,
        paidAmount: negateMoney(event.paidAmount),
        discountAmount: negateMoney(event.discountAmount),
      });
    }
  }
}
