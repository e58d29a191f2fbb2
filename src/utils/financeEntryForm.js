// `account` is {contact, unpaidOrders}; its contact is undefined until one is chosen.

import {
  clampMoneyToZero,
  isNegative,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
  toDecimal,
} from './decimal';
import { formatMoneyInput, readNumberInput } from './numberInput';
import { listDebts, spreadEntry, sumDebts } from './settlements';

// A larger remainder is a part payment, which one tap should not waive.
const MAX_SUGGESTED_DISCOUNT_RATIO = 0.1;

export const NO_ROUND_OFF = { hasRoundOff: false, discountAmount: '' };

/** Returns 'settlement', 'prepayment', 'refund', or 'other' for income and expenses. */
export function getEntryMode({ type, isPrepayment }) {
  if (type === 'receipt' || type === 'payment') {
    return isPrepayment ? 'prepayment' : 'settlement';
  }
  return type === 'refund' ? 'refund' : 'other';
}

function listAccountDebts({ contact, unpaidOrders }, orderIds = []) {
  return contact ? listDebts(contact, unpaidOrders, orderIds) : [];
}

/** Money from or to a contact without a debt can only be a prepayment. */
export function isDebtFree(account) {
  return Boolean(account.contact) && listAccountDebts(account).length === 0;
}

function readMoneyInput(text) {
  return clampMoneyToZero(readNumberInput(text));
}

/**
 * Returns what the typed amounts would settle. unpaidAmount is owedAmount less the cash, and is
 * negative on an overpayment. isExcessKept tells that the user keeps that as a prepayment.
 */
export function previewSettlement(values, account) {
  const debts = listAccountDebts(account, values.orderIds);
  const amount = readMoneyInput(values.amount);
  const discountAmount = readMoneyInput(values.discountAmount);
  const owedAmount = sumDebts(debts);
  const unpaidAmount = subtractMoney(owedAmount, amount);
  return {
    amount,
    discountAmount,
    owedAmount,
    unpaidAmount,
    isExcessKept: values.keepsExcess && isNegative(unpaidAmount),
    settlements: spreadEntry({ amount, discountAmount }, debts),
  };
}

/** Takes the result of previewSettlement. Returns the round-off to offer, or null. */
export function getSuggestedDiscount({ owedAmount, unpaidAmount }) {
  const maxAmount = toDecimal(owedAmount).times(MAX_SUGGESTED_DISCOUNT_RATIO);
  return isPositive(unpaidAmount) && maxAmount.gte(unpaidAmount)
    ? unpaidAmount
    : null;
}

function classifyAmount(amount, kind, negativeKind) {
  return isNegative(amount)
    ? { kind: negativeKind, amount: negateMoney(amount) }
    : { kind, amount };
}

/** Returns what the entry leaves: {kind: 'debt' | 'credit' | 'opening' | 'excess', amount}. */
export function getEntryOutcome(values, contact, preview) {
  const { amount, discountAmount, unpaidAmount, isExcessKept } = preview;
  const mode = getEntryMode(values);
  if (mode === 'settlement' && !isExcessKept) {
    const debt = subtractMoney(unpaidAmount, discountAmount);
    return classifyAmount(debt, 'debt', 'excess');
  }
  if (mode === 'refund') {
    const credit = subtractMoney(contact.availableCredit, amount);
    return classifyAmount(credit, 'credit', 'excess');
  }
  const prepaidAmount =
    mode === 'prepayment' ? amount : negateMoney(unpaidAmount);
  const netCredit = subtractMoney(
    sumMoney([contact.availableCredit, prepaidAmount]),
    contact.openingOutstandingAmount,
  );
  return classifyAmount(netCredit, 'credit', 'opening');
}

function getSuggestedAmount(values, account) {
  switch (getEntryMode(values)) {
    case 'settlement':
      return subtractMoney(
        sumDebts(listAccountDebts(account, values.orderIds)),
        readMoneyInput(values.discountAmount),
      );
    case 'refund':
      return account.contact?.availableCredit;
    default:
      return null;
  }
}

/** Sets values.amount to all that is owed or refundable, unless the user has typed an amount. */
export function prefillAmount(values, account) {
  if (values.isAmountEdited) {
    return values;
  }
  const amount = getSuggestedAmount(values, account);
  return {
    ...values,
    amount: isPositive(amount) ? formatMoneyInput(amount) : '',
  };
}

export function buildEntryValues(
  { type, orderId, isPrepayment, amount, method, date },
  account,
) {
  const values = {
    type,
    contactId: account.contact?.id ?? '',
    orderIds: orderId ? [orderId] : [],
    isPrepayment: Boolean(isPrepayment) || isDebtFree(account),
    keepsExcess: false,
    amount: formatMoneyInput(amount),
    isAmountEdited: amount !== undefined,
    ...NO_ROUND_OFF,
    method,
    date,
    note: '',
  };
  return prefillAmount(values, account);
}

/** Takes the converted values of the form, and the result of previewSettlement. */
export function buildEntryPayload(values, { isExcessKept }) {
  const { type, amount, method, date, note } = values;
  const { contactId, orderIds, discountAmount } = values;
  const orderFields =
    orderIds.length > 1 ? { orderIds } : { orderId: orderIds[0] ?? null };
  const fieldsByMode = {
    settlement: {
      contactId,
      discountAmount,
      ...orderFields,
      ...(isExcessKept && { isPrepayment: true, settlesDebts: true }),
    },
    prepayment: { contactId, isPrepayment: true },
    refund: { contactId, ...orderFields },
    other: {},
  };
  return {
    type,
    amount,
    method,
    date,
    note,
    ...fieldsByMode[getEntryMode(values)],
  };
}
