import { setIn } from 'formik';
import Joi from 'joi';

import { i18n } from '../i18n';
import { formatNumber } from './formatNumbers';
import { memoizeByObject } from './memoize';
import { convertToHalfWidth, parseNumberInput } from './numberInput';

const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;
export const MAX_LINE_COUNT = 500;
const QTY_LIMIT = 1e9;
const PRICE_LIMIT = 1e9;
export const AMOUNT_LIMIT = 1e12;
const SIZE_LIMIT_MM = 1e5;

// abortEarly skips the remaining steps of one field's rule after its first error.
const fieldSchema = Joi.any()
  .empty(Joi.string().pattern(/^\s+$/).allow(null, ''))
  .prefs({ abortEarly: true });
const emailSchema = Joi.string().email({ tlds: { allow: false } });

function createError(helpers, text) {
  return helpers.error('any.invalid', { text });
}

function describeError(errorCode, limit) {
  return i18n.t(`forms.errors.${errorCode}`, { limit: formatNumber(limit) });
}

/** The base of every rule. Blank input is an error if isRequired, and emptyValue otherwise. */
function buildBaseRule({ isRequired = true, emptyValue = null }) {
  return isRequired ? fieldSchema.required() : fieldSchema.default(emptyValue);
}

/** A selected id, key or date. */
export function buildChoiceRule(options = {}) {
  return buildBaseRule(options);
}

/** Trimmed text. */
export function buildTextRule({
  maxLength = MAX_NAME_LENGTH,
  ...options
} = {}) {
  return buildBaseRule(options).custom((text, helpers) =>
    [...text.trim()].length > maxLength
      ? createError(helpers, describeError('tooLong', maxLength))
      : text.trim(),
  );
}

/** Long text, optional by default. */
export function buildNoteRule(options) {
  return buildTextRule({
    isRequired: false,
    maxLength: MAX_NOTE_LENGTH,
    ...options,
  });
}

export function buildEmailRule() {
  return buildTextRule().custom((text, helpers) => {
    const email = convertToHalfWidth(text).toLowerCase();
    return emailSchema.validate(email).error
      ? createError(helpers, describeError('invalidEmail'))
      : email;
  });
}

function findNumberError(parsed, { decimalPlaces, limit, sign }) {
  if (parsed.errorCode) {
    return describeError(parsed.errorCode);
  }
  if (parsed.decimalPlaces > decimalPlaces) {
    const errorCode = decimalPlaces === 0 ? 'notInteger' : 'tooManyDecimals';
    return describeError(errorCode, decimalPlaces);
  }
  if (sign === 'positive' && parsed.value.lte(0)) {
    return describeError('notPositive');
  }
  if (sign === 'nonNegative' && parsed.value.lt(0)) {
    return describeError('negative');
  }
  if (sign === 'nonZero' && parsed.value.isZero()) {
    return describeError('zero');
  }
  if (parsed.value.abs().gte(limit)) {
    return describeError('tooLarge', limit);
  }
  return null;
}

/**
 * Convert typed text to the API's decimal string. limit is exclusive;
 * sign is 'positive', 'nonNegative', 'nonZero' or 'any'.
 */
export function buildDecimalRule({
  decimalPlaces,
  limit,
  sign = 'positive',
  ...options
}) {
  return buildBaseRule(options).custom((text, helpers) => {
    const parsed = parseNumberInput(text);
    const message = findNumberError(parsed, { decimalPlaces, limit, sign });
    return message
      ? createError(helpers, message)
      : parsed.value.toFixed(decimalPlaces);
  });
}

export function buildQtyRule(options) {
  return buildDecimalRule({ decimalPlaces: 3, limit: QTY_LIMIT, ...options });
}

export function buildAmountRule(options) {
  return buildDecimalRule({
    decimalPlaces: 2,
    limit: AMOUNT_LIMIT,
    ...options,
  });
}

/** A unit price or cost, which may be 0. */
export function buildPriceRule(options) {
  return buildAmountRule({
    limit: PRICE_LIMIT,
    sign: 'nonNegative',
    ...options,
  });
}

/** A count, converted to a JavaScript number. */
export function buildIntegerRule(options) {
  return buildQtyRule({ decimalPlaces: 0, ...options }).custom(Number);
}

/** A width or height in whole millimetres. */
export function buildSizeRule(options) {
  return buildIntegerRule({ limit: SIZE_LIMIT_MM, ...options });
}

/** A non-empty array, whose items are not validated. */
export function buildLineCountRule() {
  return addCheck(fieldSchema, lines => {
    if (lines.length > MAX_LINE_COUNT) {
      return describeError('tooManyLines', MAX_LINE_COUNT);
    }
    return lines.length === 0 && describeError('noLines');
  });
}

/**
 * A non-empty array. lineRules is { fieldName: rule }. The returned rule validates each line object
 * once, so a form that keeps the rule validates one line per keystroke.
 */
export function buildLinesRule(lineRules) {
  const validateLine = memoizeByObject(line => validateValues(lineRules, line));
  return buildLineCountRule().custom((lines, helpers) => {
    const results = lines.map(validateLine);
    const lineErrors = results.map(({ errors }) =>
      Object.keys(errors).length > 0 ? errors : undefined,
    );
    return lineErrors.some(Boolean)
      ? createError(helpers, lineErrors)
      : results.map(result => result.convertedValues);
  });
}

/**
 * Extend rule with findMessage(value, siblingValues), which returns an error message or a falsy
 * value. It runs only on a non-empty value that passed rule, and receives the converted value.
 * For an array, it may return the nested errors of the items in place of a message.
 */
export function addCheck(rule, findMessage) {
  return rule.custom((value, helpers) => {
    const message = findMessage(value, helpers.state.ancestors[0]);
    return message ? createError(helpers, message) : value;
  });
}

/** Fails with `message`. Unlike a check, it applies to blank input too. */
export function buildRefusalRule(message) {
  return addCheck(Joi.any(), () => message);
}

const compileSchema = memoizeByObject(schema =>
  Joi.compile(schema).prefs({ abortEarly: false, allowUnknown: true }),
);

/**
 * Validate values against schema, which is { fieldName: rule }.
 * Returns the converted values and Formik's nested errors.
 */
export function validateValues(schema, values) {
  const { value, error } = compileSchema(schema).validate(values);
  const errors = (error?.details ?? []).reduce(
    (result, { path, context }) =>
      setIn(result, path.join('.'), context.text ?? describeError('required')),
    {},
  );
  return { convertedValues: value, errors };
}
