import {
  clampMoneyToZero,
  getMinMoney,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
} from '../../../utils/decimal';
import { creditContact } from './balances';
import { addOrderEvent, markEventReversed } from './orderEvents';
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

/** Returns the released `field` of an order, net of what earlier voids reclaimed. */
function getReleasedAmount({ events }, field) {
  const voidEntryIds = events
    .filter(event => event.type === 'void' && event.financeEntryId)
    .map(event => event.financeEntryId);
  const releases = events.filter(
    event =>
      event.type === 'release' || voidEntryIds.includes(event.financeEntryId),
  );
  return negateMoney(sumMoney(releases.map(event => event[field])));
}

// Released money goes first: cash that is still credit, and lapsed round-offs.
function undoPayments(overlay, write, payments, availableCredit) {
  let remainingCredit = availableCredit;
  for (const { order, ...payment } of payments) {
    const reclaimedCredit = getMinMoney(
      payment.paidAmount,
      getReleasedAmount(order, 'paidAmount'),
      remainingCredit,
    );
    remainingCredit = subtractMoney(remainingCredit, reclaimedCredit);
    const cashAmount = subtractMoney(payment.paidAmount, reclaimedCredit);
    const discountAmount = subtractMoney(
      payment.discountAmount,
      getReleasedAmount(order, 'discountAmount'),
    );
    markEventReversed(overlay, order.id, payment.id);
    addOrderEvent(overlay, write, order.id, {
      type: 'void',
      date: payment.date,
      note: write.payload.note,
      financeEntryId: payment.financeEntryId,
      paidAmount: negateMoney(getMinMoney(cashAmount, order.paid)),
      discountAmount: negateMoney(clampMoneyToZero(discountAmount)),
    });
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
  undoPayments(overlay, write, payments, contact.availableCredit);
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
