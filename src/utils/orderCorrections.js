// Each export returns the `correction` of a CorrectionSheet: a destructive action on an order and
// its consequence in figures. `context` is {order, products, t, format}.

import { isPositive, sumMoney } from './decimal';
import { formatMeasures, measureOrder, sumMeasures } from './measures';
import { listEventItems, previewCredit } from './orderEvents';
import { getAdjustedTotal } from './orders';
import { getRemainingPortion } from './portions';

function appendRelease(message, releasedAmount, { order, t, format }) {
  const amount = format.formatMoney(releasedAmount);
  return isPositive(releasedAmount)
    ? `${message}\n\n${t(`orderDetail.${order.kind}.releaseMessage`, {
        amount,
      })}`
    : message;
}

export function describeCancellation(context) {
  const { order, t, format } = context;
  const message = t(
    order.status === 'draft'
      ? 'orderDetail.cancel.draftMessage'
      : `orderDetail.${order.kind}.cancelMessage`,
    { amount: format.formatMoney(getAdjustedTotal(order)) },
  );
  return {
    title: t('orderDetail.cancel.title'),
    message: appendRelease(message, order.paid, context),
    confirmLabel: t('writes.order.cancel'),
    write: {
      type: 'cancelOrder',
      payload: { orderId: order.id },
      successMessage: t('orderDetail.cancel.saved'),
    },
  };
}

export function describeClosing(context) {
  const { order, products, t, format } = context;
  const { creditAmount, total, releasedAmount } = previewCredit(
    order,
    sumMoney(order.lines.map(line => getRemainingPortion(line).amount)),
  );
  const message = t(`orderDetail.${order.kind}.closeMessage`, {
    qty: formatMeasures(
      measureOrder(order, products, getRemainingPortion),
      format,
    ),
    amount: format.formatMoney(creditAmount),
    total: format.formatMoney(total),
  });
  return {
    title: t('orderDetail.close.title'),
    message: appendRelease(message, releasedAmount, context),
    reasonHint: t('documents.printedOnStatement'),
    confirmLabel: t('writes.order.close'),
    write: {
      type: 'closeOrder',
      payload: { orderId: order.id },
      successMessage: t('orderDetail.close.saved'),
    },
  };
}

export function describeReversal(context, fulfillment, warehouseName) {
  const { order, products, t, format } = context;
  const items = listEventItems(order, fulfillment, products);
  return {
    title: t(`orderDetail.${order.kind}.reverseTitle`),
    message: t(`orderDetail.${order.kind}.reverseMessage`, {
      qty: formatMeasures(sumMeasures(items), format),
      warehouse: warehouseName,
    }),
    confirmLabel: t('orderDetail.reverse.action'),
    write: {
      type: 'reverseFulfillment',
      payload: { orderId: order.id, fulfillmentId: fulfillment.id },
      successMessage: t('orderDetail.reverse.saved'),
    },
  };
}
