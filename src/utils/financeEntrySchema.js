import { i18n } from '../i18n';
import { clampMoneyToZero, isPositive, toDecimal, ZERO_MONEY } from './decimal';
import { getEntryMode, previewSettlement } from './financeEntryForm';
import { exceedsDiscountLimit } from './settlements';
import {
  addCheck,
  buildAmountRule,
  buildChoiceRule,
  buildNoteRule,
  buildTextRule,
} from './validation';

function addMaximum(rule, maxAmount, errorKey, formatMoney) {
  return addCheck(
    rule,
    amount =>
      toDecimal(amount).gt(maxAmount) &&
      i18n.t(`financeEntryForm.errors.${errorKey}`, {
        amount: formatMoney(maxAmount),
      }),
  );
}

function buildSettlementRules(values, { account, discountLimit, formatMoney }) {
  const preview = previewSettlement(values, account);
  const amountRule = buildAmountRule({
    sign: isPositive(preview.discountAmount) ? 'nonNegative' : 'positive',
  });
  const discountRule = addMaximum(
    buildAmountRule({
      isRequired: false,
      emptyValue: ZERO_MONEY,
      sign: 'nonNegative',
    }),
    clampMoneyToZero(preview.unpaidAmount),
    'exceedsUnpaid',
    formatMoney,
  );
  return {
    amount: preview.isExcessKept
      ? amountRule
      : addMaximum(
          amountRule,
          preview.owedAmount,
          'exceedsOutstanding',
          formatMoney,
        ),
    discountAmount: addCheck(
      discountRule,
      () =>
        exceedsDiscountLimit(preview.settlements, discountLimit) &&
        i18n.t('financeEntryForm.errors.exceedsLimit', {
          amount: formatMoney(discountLimit),
        }),
    ),
  };
}

function buildRefundRules({ account, formatMoney }) {
  return {
    amount: addMaximum(
      buildAmountRule(),
      account.contact.availableCredit,
      'exceedsCredit',
      formatMoney,
    ),
  };
}

/** `context` is {account, discountLimit, formatMoney}. */
export function buildEntrySchema(values, context) {
  const mode = getEntryMode(values);
  const { contact } = context.account;
  return {
    contactId: buildChoiceRule({ isRequired: mode !== 'other' }),
    amount: buildAmountRule(),
    method: buildTextRule(),
    date: buildChoiceRule(),
    note: buildNoteRule(),
    ...(contact &&
      mode === 'settlement' &&
      buildSettlementRules(values, context)),
    ...(contact && mode === 'refund' && buildRefundRules(context)),
  };
}
