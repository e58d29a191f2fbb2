import { snapToRemainder } from '../../../utils/area';
import {
  negateMoney,
  negateQty,
  subtractMoney,
  sumMoney,
  sumQty,
} from '../../../utils/decimal';
import {
  convertPiecesToQty,
  getRemainingPieceCount,
  getRemainingQty,
  getReturnableQty,
  hasRemainingQty,
} from '../../../utils/orders';
import { calculatePartialAmount, isCutLine } from '../../../utils/pricing';
import { addVisibleAmounts } from '../overlay';
import { addOrderEvent, adjustOrder, markEventReversed } from './orderEvents';
import { saveOrderLines } from './orderStatus';
import { getStockOutQty, postMovements } from './stock';

// A part is {line, qty, pieceCount, amount, isDamaged}: the share of an order
// line that one event covers. A counter names the line fields that it adds to.
const FULFILLED_COUNTER = {
  qty: 'fulfilledQty',
  pieceCount: 'fulfilledPieceCount',
  amount: 'fulfilledAmount',
  getMaxQty: getRemainingQty,
};
const RETURNED_COUNTER = {
  qty: 'returnedQty',
  pieceCount: 'returnedPieceCount',
  amount: 'returnedAmount',
  getMaxQty: getReturnableQty,
};
const CANCELLED_COUNTER = {
  qty: 'cancelledQty',
  pieceCount: 'cancelledPieceCount',
  amount: 'cancelledAmount',
};

function attachOrderLines(order, requestedLines) {
  const linesById = new Map(order.lines.map(line => [line.id, line]));
  return requestedLines
    .filter(({ lineId }) => linesById.has(lineId))
    .map(({ lineId, ...fields }) => ({
      ...fields,
      line: linesById.get(lineId),
    }));
}

function buildPart(fields, qty, counter) {
  const { line } = fields;
  return {
    ...fields,
    qty,
    amount: calculatePartialAmount(line, line[counter.qty], qty),
  };
}

function buildRequestedParts(overlay, order, requestedLines, counter) {
  return attachOrderLines(order, requestedLines).map(fields => {
    const { line } = fields;
    const product = overlay.get('products', line.productId) ?? {};
    const qty = isCutLine(line)
      ? convertPiecesToQty(line, line[counter.pieceCount], fields.pieceCount)
      : snapToRemainder(fields.qty, counter.getMaxQty(line), product);
    return buildPart(fields, qty, counter);
  });
}

function addPartsToLines(overlay, order, parts, counter) {
  const changedLines = parts.map(({ line, qty, pieceCount, amount }) => ({
    ...line,
    [counter.qty]: sumQty([line[counter.qty], qty]),
    ...(isCutLine(line) && {
      [counter.pieceCount]: line[counter.pieceCount] + pieceCount,
    }),
    ...addVisibleAmounts(line, { [counter.amount]: amount }),
  }));
  saveOrderLines(overlay, order, changedLines);
}

function buildEventLines(parts) {
  return parts.map(({ line, qty, pieceCount = null, isDamaged = false }) => ({
    lineId: line.id,
    qty,
    pieceCount,
    isDamaged,
  }));
}

function getCreditAmount(parts) {
  return negateMoney(sumMoney(parts.map(part => part.amount)));
}

function buildMovement(overlay, order, { line, qty }, fields) {
  const movement = {
    productId: line.productId,
    qty,
    sourceType: order.kind,
    sourceId: order.id,
    sourceNumber: order.number,
    ...fields,
  };
  return fields.type === 'out'
    ? { ...movement, qty: getStockOutQty(overlay, movement) }
    : movement;
}

/** `fulfillment` is {id, lines, warehouseId?}. */
export function applyFulfillment(overlay, write, order, fulfillment) {
  const warehouseId = fulfillment.warehouseId ?? order.warehouseId;
  const type = order.kind === 'sale' ? 'out' : 'in';
  const parts = buildRequestedParts(
    overlay,
    order,
    fulfillment.lines,
    FULFILLED_COUNTER,
  );
  postMovements(
    overlay,
    write,
    parts.map(part =>
      buildMovement(overlay, order, part, { warehouseId, type }),
    ),
  );
  addPartsToLines(overlay, order, parts, FULFILLED_COUNTER);
  addOrderEvent(overlay, write, order.id, {
    id: fulfillment.id,
    type: 'fulfillment',
    warehouseId,
    lines: buildEventLines(parts),
  });
}

export function applyReversal(overlay, write, order, fulfillment) {
  const { warehouseId } = fulfillment;
  const type = order.kind === 'sale' ? 'in' : 'out';
  const parts = attachOrderLines(order, fulfillment.lines);
  const negatedParts = parts.map(part =>
    buildPart(
      { ...part, pieceCount: -part.pieceCount },
      negateQty(part.qty),
      FULFILLED_COUNTER,
    ),
  );
  postMovements(
    overlay,
    write,
    parts.map(part =>
      buildMovement(overlay, order, part, { warehouseId, type }),
    ),
  );
  addPartsToLines(overlay, order, negatedParts, FULFILLED_COUNTER);
  markEventReversed(overlay, order.id, fulfillment.id);
  addOrderEvent(overlay, write, order.id, {
    type: 'reversal',
    reversesId: fulfillment.id,
    warehouseId,
    lines: fulfillment.lines,
    note: write.payload.note,
  });
}

function buildReturnMovements(overlay, order, part, warehouseId) {
  const isSale = order.kind === 'sale';
  const movement = buildMovement(overlay, order, part, {
    warehouseId,
    type: isSale ? 'in' : 'out',
    sourceType: `${order.kind}_return`,
  });
  const writeOff = {
    ...movement,
    type: 'adjust',
    qty: negateQty(movement.qty),
    sourceType: 'breakage',
    reason: 'damaged_return',
  };
  return isSale && part.isDamaged ? [movement, writeOff] : [movement];
}

export function applyReturn(overlay, write, order) {
  const warehouseId = write.payload.warehouseId ?? order.warehouseId;
  const parts = buildRequestedParts(
    overlay,
    order,
    write.payload.lines,
    RETURNED_COUNTER,
  );
  postMovements(
    overlay,
    write,
    parts.flatMap(part =>
      buildReturnMovements(overlay, order, part, warehouseId),
    ),
  );
  addPartsToLines(overlay, order, parts, RETURNED_COUNTER);
  adjustOrder(overlay, write, order, {
    type: 'return',
    warehouseId,
    lines: buildEventLines(parts),
    adjustmentAmount: getCreditAmount(parts),
  });
}

export function applyClosing(overlay, write, order) {
  const parts = order.lines.filter(hasRemainingQty).map(line => ({
    line,
    qty: getRemainingQty(line),
    pieceCount: getRemainingPieceCount(line),
    amount: subtractMoney(
      line.amount,
      sumMoney([line.fulfilledAmount, line.cancelledAmount]),
    ),
  }));
  addPartsToLines(overlay, order, parts, CANCELLED_COUNTER);
  adjustOrder(overlay, write, order, {
    type: 'closing',
    lines: buildEventLines(parts),
    adjustmentAmount: getCreditAmount(parts),
  });
}
