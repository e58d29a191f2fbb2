import {
  getMinMoney,
  isNegative,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '../../../utils/decimal';
import { getAdjustedTotal } from '../../../utils/orders';
import { addContactAmounts, addToDailyTotal } from './balances';

const EVENT_DEFAULTS = {
  warehouseId: null,
  reversesId: null,
  isReversed: false,
  lines: [],
  syncStatus: 'pending',
};

function addEventAmounts(overlay, order, event) {
  const adjustmentAmount = sumMoney([
    order.adjustmentAmount,
    event.adjustmentAmount,
  ]);
  const paid = sumMoney([order.paid, event.paidAmount]);
  const discountAmount = sumMoney([order.discountAmount, event.discountAmount]);
  const netAmount =
    order.status === 'cancelled'
      ? ZERO_MONEY
      : sumMoney([order.total, adjustmentAmount]);
  overlay.update('orders', order.id, {
    adjustmentAmount,
    paid,
    discountAmount,
    outstandingAmount: subtractMoney(
      netAmount,
      sumMoney([paid, discountAmount]),
    ),
  });
  addContactAmounts(overlay, order.contactId, {
    balanceAmount: subtractMoney(event.adjustmentAmount, event.discountAmount),
    unallocatedAmount: negateMoney(event.paidAmount),
  });
}

/** Appends an event to an order's history and applies its signed amounts. */
export function addOrderEvent(overlay, write, orderId, fields) {
  const order = overlay.get('orders', orderId);
  const hasAmounts = order.total !== undefined;
  const {
    id = `${write.clientId}:event:${order.events.length}`,
    note = null,
    adjustmentAmount = ZERO_MONEY,
    paidAmount = ZERO_MONEY,
    discountAmount = ZERO_MONEY,
    financeEntryId = null,
    ...otherFields
  } = fields;
  const event = {
    ...EVENT_DEFAULTS,
    id,
    note,
    date: write.payload.date,
    createdAt: write.createdAt,
    memberId: overlay.memberId,
    ...otherFields,
    ...(hasAmounts && {
      adjustmentAmount,
      paidAmount,
      discountAmount,
      financeEntryId,
    }),
  };
  overlay.update('orders', orderId, { events: [...order.events, event] });
  if (hasAmounts) {
    addEventAmounts(overlay, order, event);
  }
}

export function markEventReversed(overlay, orderId, eventId) {
  const { events } = overlay.get('orders', orderId);
  overlay.update('orders', orderId, {
    events: events.map(event =>
      event.id === eventId ? { ...event, isReversed: true } : event,
    ),
  });
}

/** Raises a negative outstanding amount to zero: cash becomes credit, a round-off lapses. */
export function releaseOverpayment(overlay, write, orderId) {
  const order = overlay.get('orders', orderId);
  const overpaidAmount = negateMoney(order.outstandingAmount);
  if (isPositive(overpaidAmount)) {
    const cashAmount = getMinMoney(overpaidAmount, order.paid);
    addOrderEvent(overlay, write, orderId, {
      type: 'release',
      paidAmount: negateMoney(cashAmount),
      discountAmount: subtractMoney(cashAmount, overpaidAmount),
    });
  }
}

function addAdjustment(overlay, write, order, event) {
  addOrderEvent(overlay, write, order.id, event);
  addToDailyTotal(
    overlay,
    order.kind,
    event.adjustmentAmount,
    write.payload.date,
  );
}

/** Records an event that changes what an order bills by its adjustmentAmount. */
export function adjustOrder(overlay, write, order, event) {
  addAdjustment(overlay, write, order, { ...event, note: write.payload.note });
  // Goods are credited at the line's price, which a correction may have lowered.
  const netAmount = getAdjustedTotal(overlay.get('orders', order.id));
  if (isNegative(netAmount)) {
    addAdjustment(overlay, write, order, {
      type: 'price_adjustment',
      adjustmentAmount: negateMoney(netAmount),
    });
  }
  releaseOverpayment(overlay, write, order.id);
}
