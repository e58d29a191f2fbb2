import { i18n } from '../i18n';
import { isPositive, roundMoney, toDecimal } from './decimal';
import { OPTIONAL_AMOUNT } from './orderFormItems';
import { getQtyFieldName } from './orderFormLines';
import { exceedsDiscountLimit } from './settlements';
import {
  addCheck,
  AMOUNT_LIMIT,
  buildAmountRule,
  buildChoiceRule,
  buildLineCountRule,
  buildNoteRule,
  buildTextRule,
} from './validation';

const ROUND_OFF_STEPS = [1, 10, 100];
const MAX_SUGGESTED_ROUND_OFF_RATIO = '0.05';

function findStockErrors({ line, product }, shortages, { formatQty }) {
  const shortage = shortages.get(line.productId);
  return shortage?.lineId === line.id
    ? {
        [getQtyFieldName(line)]: i18n.t('orderForm.errors.insufficientStock', {
          qty: formatQty(shortage.onHandQty, product.unit),
        }),
      }
    : undefined;
}

function findLineErrors(values, { summary, shortages, format }) {
  const lineErrors = summary.items.map(item => {
    if (summary.blankItems.has(item)) {
      return undefined;
    }
    const needsStock = values.isCounterSale && !item.errors;
    return needsStock ? findStockErrors(item, shortages, format) : item.errors;
  });
  if (lineErrors.some(Boolean)) {
    return lineErrors;
  }
  return (
    toDecimal(summary.total).gte(AMOUNT_LIMIT) &&
    i18n.t('orderForm.errors.totalTooLarge', {
      limit: format.formatMoney(AMOUNT_LIMIT),
    })
  );
}

function findDiscountError(discountAmount, { summary, discountLimit, format }) {
  if (
    isPositive(discountAmount) &&
    toDecimal(discountAmount).gte(summary.total)
  ) {
    return i18n.t('orderForm.errors.roundOffAboveTotal');
  }
  return (
    exceedsDiscountLimit([{ discountAmount }], discountLimit) &&
    i18n.t('orderForm.errors.roundOffAboveLimit', {
      limit: format.formatMoney(discountLimit),
    })
  );
}

/** `context` is {summary, shortages, discountLimit, format}; discountLimit is null for the owner. */
export function buildOrderSchema(values, context) {
  return {
    contactId: buildChoiceRule(),
    date: buildChoiceRule(),
    warehouseId: buildChoiceRule(),
    lines: addCheck(buildLineCountRule(), () =>
      findLineErrors(values, context),
    ),
    note: buildNoteRule(),
    ...(values.isCounterSale && {
      method: buildTextRule(),
      discountAmount: addCheck(
        buildAmountRule(OPTIONAL_AMOUNT),
        discountAmount => findDiscountError(discountAmount, context),
      ),
    }),
  };
}

/** Returns the write's {type, payload}. `lines` are payload lines; a counter sale has no status. */
export function buildOrderWrite(
  values,
  { id, kind, status, lines, isEdit, isCounterSale },
) {
  const { contactId, warehouseId, date, note, method, discountAmount } = values;
  const fields = { id, contactId, warehouseId, date, note, lines };
  if (isCounterSale) {
    const receipt = { method, discountAmount };
    const type = isEdit ? 'convertDraftToCounterSale' : 'createCounterSale';
    return { type, payload: { ...fields, receipt } };
  }
  return isEdit
    ? { type: 'updateOrder', payload: { ...fields, status } }
    : { type: 'createOrder', payload: { ...fields, kind, status } };
}

/** Returns the quantity field of the product that a 409 insufficient_stock names. */
export function getRefusedLineFieldName({ code, details }, { lines }) {
  const index = lines.findIndex(line => line.productId === details?.productId);
  return code === 'insufficient_stock' && index >= 0
    ? `lines.${index}.${getQtyFieldName(lines[index])}`
    : undefined;
}

/** A new order has today's date, its own line ids and the company's current minimum area. */
export function copyOrderFields({ kind, contactId, warehouseId, note, lines }) {
  return {
    kind,
    contactId,
    warehouseId,
    note,
    lines: lines?.map(({ id, minBillableAreaM2, ...line }) => line),
  };
}

/** Returns the small round-offs that bring `total` down to a multiple of 1, 10 or 100. */
export function listRoundOffAmounts(total, discountLimit) {
  const maxAmount = toDecimal(total).times(MAX_SUGGESTED_ROUND_OFF_RATIO);
  const amounts = ROUND_OFF_STEPS.map(step =>
    roundMoney(toDecimal(total).modulo(step)),
  );
  return [...new Set(amounts)].filter(
    discountAmount =>
      isPositive(discountAmount) &&
      maxAmount.gte(discountAmount) &&
      !exceedsDiscountLimit([{ discountAmount }], discountLimit),
  );
}
