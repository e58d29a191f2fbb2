import { isPositive, roundQty, toDecimal } from './decimal';

export const MM2_PER_M2 = 1000000;
const REMAINDER_TOLERANCE_SHEETS = '0.02';

/** `size` is any object with widthMm and heightMm: a product or a cut line. */
export function hasSize(size) {
  return isPositive(size.widthMm) && isPositive(size.heightMm);
}

/** Returns the unrounded area in m² as a Decimal; zero without a size. */
export function getSheetArea(size) {
  return toDecimal(size.widthMm)
    .times(toDecimal(size.heightMm))
    .dividedBy(MM2_PER_M2);
}

export function canEnterInSheets(product) {
  return product.unit === 'm2' && hasSize(product);
}

export function convertSheetsToArea(sheetCount, size) {
  return roundQty(toDecimal(sheetCount).times(getSheetArea(size)));
}

/** Returns the integer sheet count that rounds to `areaM2`, or null. */
export function getWholeSheetCount(areaM2, size) {
  if (!hasSize(size)) {
    return null;
  }
  const area = toDecimal(areaM2);
  const sheetCount = area.dividedBy(getSheetArea(size)).round();
  return area.equals(convertSheetsToArea(sheetCount, size))
    ? sheetCount.toNumber()
    : null;
}

/** The inverse of convertSheetsToArea. Requires hasSize(size). */
export function convertAreaToSheets(areaM2, size) {
  return roundQty(
    getWholeSheetCount(areaM2, size) ??
      toDecimal(areaM2).dividedBy(getSheetArea(size)),
  );
}

export function isWholeSheets(qty, product) {
  return canEnterInSheets(product) && getWholeSheetCount(qty, product) > 0;
}

/**
 * Returns `remainingQty` when `qty` is a whole number of sheets within 2% of
 * one sheet of it, and `qty` otherwise. Sheet areas are rounded per movement,
 * so the last sheets of an m² product rarely equal the remainder exactly.
 */
export function snapToRemainder(
  qty,
  remainingQty,
  product,
  canSnap = isWholeSheets(qty, product),
) {
  if (!canSnap || !isPositive(remainingQty)) {
    return roundQty(qty);
  }
  const tolerance = getSheetArea(product).times(REMAINDER_TOLERANCE_SHEETS);
  const difference = toDecimal(qty).minus(remainingQty).abs();
  return roundQty(difference.lte(tolerance) ? remainingQty : qty);
}

export function exceedsRemainder(qty, remainingQty, product, canSnap) {
  return toDecimal(snapToRemainder(qty, remainingQty, product, canSnap)).gt(
    remainingQty,
  );
}
