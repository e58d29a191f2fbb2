import {
  addUnallocatedAmount,
  getUncoveredCredit,
} from '../../../utils/contactCredit';
import {
  clampMoneyToZero,
  getMinMoney,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '../../../utils/decimal';
import { addEntryToContact } from './payments';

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
function buildVoidEvents(payments, availableCredit) {
  let remainingCredit = availableCredit;
  return payments.map(({ order, ...payment }) => {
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
    return {
      orderId: order.id,
      payment,
      paidAmount: negateMoney(getMinMoney(cashAmount, order.paid)),
      discountAmount: negateMoney(clampMoneyToZero(discountAmount)),
    };
  });
}

function getAppliedCredit(order, voidEvents) {
  const creditEvents = order.events.filter(
    event =>
      event.type === 'allocation' ||
      (event.type === 'void' && !event.financeEntryId),
  );
  const voidEvent = voidEvents.find(({ orderId }) => orderId === order.id);
  return getMinMoney(
    sumMoney(creditEvents.map(event => event.paidAmount)),
    sumMoney([order.paid, voidEvent?.paidAmount]),
  );
}

/** Takes up to `amount` of applied credit back from `orders`, newest first. */
function buildWithdrawals(orders, voidEvents, amount) {
  const withdrawals = [];
  let remainingAmount = amount;
  for (const order of [...orders].reverse()) {
    const withdrawnAmount = getMinMoney(
      remainingAmount,
      getAppliedCredit(order, voidEvents),
    );
    if (isPositive(withdrawnAmount)) {
      remainingAmount = subtractMoney(remainingAmount, withdrawnAmount);
      withdrawals.push({
        orderId: order.id,
        paidAmount: negateMoney(withdrawnAmount),
      });
    }
  }
  return withdrawals;
}

function reclaimCash(contact, events) {
  const paidAmount = sumMoney(events.map(event => event.paidAmount));
  return addUnallocatedAmount(contact, negateMoney(paidAmount));
}

/**
 * Returns what voiding `entry` does to `contact` and its `orders`, which are oldest
 * first: {debitedContact, voidEvents, withdrawals, refundedAmount}. The server refuses
 * the void if refundedAmount is above zero. Without `hasAllOrders` that is unknown,
 * because the missing money may have paid an uncached order.
 */
export function planVoid(entry, { contact, orders, hasAllOrders }) {
  const payments = orders.flatMap(order =>
    order.events
      .filter(event => event.financeEntryId === entry.id)
      .map(event => ({ ...event, order })),
  );
  const debitedContact = addEntryToContact(contact, entry, payments, -1);
  const voidEvents = buildVoidEvents(payments, contact.availableCredit);
  const missingCredit = subtractMoney(
    reclaimCash(debitedContact, voidEvents).openingOutstandingAmount,
    contact.openingOutstandingAmount,
  );
  const withdrawals = buildWithdrawals(orders, voidEvents, missingCredit);
  const finalContact = reclaimCash(debitedContact, [
    ...voidEvents,
    ...withdrawals,
  ]);
  const refundedAmount = hasAllOrders
    ? getUncoveredCredit(contact, finalContact)
    : ZERO_MONEY;
  return { debitedContact, voidEvents, withdrawals, refundedAmount };
}
