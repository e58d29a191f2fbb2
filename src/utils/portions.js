// A portion is {qty, pieceCount, amount}: a share of an order line. The portions
// of a line sum exactly to it. A stage is 'fulfilled', 'returned' or 'cancelled'.

import { isWholeSheets, snapToRemainder } from './area';
import {
  clampMoneyToZero,
  Decimal,
  negateMoney,
  negateQty,
  roundMoney,
  roundQty,
  subtractMoney,
  subtractQty,
  sumDecimals,
  sumMoney,
  sumQty,
  toDecimal,
} from './decimal';
import { isCutLine } from './pricing';

const MIN_PIECE_QTY = new Decimal('0.001');

export function getPortion(line, stage) {
  return {
    qty: line[`${stage}Qty`],
    pieceCount: line[`${stage}PieceCount`],
    amount: line[`${stage}Amount`],
  };
}

export function negatePortion({ qty, pieceCount, amount }) {
  return {
    qty: negateQty(qty),
    pieceCount: -pieceCount,
    amount: negateMoney(amount),
  };
}

function sumPortions(first, second) {
  return {
    qty: sumQty([first.qty, second.qty]),
    pieceCount: first.pieceCount + second.pieceCount,
    amount: sumMoney([first.amount, second.amount]),
  };
}

/** Returns `line` with `portion` added to a stage. A hidden amount stays absent. */
export function addPortion(line, stage, portion) {
  const total = sumPortions(getPortion(line, stage), portion);
  return {
    ...line,
    [`${stage}Qty`]: total.qty,
    [`${stage}PieceCount`]: total.pieceCount,
    ...(line.amount !== undefined && { [`${stage}Amount`]: total.amount }),
  };
}

/** Returns the portion that the 'fulfilled' or 'returned' stage can grow to. */
export function getMaxPortion(line, stage) {
  if (stage === 'returned') {
    return getPortion(line, 'fulfilled');
  }
  const whole = {
    qty: line.qty,
    pieceCount: line.pieceCount ?? 0,
    amount: line.amount,
  };
  return sumPortions(whole, negatePortion(getPortion(line, 'cancelled')));
}

export function getRemainingPortion(line, stage = 'fulfilled') {
  return sumPortions(
    getMaxPortion(line, stage),
    negatePortion(getPortion(line, stage)),
  );
}

// Reversals shift the running totals. Each piece, taken or left, keeps an area above zero.
function clampCutQty(qty, pieceCount, remaining) {
  const minQty = MIN_PIECE_QTY.times(pieceCount);
  const maxQty = subtractQty(
    remaining.qty,
    MIN_PIECE_QTY.times(remaining.pieceCount - pieceCount),
  );
  return roundQty(Decimal.min(Decimal.max(qty, minQty), maxQty));
}

/**
 * Returns the portion that `request` ({qty} or, for a cut line, {pieceCount})
 * adds to the 'fulfilled' or 'returned' stage, or null if it exceeds what remains.
 * It is also null if `request` lacks the line's measure, as after an edit of the draft.
 */
export function calculateNextPortion(line, stage, request, product) {
  const whole = getMaxPortion(line, stage);
  const remaining = getRemainingPortion(line, stage);
  const taken = getPortion(line, stage);
  const measure = isCutLine(line) ? 'pieceCount' : 'qty';
  const requestedValue = isCutLine(line)
    ? request.pieceCount
    : snapToRemainder(request.qty, remaining.qty, product);
  const runningTotal = sumDecimals([taken[measure], requestedValue]);
  if (request[measure] === undefined || runningTotal.gt(whole[measure])) {
    return null;
  }
  const prorateValue = value =>
    runningTotal.isZero()
      ? 0
      : runningTotal.times(toDecimal(value)).dividedBy(whole[measure]);
  const qty = subtractQty(roundQty(prorateValue(whole.qty)), taken.qty);
  return {
    qty: isCutLine(line) ? clampCutQty(qty, requestedValue, remaining) : qty,
    pieceCount: isCutLine(line) ? Number(request.pieceCount) : 0,
    amount: clampMoneyToZero(
      subtractMoney(roundMoney(prorateValue(whole.amount)), taken.amount),
    ),
  };
}

/** Returns whether `qty` is whole sheets, or the rest of a line of whole sheets. */
export function isWholeSheetRequest(line, { qty }, product, stage) {
  if (isCutLine(line)) {
    return false;
  }
  return (
    isWholeSheets(qty, product) ||
    (isWholeSheets(line.qty, product) &&
      roundQty(qty) === getRemainingPortion(line, stage).qty)
  );
}
