import { getNumberFormatSettings } from 'react-native-localize';

import { Decimal } from './decimal';

const FULL_WIDTH_OFFSET = 0xfee0;

// Groups: sign, integer part (plain, or in groups of three), fraction.
const NUMBER_PATTERNS = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?$/,
};

// On a decimal-comma device, "1.200" is 1200 by the locale and 1.2 as the app displays numbers.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/** Replace the full-width characters of Chinese keyboards with their ASCII equivalents. */
export function convertToHalfWidth(text) {
  return text
    .replace(/[！-～]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/。/g, '.')
    .replace(/−/g, '-');
}

/**
 * Parse typed text without rounding.
 * Returns { value: Decimal, decimalPlaces } or { errorCode: 'invalidNumber' | 'ambiguousNumber' }.
 */
export function parseNumberInput(
  text,
  decimalSeparator = getNumberFormatSettings().decimalSeparator,
) {
  const input = convertToHalfWidth(text).trim();
  if (!/\d/.test(input) || !/^[+-]?[\d.,'’\s]+$/.test(input)) {
    return { errorCode: 'invalidNumber' };
  }

  const hasDecimalComma = decimalSeparator === ',';
  const match =
    (hasDecimalComma && input.match(NUMBER_PATTERNS[','])) ||
    input.match(NUMBER_PATTERNS['.']);
  if (!match || (hasDecimalComma && AMBIGUOUS_PATTERN.test(input))) {
    return { errorCode: 'ambiguousNumber' };
  }

  const [, sign, integerPart, fraction = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '');
  return {
    value: new Decimal(`${sign}${integerDigits}.${fraction}`),
    decimalPlaces: fraction.length,
  };
}

/** Read a field's text for a live total: a Decimal, which is 0 while the text is empty or invalid. */
export function readNumberInput(text) {
  return parseNumberInput(text ?? '').value ?? new Decimal(0);
}

/**
 * Convert a record's number (string, number, Decimal or null) to a field's text. Every initial
 * value of a number field goes through this, since field text has the device's decimal separator.
 */
export function formatNumberInput(value, minDecimalPlaces = 0) {
  if (value === null || value === undefined) {
    return '';
  }
  const decimal = new Decimal(value);
  const text = decimal.toFixed(
    Math.max(decimal.decimalPlaces(), minDecimalPlaces),
  );
  const hasDecimalComma = getNumberFormatSettings().decimalSeparator === ',';
  return hasDecimalComma ? text.replace('.', ',') : text;
}

export function formatMoneyInput(value) {
  return formatNumberInput(value, 2);
}
