import {
  roundMoney,
  sumMoney,
  ZERO_MONEY,
  ZERO_QTY,
} from '../../../utils/decimal';
import {
  calculateLinePricing,
  getDefaultPrice,
  isCutLine,
} from '../../../utils/pricing';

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

// Another device can delete a product that only queued writes refer to.
function buildLine(order, line, product = {}) {
  const { qty, billedQty, priceUnit, edgingAmount, extraAmount, amount } =
    calculateLinePricing(
      { ...getDefaultPrice(product, order.kind), ...line },
      product,
    );
  return {
    ...LINE_DEFAULTS,
    ...line,
    orderId: order.id,
    qty,
    billedQty,
    priceUnit,
    unitPrice: roundMoney(line.unitPrice),
    minBillableAreaM2: isCutLine(line) ? line.minBillableAreaM2 : ZERO_QTY,
    edgingPricePerM: roundMoney(line.edgingPricePerM),
    edgingAmount,
    extraAmount,
    amount,
  };
}

/** Prices the payload lines of `order`, which is {id, kind, lines}. */
export function priceDraft(order, findRecord) {
  const lines = order.lines.map(line =>
    buildLine(order, line, findRecord('products', line.productId)),
  );
  const total = sumMoney(lines.map(line => line.amount));
  return { lines, total, outstandingAmount: total };
}

export function updateDraft(overlay, order, payload) {
  const draft = { ...order, ...payload, status: 'draft' };
  overlay.update('orders', order.id, {
    ...draft,
    ...(payload.lines && priceDraft(draft, overlay.get)),
  });
}

export function insertDraft(overlay, payload) {
  overlay.insert('orders', {
    note: null,
    ...payload,
    ...priceDraft(payload, overlay.get),
    number: null,
    status: 'draft',
    memberId: overlay.memberId,
    adjustmentAmount: ZERO_MONEY,
    paid: ZERO_MONEY,
    discountAmount: ZERO_MONEY,
    events: [],
  });
}
