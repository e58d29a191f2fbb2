import { i18n } from '../i18n';
import { ZERO_MONEY } from './decimal';
import { memoizeByObject } from './memoize';
import { calculateLinePricing } from './pricing';
import {
  addCheck,
  buildAmountRule,
  buildIntegerRule,
  buildNoteRule,
  buildPriceRule,
  buildQtyRule,
  buildSizeRule,
  validateValues,
} from './validation';

const MIN_PIECE_AREA_MM2 = 1000;
const PIECE_COUNT_LIMIT = 1e6;

export const OPTIONAL_AMOUNT = {
  isRequired: false,
  emptyValue: ZERO_MONEY,
  sign: 'nonNegative',
};

const SHARED_RULES = {
  unitPrice: buildPriceRule(),
  extraAmount: buildAmountRule(OPTIONAL_AMOUNT),
  note: buildNoteRule(),
};

const PLAIN_LINE_RULES = { qty: buildQtyRule(), ...SHARED_RULES };

const CUT_LINE_RULES = {
  widthMm: buildSizeRule(),
  heightMm: addCheck(
    buildSizeRule(),
    (heightMm, { widthMm }) =>
      widthMm > 0 &&
      widthMm * heightMm < MIN_PIECE_AREA_MM2 &&
      i18n.t('orderForm.errors.pieceTooSmall'),
  ),
  pieceCount: buildIntegerRule({
    isRequired: false,
    emptyValue: 1,
    limit: PIECE_COUNT_LIMIT,
  }),
  edgingPricePerM: buildPriceRule(OPTIONAL_AMOUNT),
  ...SHARED_RULES,
};

function buildItem(line, product) {
  const rules = line.cutGroupId ? CUT_LINE_RULES : PLAIN_LINE_RULES;
  const { convertedValues, errors } = validateValues(rules, line);
  const validEntries = Object.keys(rules)
    .filter(fieldName => !errors[fieldName])
    .map(fieldName => [fieldName, convertedValues[fieldName]]);
  const payloadLine = {
    id: line.id,
    productId: line.productId,
    priceUnit: line.priceUnit,
    minBillableAreaM2: line.minBillableAreaM2,
    ...Object.fromEntries(validEntries),
  };
  const { qty, amount } = calculateLinePricing(payloadLine, product);
  const fieldErrors = Object.keys(errors).length > 0 ? errors : undefined;
  return {
    line,
    product,
    payloadLine,
    qty,
    pieceCount: errors.widthMm || errors.heightMm ? 0 : payloadLine.pieceCount,
    amount,
    errors: product.archived
      ? { productId: i18n.t('orderForm.errors.productUnavailable') }
      : fieldErrors,
  };
}

const getItemBuilder = memoizeByObject(product =>
  memoizeByObject(line => buildItem(line, product)),
);

/**
 * Validates and prices a form line; an invalid field counts as empty. Returns
 * {line, product, payloadLine, qty, pieceCount, amount, errors?}. Results are cached per line, so a
 * keystroke evaluates one line whatever the length of the order.
 */
export function getLineItem(line, product) {
  return getItemBuilder(product)(line);
}
