import {
  getMinMoney,
  isPositive,
  subtractMoney,
  sumDecimals,
  sumMoney,
} from './decimal';
import { isOrderUnpaid } from './orders';

/**
 * Lists {order?, amount} in payment order. `orders` are the contact's, oldest first. An empty
 * `orderIds` selects every debt, starting with the opening balance, which has no order.
 */
export function listDebts(contact, orders, orderIds) {
  const paysAllDebts = orderIds.length === 0;
  const orderDebts = orders
    .filter(
      order =>
        isOrderUnpaid(order) && (paysAllDebts || orderIds.includes(order.id)),
    )
    .map(order => ({ order, amount: order.outstandingAmount }));
  return paysAllDebts && isPositive(contact.openingOutstandingAmount)
    ? [{ amount: contact.openingOutstandingAmount }, ...orderDebts]
    : orderDebts;
}

export function sumDebts(debts) {
  return sumMoney(debts.map(debt => debt.amount));
}

/**
 * Spreads the cash of `entry`, then its round-off, over `debts`. Returns
 * {order?, paidAmount, discountAmount, remainingAmount} for each debt that it lowers.
 */
export function spreadEntry(entry, debts) {
  let remainingCash = entry.amount;
  let remainingDiscount = entry.discountAmount;
  const settlements = [];
  for (const { order, amount } of debts) {
    if (!isPositive(remainingCash) && !isPositive(remainingDiscount)) {
      break;
    }
    const paidAmount = getMinMoney(remainingCash, amount);
    const unpaidAmount = subtractMoney(amount, paidAmount);
    const discountAmount = getMinMoney(remainingDiscount, unpaidAmount);
    remainingCash = subtractMoney(remainingCash, paidAmount);
    remainingDiscount = subtractMoney(remainingDiscount, discountAmount);
    settlements.push({
      order,
      paidAmount,
      discountAmount,
      remainingAmount: subtractMoney(unpaidAmount, discountAmount),
    });
  }
  return settlements;
}

/** `limit` applies to each order's round-offs in total, earlier ones included; null is no limit. */
export function exceedsDiscountLimit(settlements, limit) {
  return (
    limit !== null &&
    settlements.some(
      ({ order, discountAmount }) =>
        isPositive(discountAmount) &&
        sumDecimals([order?.discountAmount, discountAmount]).gt(limit),
    )
  );
}
