import {
  negateMoney,
  roundMoney,
  sumMoney,
  isZero,
  ZERO_MONEY,
  ZERO_QTY,
} from '../../../utils/decimal';
import { hasRemainingQty } from '../../../utils/orders';
import { calculateLinePricing } from '../../../utils/pricing';
import { chargeOrderAmount } from './balances';
import { addOrderEvent, releaseOverpayment } from './orderEvents';

const LINE_DEFAULTS = {
  widthMm: null,
  heightMm: null,
  pieceCount: null,
  note: null,
  fulfilledQty: ZERO_QTY,
  returnedQty: ZERO_QTY,
  cancelledQty: ZERO_QTY,
  fulfilledPieceCount: 0,
  returnedPieceCount: 0,
  cancelledPieceCount: 0,
  fulfilledAmount: ZERO_MONEY,
  returnedAmount: ZERO_MONEY,
  cancelledAmount: ZERO_MONEY,
};

function buildLine(overlay, orderId, line) {
  // Another device can delete a product that only queued writes refer to.
  const product = overlay.get('products', line.productId) ?? {};
  const { qty, billedQty, priceUnit, edgingAmount, extraAmount, amount } =
    calculateLinePricing(line, product);
  return {
    ...LINE_DEFAULTS,
    ...line,
    orderId,
    qty,
    billedQty,
    priceUnit,
    unitPrice: roundMoney(line.unitPrice),
    edgingPricePerM: roundMoney(line.edgingPricePerM),
    edgingAmount,
    extraAmount,
    amount,
  };
}

/** Returns the fields of a draft that `payload` sets. */
export function buildDraftFields(overlay, payload) {
  const { status, ...fields } = payload;
  if (!payload.lines) {
    return fields;
  }
  const lines = payload.lines.map(line => buildLine(overlay, payload.id, line));
  const total = sumMoney(lines.map(line => line.amount));
  return { ...fields, lines, total, outstandingAmount: total };
}

export function insertDraft(overlay, payload) {
  overlay.insert('orders', [
    {
      number: null,
      status: 'draft',
      note: null,
      memberId: overlay.records.member.id,
      adjustmentAmount: ZERO_MONEY,
      paid: ZERO_MONEY,
      discountAmount: ZERO_MONEY,
      events: [],
      ...buildDraftFields(overlay, payload),
    },
  ]);
}

export function applyConfirmation(overlay, write, order) {
  overlay.update('orders', order.id, { status: 'confirmed' });
  addOrderEvent(overlay, write, order.id, {
    type: 'confirmation',
    date: order.date,
  });
  chargeOrderAmount(overlay, order, order.total, order.date);
}

export function applyCancellation(overlay, write, order) {
  overlay.update('orders', order.id, { status: 'cancelled' });
  addOrderEvent(overlay, write, order.id, {
    type: 'cancellation',
    note: write.payload.note,
  });
  if (order.status === 'draft') {
    return;
  }
  chargeOrderAmount(overlay, order, negateMoney(order.total), order.date);
  for (const event of order.events) {
    if (!isZero(event.adjustmentAmount)) {
      chargeOrderAmount(
        overlay,
        order,
        negateMoney(event.adjustmentAmount),
        event.date,
      );
    }
  }
  releaseOverpayment(overlay, write, order.id);
}

/** Replaces `changedLines` in a posted order, which completes or reopens it. */
export function saveOrderLines(overlay, order, changedLines) {
  const changedLinesById = new Map(changedLines.map(line => [line.id, line]));
  const lines = order.lines.map(line => changedLinesById.get(line.id) ?? line);
  overlay.update('orders', order.id, {
    lines,
    status: lines.some(hasRemainingQty) ? 'confirmed' : 'completed',
  });
}
