import {
  negateMoney,
  roundMoney,
  sumMoney,
  toDecimal,
} from '../../../utils/decimal';
import { hasRemainingQty } from '../../../utils/orders';
import {
  addPortion,
  calculateNextPortion,
  getRemainingPortion,
  isWholeSheetRequest,
  negatePortion,
} from '../../../utils/portions';
import { addOrderEvent, adjustOrder, markEventReversed } from './orderEvents';
import { postMovement, postStockOut } from './stock';

// An item is {line, portion, isDamaged?, isWholeSheets?}: one line of an event.

/** Returns null if the server would refuse any of `requests`. */
function buildItems(overlay, order, requests, stage) {
  const linesById = new Map(order.lines.map(line => [line.id, line]));
  if (!requests.every(request => linesById.has(request.lineId))) {
    return null;
  }
  const items = requests.map(request => {
    const line = linesById.get(request.lineId);
    const product = overlay.get('products', line.productId) ?? {};
    return {
      line,
      portion: calculateNextPortion(line, stage, request, product),
      isDamaged: request.isDamaged,
      isWholeSheets: isWholeSheetRequest(line, request, product, stage),
    };
  });
  return items.every(item => item.portion) ? items : null;
}

function saveProgress(overlay, order, items, stage) {
  const portionsByLine = new Map(items.map(item => [item.line, item.portion]));
  const lines = order.lines.map(line =>
    portionsByLine.has(line)
      ? addPortion(line, stage, portionsByLine.get(line))
      : line,
  );
  const status = lines.some(hasRemainingQty) ? 'confirmed' : 'completed';
  overlay.update('orders', order.id, { lines, status });
}

function buildEventLines(items) {
  return items.map(({ line, portion, isDamaged = false }) => ({
    lineId: line.id,
    qty: portion.qty,
    pieceCount: portion.pieceCount || null,
    isDamaged,
  }));
}

function getCreditAmount(items) {
  return negateMoney(sumMoney(items.map(item => item.portion.amount)));
}

function postItem(overlay, write, order, item, fields) {
  const movement = {
    productId: item.line.productId,
    qty: item.portion.qty,
    sourceType: order.kind,
    sourceId: order.id,
    sourceNumber: order.number,
    ...fields,
  };
  if (fields.type === 'in') {
    postMovement(overlay, write, movement);
  } else {
    postStockOut(overlay, write, movement, Boolean(item.isWholeSheets));
  }
}

/** `fulfillment` is {id, lines, warehouseId?, note?}. */
export function applyFulfillment(overlay, write, order, fulfillment) {
  const items = buildItems(overlay, order, fulfillment.lines, 'fulfilled');
  if (!items) {
    return;
  }
  const { id, note, warehouseId = order.warehouseId } = fulfillment;
  const type = order.kind === 'sale' ? 'out' : 'in';
  items.forEach(item =>
    postItem(overlay, write, order, item, { warehouseId, type }),
  );
  saveProgress(overlay, order, items, 'fulfilled');
  addOrderEvent(overlay, write, order.id, {
    id,
    type: 'fulfillment',
    warehouseId,
    note,
    lines: buildEventLines(items),
  });
}

// An event line has no amount, so the fulfilled amount is prorated.
function buildReversedItem(order, { lineId, qty, pieceCount }) {
  const line = order.lines.find(({ id }) => id === lineId);
  const [part, whole] = pieceCount
    ? [pieceCount, line.fulfilledPieceCount]
    : [qty, line.fulfilledQty];
  const amount = roundMoney(
    toDecimal(line.fulfilledAmount).times(part).dividedBy(whole),
  );
  return { line, portion: { qty, pieceCount: pieceCount ?? 0, amount } };
}

export function applyReversal(overlay, write, order, fulfillment) {
  const { warehouseId } = fulfillment;
  const type = order.kind === 'sale' ? 'in' : 'out';
  const items = fulfillment.lines.map(line => buildReversedItem(order, line));
  items.forEach(item =>
    postItem(overlay, write, order, item, { warehouseId, type }),
  );
  const negatedItems = items.map(item => ({
    ...item,
    portion: negatePortion(item.portion),
  }));
  saveProgress(overlay, order, negatedItems, 'fulfilled');
  markEventReversed(overlay, order.id, fulfillment.id);
  addOrderEvent(overlay, write, order.id, {
    type: 'reversal',
    reversesId: fulfillment.id,
    warehouseId,
    lines: fulfillment.lines,
    note: write.payload.note,
  });
}

function postReturnedItem(overlay, write, order, item, warehouseId) {
  const isSale = order.kind === 'sale';
  postItem(overlay, write, order, item, {
    warehouseId,
    type: isSale ? 'in' : 'out',
    sourceType: `${order.kind}_return`,
  });
  if (isSale && item.isDamaged) {
    const damagedItem = { ...item, isWholeSheets: false };
    postItem(overlay, write, order, damagedItem, {
      warehouseId,
      type: 'adjust',
      sourceType: 'breakage',
      reason: 'damaged_return',
    });
  }
}

export function applyReturn(overlay, write, order) {
  const { lines, warehouseId = order.warehouseId } = write.payload;
  const items = buildItems(overlay, order, lines, 'returned');
  if (!items) {
    return;
  }
  items.forEach(item =>
    postReturnedItem(overlay, write, order, item, warehouseId),
  );
  saveProgress(overlay, order, items, 'returned');
  adjustOrder(overlay, write, order, {
    type: 'return',
    warehouseId,
    lines: buildEventLines(items),
    adjustmentAmount: getCreditAmount(items),
  });
}

export function applyClosing(overlay, write, order) {
  const items = order.lines
    .filter(hasRemainingQty)
    .map(line => ({ line, portion: getRemainingPortion(line) }));
  saveProgress(overlay, order, items, 'cancelled');
  adjustOrder(overlay, write, order, {
    type: 'closing',
    lines: buildEventLines(items),
    adjustmentAmount: getCreditAmount(items),
  });
}
