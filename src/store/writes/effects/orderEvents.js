import {
  getMinMoney,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from '../../../utils/decimal';
import { getAdjustedTotal } from '../../../utils/orders';
import { addVisibleAmounts } from '../overlay';
import { addContactAmounts, chargeOrderAmount } from './balances';

/** Returns the signed amount still owed; it is negative when overpaid. */
function getUnsettledAmount(order) {
  const owedAmount =
    order.status === 'cancelled' ? ZERO_MONEY : getAdjustedTotal(order);
  return subtractMoney(
    owedAmount,
    sumMoney([order.paid, order.discountAmount]),
  );
}

function addEventAmounts(order, event) {
  const amounts = addVisibleAmounts(order, {
    adjustmentAmount: event.adjustmentAmount,
    paid: event.paidAmount,
    discountAmount: event.discountAmount,
  });
  const unsettledAmount = getUnsettledAmount({ ...order, ...amounts });
  return {
    ...amounts,
    outstandingAmount: isPositive(unsettledAmount)
      ? unsettledAmount
      : ZERO_MONEY,
  };
}

/** Appends an event to an order's history and adds its signed amounts to the order. */
export function addOrderEvent(overlay, write, orderId, fields) {
  const order = overlay.get('orders', orderId);
  const hasAmounts = order.total !== undefined;
  const {
    id = `${write.clientId}:${order.events.length}`,
    adjustmentAmount = ZERO_MONEY,
    paidAmount = ZERO_MONEY,
    discountAmount = ZERO_MONEY,
    financeEntryId = null,
    ...otherFields
  } = fields;
  const event = {
    id,
    date: write.payload.date,
    createdAt: write.createdAt,
    memberId: overlay.records.member.id,
    warehouseId: null,
    reversesId: null,
    isReversed: false,
    lines: [],
    ...otherFields,
    ...(hasAmounts && {
      adjustmentAmount,
      paidAmount,
      discountAmount,
      financeEntryId,
    }),
    note: fields.note ?? null,
    syncStatus: 'pending',
  };
  overlay.update('orders', orderId, {
    events: [...order.events, event],
    ...(hasAmounts && addEventAmounts(order, event)),
  });
}

export function markEventReversed(overlay, orderId, eventId) {
  const events = overlay
    .get('orders', orderId)
    .events.map(event =>
      event.id === eventId ? { ...event, isReversed: true } : event,
    );
  overlay.update('orders', orderId, { events });
}

/** Moves money paid beyond what the order now costs to the contact's credit. */
export function releaseOverpayment(overlay, write, orderId) {
  const order = overlay.get('orders', orderId);
  const amount = getMinMoney(
    negateMoney(getUnsettledAmount(order)),
    order.paid,
  );
  if (isPositive(amount)) {
    addOrderEvent(overlay, write, orderId, {
      type: 'release',
      paidAmount: negateMoney(amount),
    });
    addContactAmounts(overlay, order.contactId, { availableCredit: amount });
  }
}

/** Records an event that changes what an order costs by event.adjustmentAmount. */
export function adjustOrder(overlay, write, order, event) {
  addOrderEvent(overlay, write, order.id, {
    ...event,
    note: write.payload.note,
  });
  chargeOrderAmount(overlay, order, event.adjustmentAmount, write.payload.date);
  releaseOverpayment(overlay, write, order.id);
}
