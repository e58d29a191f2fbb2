import { isPositive, roundMoney, toDecimal } from './decimal';

export const EMPTY_VALUE = '—';

const MINUS_SIGN = '−';
const CURRENCY_SYMBOLS = {
  AUD: 'A$',
  CAD: 'CA$',
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  INR: '₹',
  JPY: 'JP¥',
  KRW: '₩',
  MYR: 'RM',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

export function getCurrencySymbol(currency) {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
}

// Intl.NumberFormat on Hermes converts its argument to a float, so digits are
// grouped in the string. English and Chinese use the same separators.
function formatDigits(decimalText, { symbol = '', isSigned = false } = {}) {
  const [integerDigits, fractionDigits] = decimalText
    .replace('-', '')
    .split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = fractionDigits ? `.${fractionDigits}` : '';
  const positiveSign = isSigned && isPositive(decimalText) ? '+' : '';
  const sign = decimalText.startsWith('-') ? MINUS_SIGN : positiveSign;
  return `${sign}${symbol}${groupedDigits}${fraction}`;
}

// An absent figure is hidden or not yet computed, and must not read as zero.
export function isAbsent(value) {
  return value === null || value === undefined || value === '';
}

/** Omits trailing zeros unless `decimalPlaces` is given. */
export function formatNumber(value, { decimalPlaces, isSigned } = {}) {
  if (isAbsent(value)) {
    return EMPTY_VALUE;
  }
  const decimalText = toDecimal(value)
    .toDecimalPlaces(decimalPlaces)
    .toFixed(decimalPlaces);
  return formatDigits(decimalText, { isSigned });
}

export function formatCurrency(amount, currency, { isSigned } = {}) {
  return isAbsent(amount)
    ? EMPTY_VALUE
    : formatDigits(roundMoney(amount), {
        symbol: getCurrencySymbol(currency),
        isSigned,
      });
}

/** A fractional area keeps 3 decimal places: "70", "2.5", "223.260". */
export function formatQty(qty, unit, { isSigned } = {}) {
  const isFractionalArea = unit === 'm2' && !toDecimal(qty).isInteger();
  return formatNumber(qty, {
    decimalPlaces: isFractionalArea ? 3 : undefined,
    isSigned,
  });
}
