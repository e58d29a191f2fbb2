import { hasLaterReturn } from '../../utils/orderEvents';
import { hasFulfilledQty, isOrderPosted } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { describeOrder, describeProductCount } from './descriptions';
import {
  applyClosing,
  applyFulfillment,
  applyReturn,
  applyReversal,
} from './effects/fulfillments';
import { defineOrderAction } from './orderActions';
import {
  createPayloadCompleter,
  getIdDefault,
  getStockDefaults,
} from './payloads';
import { createReferences, createRequestBuilder } from './requests';

const isOrderConfirmed = order => order.status === 'confirmed';

export const fulfillOrder = defineOrderAction({
  path: 'fulfillments',
  defaultGetters: [getIdDefault, getStockDefaults],
  isAllowed: isOrderConfirmed,
  applyToOrder: (overlay, write, order) =>
    applyFulfillment(overlay, write, order, write.payload),
  describeAction(payload, { t, findRecord }) {
    const isPurchase =
      findRecord('orders', payload.orderId)?.kind === 'purchase';
    const label = t(isPurchase ? 'writes.order.receive' : 'writes.order.ship');
    return {
      icon: isPurchase ? 'tray-arrow-down' : 'truck-outline',
      tone: isPurchase ? 'success' : 'info',
      title: joinDetails([label, describeProductCount(payload.lines, t)]),
    };
  },
});

export const returnOrder = defineOrderAction({
  path: 'returns',
  defaultGetters: [getStockDefaults],
  isAllowed: isOrderPosted,
  applyToOrder: applyReturn,
  describeAction: (payload, { t }) => ({
    icon: 'keyboard-return',
    tone: 'warning',
    title: joinDetails([
      t('writes.order.return'),
      describeProductCount(payload.lines, t),
    ]),
  }),
});

export const closeOrder = defineOrderAction({
  path: 'close',
  isAllowed: order => isOrderConfirmed(order) && hasFulfilledQty(order),
  applyToOrder: applyClosing,
  describeAction: (payload, { t }) => ({
    icon: 'flag-checkered',
    tone: 'warning',
    title: t('writes.order.close'),
  }),
});

/** The payload has the orderId as well as the fulfillmentId. */
export const reverseFulfillment = {
  completePayload: createPayloadCompleter(getStockDefaults),
  buildRequest: createRequestBuilder(
    'post',
    '/fulfillments/:fulfillmentId/reverse',
  ),
  getReferencedIds: ({ payload }) =>
    createReferences([payload.orderId, payload.fulfillmentId]),
  applyPendingWrite(overlay, write) {
    const { orderId, fulfillmentId } = write.payload;
    const order = overlay.get('orders', orderId);
    const fulfillment = order?.events.find(event => event.id === fulfillmentId);
    if (
      fulfillment &&
      !fulfillment.isReversed &&
      !hasLaterReturn(order, fulfillment)
    ) {
      applyReversal(overlay, write, order, fulfillment);
    }
  },
  describeWrite({ payload }, context) {
    const isPurchase =
      context.findRecord('orders', payload.orderId)?.kind === 'purchase';
    return {
      icon: 'undo-variant',
      tone: 'warning',
      title: context.t(
        isPurchase
          ? 'writes.order.reverseReceipt'
          : 'writes.order.reverseShipment',
      ),
      subtitle: describeOrder(payload.orderId, context),
    };
  },
};
