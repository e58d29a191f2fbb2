import {
  clampMoneyToZero,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
  toDecimal,
  ZERO_MONEY,
} from './decimal';

/**
 * Returns `contact` after a signed `amount` that pays no order: it settles the
 * opening balance, and the rest is credit. `balance` is unchanged.
 */
export function addUnallocatedAmount(contact, amount) {
  const netCredit = subtractMoney(
    sumMoney([contact.availableCredit, amount]),
    contact.openingOutstandingAmount,
  );
  return {
    ...contact,
    availableCredit: clampMoneyToZero(netCredit),
    openingOutstandingAmount: clampMoneyToZero(negateMoney(netCredit)),
  };
}

function getOverdrawnCredit(contact) {
  const openingDebt = clampMoneyToZero(
    subtractMoney(contact.openingBalance, contact.openingDiscountAmount),
  );
  return clampMoneyToZero(
    subtractMoney(contact.openingOutstandingAmount, openingDebt),
  );
}

/** Returns the applied or refunded credit that `changedContact` no longer covers. */
export function getUncoveredCredit(contact, changedContact) {
  // The server stores no overdrawn contact, so such figures are inexact pending ones.
  return isPositive(getOverdrawnCredit(contact))
    ? ZERO_MONEY
    : getOverdrawnCredit(changedContact);
}

/** Returns {code, amount} if the server will refuse `openingBalance` for `contact`, or null. */
export function findOpeningBalanceRefusal(contact, openingBalance) {
  const { openingDiscountAmount } = contact;
  if (toDecimal(openingDiscountAmount).gt(clampMoneyToZero(openingBalance))) {
    return { code: 'opening_below_discount', amount: openingDiscountAmount };
  }
  const changedContact = addUnallocatedAmount(
    { ...contact, openingBalance },
    subtractMoney(contact.openingBalance, openingBalance),
  );
  const amount = getUncoveredCredit(contact, changedContact);
  return isPositive(amount) ? { code: 'opening_credit_used', amount } : null;
}
