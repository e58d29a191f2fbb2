import BaseDecimal from 'decimal.js';

// An amount (14 digits) times a quantity (12 digits) exceeds the default
// precision of 20 significant digits.
export const Decimal = BaseDecimal.clone({
  precision: 40,
  rounding: BaseDecimal.ROUND_HALF_UP,
});

export const ZERO_MONEY = '0.00';
export const ZERO_QTY = '0.000';

/** Converts `value` to a Decimal. null, undefined and '' are zero. */
export function toDecimal(value) {
  return new Decimal(value || 0);
}

// toFixed alone returns "-0.00" for a negative value that rounds to zero.
function roundToString(value, decimalPlaces) {
  return toDecimal(value).toDecimalPlaces(decimalPlaces).toFixed(decimalPlaces);
}

/** Rounds half up to a string with 2 decimal places. */
export function roundMoney(value) {
  return roundToString(value, 2);
}

/** Rounds half up to a string with 3 decimal places. */
export function roundQty(value) {
  return roundToString(value, 3);
}

export function sumDecimals(values) {
  return values
    .filter(Boolean)
    .reduce((sum, value) => sum.plus(value), new Decimal(0));
}

export function sumMoney(amounts) {
  return roundMoney(sumDecimals(amounts));
}

export function sumQty(quantities) {
  return roundQty(sumDecimals(quantities));
}

export function subtractMoney(minuend, subtrahend) {
  return roundMoney(toDecimal(minuend).minus(toDecimal(subtrahend)));
}

export function subtractQty(minuend, subtrahend) {
  return roundQty(toDecimal(minuend).minus(toDecimal(subtrahend)));
}

export function negateMoney(amount) {
  return subtractMoney(0, amount);
}

export function negateQty(qty) {
  return subtractQty(0, qty);
}

export function getMinMoney(...amounts) {
  return roundMoney(Decimal.min(...amounts.map(toDecimal)));
}

export function clampMoneyToZero(amount) {
  return isPositive(amount) ? roundMoney(amount) : ZERO_MONEY;
}

/**
 * Quantities have 3 decimal places and are below 10⁹, so their thousandths are
 * exact integers. Decimal is too slow to compare those of thousands of records.
 */
export function toThousandths(qty) {
  return Math.round(Number(qty ?? 0) * 1000);
}

// Conversion to a number preserves the sign exactly, and is fast enough to
// filter thousands of records.
export function isPositive(value) {
  return Number(value) > 0;
}

export function isNegative(value) {
  return Number(value) < 0;
}

/** Returns false for undefined, which marks a field hidden from the role. */
export function isZero(value) {
  return Number(value) === 0;
}
