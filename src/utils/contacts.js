import { isNegative, isPositive, isZero } from './decimal';

/** Returns the kinds of contact that the role manages. */
export function listContactKinds({ canManageSales, canManagePurchases }) {
  return [
    canManageSales && 'customer',
    canManagePurchases && 'supplier',
  ].filter(Boolean);
}

/** Returns 'debt', 'credit' or 'settled'. */
export function getBalanceStatus({ balance }) {
  if (isPositive(balance)) {
    return 'debt';
  }
  return isNegative(balance) ? 'credit' : 'settled';
}

export const CONTACT_PREDICATES_BY_SCOPE = {
  active: contact => !contact.archived,
  unsettled: contact => !isZero(contact.balance),
  archived: contact => contact.archived,
};

/** Returns the tel: URL of the first number in `phone`, which is free text, or null. */
export function buildPhoneUrl(phone) {
  const number = phone?.normalize('NFKC').match(/\+?\d[\d\s().-]*/)?.[0];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}
