import { canEnterInSheets, convertSheetsToArea, snapToRemainder } from './area';
import { negateQty, subtractQty, sumQty } from './decimal';
import { getRemainingQty } from './orders';

export const SCAN_TYPES = ['in', 'out'];

export const ORDER_KIND_BY_SCAN_TYPE = { in: 'purchase', out: 'sale' };

/** Returns the quantity that one label stands for: one sheet, in the product's unit. */
export function getDefaultScanQty(product) {
  return canEnterInSheets(product) ? convertSheetsToArea(1, product) : '1';
}

export function getSignedQty({ type, qty }) {
  return type === 'in' ? qty : negateQty(qty);
}

export function calculateQtyAfter({ type, qty }, onHandQty, product) {
  return type === 'in'
    ? sumQty([onHandQty, qty])
    : subtractQty(onHandQty, snapToRemainder(qty, onHandQty, product));
}

/** Returns the quantity of the product that `order` has yet to ship or receive. */
export function getWaitingQty(order, productId) {
  const lines = order.lines.filter(line => line.productId === productId);
  return sumQty(lines.map(getRemainingQty));
}
