import {
  getMinMoney,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
} from '../../../utils/decimal';
import { creditContact } from './balances';
import { addOrderEvent } from './orderEvents';
import { getCreditedAmount } from './payments';

function getAppliedCredit(order) {
  const creditEvents = order.events.filter(
    event =>
      event.type === 'allocation' ||
      (event.type === 'void' && !event.financeEntryId),
  );
  return getMinMoney(
    sumMoney(creditEvents.map(event => event.paidAmount)),
    order.paid,
  );
}

/** Takes up to `amount` of applied credit back from orders, newest first. */
function withdrawCredit(overlay, write, contactId, amount) {
  let remainingAmount = amount;
  for (const order of overlay.listContactOrders(contactId).reverse()) {
    const withdrawnAmount = getMinMoney(
      remainingAmount,
      getAppliedCredit(order),
    );
    if (isPositive(withdrawnAmount)) {
      remainingAmount = subtractMoney(remainingAmount, withdrawnAmount);
      addOrderEvent(overlay, write, order.id, {
        type: 'void',
        paidAmount: negateMoney(withdrawnAmount),
      });
    }
  }
}

function removeFromContact(overlay, write, entry, contact) {
  const payments = overlay
    .listContactOrders(contact.id)
    .flatMap(order =>
      order.events
        .filter(event => event.financeEntryId === entry.id)
        .map(event => ({ ...event, order })),
    );
  creditContact(
    overlay,
    contact.id,
    negateMoney(getCreditedAmount(entry, payments)),
  );
  for (const { order, ...payment } of payments) {
    // A return or cancellation may already have released a part of the payment.
    addOrderEvent(overlay, write, order.id, {
      type: 'void',
      date: payment.date,
      note: write.payload.note,
      financeEntryId: entry.id,
      paidAmount: negateMoney(getMinMoney(payment.paidAmount, order.paid)),
      discountAmount: negateMoney(
        getMinMoney(payment.discountAmount, order.discountAmount),
      ),
    });
  }
  const missingCredit = subtractMoney(
    overlay.get('contacts', contact.id).openingOutstandingAmount,
    contact.openingOutstandingAmount,
  );
  withdrawCredit(overlay, write, contact.id, missingCredit);
}

export function applyVoid(overlay, write, entry) {
  overlay.update('financeEntries', entry.id, {
    isVoid: true,
    voidedAt: write.createdAt,
    voidedById: overlay.memberId,
    voidNote: write.payload.note ?? null,
  });
  const contact = overlay.get('contacts', entry.contactId);
  if (contact && !entry.isUnapplied) {
    removeFromContact(overlay, write, entry, contact);
  }
}
