import {
  isPositive,
  subtractQty,
  sumMoney,
  sumQty,
  toThousandths,
} from './decimal';
import { canManageOrderKind } from './permissions';

export const CONTACT_KIND_BY_ORDER_KIND = {
  sale: 'customer',
  purchase: 'supplier',
};
export const ORDER_KIND_BY_CONTACT_KIND = {
  customer: 'sale',
  supplier: 'purchase',
};
export const ENTRY_TYPE_BY_ORDER_KIND = {
  sale: 'receipt',
  purchase: 'payment',
};

export function getRemainingQty(line) {
  return subtractQty(line.qty, sumQty([line.fulfilledQty, line.cancelledQty]));
}

export function getReturnableQty(line) {
  return subtractQty(line.fulfilledQty, line.returnedQty);
}

export function hasRemainingQty(line) {
  return (
    toThousandths(line.qty) >
    toThousandths(line.fulfilledQty) + toThousandths(line.cancelledQty)
  );
}

export function hasFulfilledQty(order) {
  return order.lines.some(line => isPositive(line.fulfilledQty));
}

/** Returns the total after returns, closing and price corrections. */
export function getAdjustedTotal(order) {
  return sumMoney([order.total, order.adjustmentAmount]);
}

/** A posted order counts in balances and in sales and purchase totals. */
export function isOrderPosted(order) {
  return order.status === 'confirmed' || order.status === 'completed';
}

export function isQuotation(order) {
  return order.kind === 'sale' && order.status === 'draft';
}

export function isOrderUnpaid(order) {
  return isOrderPosted(order) && isPositive(order.outstandingAmount);
}

export function isOrderOpen(order) {
  return (
    order.status === 'draft' ||
    order.status === 'confirmed' ||
    isOrderUnpaid(order)
  );
}

export function canCancelOrder(order) {
  return (
    order.status === 'draft' ||
    (order.status === 'confirmed' && !hasFulfilledQty(order))
  );
}

/** `permissions` is the result of usePermissions(). `contact` is optional. */
export function getOrderActions(order, permissions, contact) {
  const canManage = canManageOrderKind(permissions, order.kind);
  const isDraft = order.status === 'draft';
  const isConfirmed = order.status === 'confirmed';
  const canRecordPayment = canManage && isOrderUnpaid(order);
  return {
    canDelete: canManage && isDraft,
    canConfirm: canManage && isDraft,
    canSellAtCounter: canManage && isQuotation(order),
    canCancel: canManage && canCancelOrder(order),
    canFulfill: (canManage || permissions.canManageStock) && isConfirmed,
    canClose: canManage && isConfirmed && hasFulfilledQty(order),
    canReturn:
      canManage && order.lines.some(line => isPositive(getReturnableQty(line))),
    canAdjustPrice: permissions.canManageCompany && isOrderPosted(order),
    canRecordPayment,
    canAllocateCredit: canRecordPayment && isPositive(contact?.availableCredit),
    canPrintLabels: order.kind === 'purchase' && isOrderPosted(order),
    canDuplicate: canManage,
  };
}
