import { getSheetArea } from './area';
import { Decimal, subtractQty } from './decimal';
import { buildRow } from './portionForm';
import { isCutLine } from './pricing';

/** The last line takes any excess, so that the form reports it. An area fits no cut-size line. */
function spreadQty(items, productId, qty) {
  const targets = items.filter(
    item => item.product.id === productId && !isCutLine(item.line),
  );
  let unassignedQty = qty;
  return items.map(item => {
    if (!targets.includes(item)) {
      return buildRow(item, 0);
    }
    const isLast = item === targets[targets.length - 1];
    const rowQty = isLast
      ? unassignedQty
      : Decimal.min(unassignedQty, item.remainingQty);
    unassignedQty = subtractQty(unassignedQty, rowQty);
    return buildRow(item, rowQty);
  });
}

/** Prefills what remains of `items`; after a scan, only of `productId`, and then `qty` if given. */
export function buildFulfillmentRows(items, { productId, qty }) {
  if (productId && qty) {
    return spreadQty(items, productId, qty);
  }
  return items.map(item => {
    const isIncluded = !productId || item.product.id === productId;
    return buildRow(item, isIncluded ? item.remainingQty : 0);
  });
}

/** Returns how much of a previewed `item` its stock covers, in the measure of its line. */
export function getShippableQty({ line, stockBefore }) {
  const stockQty = Decimal.max(stockBefore, 0);
  return isCutLine(line)
    ? stockQty.dividedToIntegerBy(getSheetArea(line))
    : stockQty;
}

function buildExcessLine(line, excessQty) {
  const {
    productId,
    unitPrice,
    priceUnit,
    widthMm,
    heightMm,
    edgingPricePerM,
  } = line;
  const quantityFields = isCutLine(line)
    ? { widthMm, heightMm, edgingPricePerM, pieceCount: Number(excessQty) }
    : { qty: excessQty };
  return { productId, unitPrice, priceUnit, ...quantityFields };
}

/** Returns the lines of a new order for the excessQty of `rows`, at the prices of `order`. */
export function listExcessLines(order, rows) {
  return rows
    .filter(row => row.excessQty)
    .map(({ lineId, excessQty }) =>
      buildExcessLine(
        order.lines.find(line => line.id === lineId),
        excessQty,
      ),
    );
}
