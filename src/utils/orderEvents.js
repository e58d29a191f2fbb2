import {
  clampMoneyToZero,
  getMinMoney,
  negateMoney,
  subtractMoney,
  sumMoney,
} from './decimal';
import { measurePortion } from './measures';
import { getAdjustedTotal } from './orders';
import { canManageOrderKind } from './permissions';

/** Returns {line, product, qty, unit, isDamaged} for each line of `event`. */
export function listEventItems(order, event, products) {
  const linesById = new Map(order.lines.map(line => [line.id, line]));
  return event.lines.map(eventLine => {
    const line = linesById.get(eventLine.lineId);
    const product = products[line.productId];
    return {
      ...measurePortion(line, eventLine, product),
      line,
      product,
      isDamaged: eventLine.isDamaged,
    };
  });
}

function buildEvent(type, { id, createdAt, date, memberId }) {
  return { id, type, createdAt, date, memberId, lines: [] };
}

function buildRefundEvent(entry) {
  return {
    ...buildEvent('refund', entry),
    financeEntryId: entry.id,
    paidAmount: entry.amount,
    isReversed: entry.isVoid,
    syncStatus: entry.syncStatus,
  };
}

/** Lists the events of `order`, newest first, with its creation and its `refunds` as events. */
export function listHistory(order, refunds) {
  const events = [buildEvent('creation', order), ...order.events].reverse();
  // The events of one write share createdAt, so only the refunds are positioned by time.
  for (const entry of refunds) {
    const index = events.findIndex(event => event.createdAt <= entry.createdAt);
    events.splice(Math.max(index, 0), 0, buildRefundEvent(entry));
  }
  return events;
}

export function isActiveFulfillment(event) {
  return event.type === 'fulfillment' && !event.isReversed;
}

/** A later return of the same lines was valued from `fulfillment`, which makes it irreversible. */
export function hasLaterReturn({ events }, fulfillment) {
  const lineIds = new Set(fulfillment.lines.map(line => line.lineId));
  return events
    .slice(events.findIndex(event => event.id === fulfillment.id))
    .filter(event => event.type === 'return')
    .some(event => event.lines.some(line => lineIds.has(line.lineId)));
}

export function canReverseEvent(order, event, permissions) {
  return (
    (canManageOrderKind(permissions, order.kind) ||
      permissions.canManageStock) &&
    isActiveFulfillment(event) &&
    !hasLaterReturn(order, event)
  );
}

/**
 * Returns the effect of crediting goods worth `goodsAmount` to `order`. The total never falls
 * below zero, and `releasedAmount` is the overpaid cash that becomes the contact's credit.
 */
export function previewCredit(order, goodsAmount) {
  const creditAmount = getMinMoney(goodsAmount, getAdjustedTotal(order));
  const owedAmount = subtractMoney(order.outstandingAmount, creditAmount);
  return {
    creditAmount,
    total: subtractMoney(getAdjustedTotal(order), creditAmount),
    outstandingAmount: clampMoneyToZero(owedAmount),
    releasedAmount: getMinMoney(
      clampMoneyToZero(negateMoney(owedAmount)),
      order.paid,
    ),
  };
}

/** Returns the cash that `order` released, less its `refunds`, that `contact` holds as credit. */
export function getRefundableAmount(order, contact, refunds) {
  const releases = order.events.filter(event => event.type === 'release');
  const releasedAmount = negateMoney(
    sumMoney(releases.map(event => event.paidAmount)),
  );
  const refundedAmount = sumMoney(
    refunds.filter(entry => !entry.isVoid).map(entry => entry.amount),
  );
  return getMinMoney(
    subtractMoney(releasedAmount, refundedAmount),
    contact?.availableCredit,
  );
}

/** Returns the FinanceEntryForm params that refund `amount` of the credit that `order` left. */
export function buildRefundParams(order, amount) {
  return {
    type: 'refund',
    contactId: order.contactId,
    orderId: order.id,
    amount,
  };
}
