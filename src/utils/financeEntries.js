import { isZero, negateMoney } from './decimal';

/** Returns the key in finance.kinds that names `entry`. */
export function getEntryKind({ type, isPrepayment, amount }) {
  if (isPrepayment) {
    return type === 'receipt' ? 'prepayment_in' : 'prepayment_out';
  }
  return isZero(amount) ? 'round_off' : type;
}

/** Returns the cash of `entry`, negative if it went out. */
export function getSignedAmount({ direction, amount }) {
  return direction === 'in' ? amount : negateMoney(amount);
}

/** Returns the CostScope kind of an entry: 'customer', 'supplier', 'income' or 'expense'. */
export function getEntryScopeKind({ type, direction }) {
  if (type === 'refund') {
    return direction === 'in' ? 'supplier' : 'customer';
  }
  return { receipt: 'customer', payment: 'supplier' }[type] ?? type;
}

/** Returns the types that the role can record. A refund is omitted: it starts from a contact. */
export function listRecordableTypes(permissions) {
  return [
    permissions.canManageSales && 'receipt',
    permissions.canManagePurchases && 'payment',
    permissions.canManageCompany && 'income',
    permissions.canManageCompany && 'expense',
  ].filter(Boolean);
}

/** Applies the query parameters of GET /finance-entries to a cached entry. */
export function matchesEntryFilters(entry, { type, startDate, endDate }) {
  return (
    (!type || entry.type === type) &&
    (!startDate || entry.date >= startDate) &&
    (!endDate || entry.date <= endDate)
  );
}

function findPaymentEvent(order, entry) {
  return order.events.find(
    event => event.type === 'payment' && event.financeEntryId === entry.id,
  );
}

/** An entry that paid several orders has no orderId, and a refund has no payment event. */
export function isOrderOfEntry(order, entry) {
  return order.id === entry.orderId || Boolean(findPaymentEvent(order, entry));
}

/** Returns {order, paidAmount, discountAmount}: the part of `entry` that concerns `order`. */
export function getOrderSettlement(order, entry) {
  const { paidAmount = entry.amount, discountAmount } =
    findPaymentEvent(order, entry) ?? {};
  return { order, paidAmount, discountAmount };
}
