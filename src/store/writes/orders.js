import { isPositive, subtractMoney } from '../../utils/decimal';
import { canCancelOrder } from '../../utils/orders';
import { describeOrder, joinParts } from './descriptions';
import { insertDraft, priceDraft, updateDraft } from './effects/drafts';
import { applyFulfillment } from './effects/fulfillments';
import { applyCancellation, applyConfirmation } from './effects/orderStatus';
import { applyFinanceEntry } from './effects/payments';
import { defineOrderAction } from './orderActions';
import {
  createPayloadCompleter,
  getCounterSaleDefaults,
  getDateDefault,
  getIdDefault,
  getOrderLineDefaults,
  getStockDefaults,
} from './payloads';
import {
  createReferences,
  createRequestBuilder,
  listProductIds,
} from './requests';

function getOrderReferences({ payload }) {
  return createReferences(
    [payload.id, payload.fulfillmentId, payload.receipt?.id],
    [payload.contactId, payload.warehouseId, ...listProductIds(payload)],
  );
}

function describeNewOrder(label, payload, { format, findRecord }) {
  const { total } = priceDraft(payload, findRecord);
  return {
    title: joinParts(label, format.formatMoney(total)),
    subtitle: findRecord('contacts', payload.contactId)?.name,
  };
}

function confirmIfRequested(overlay, write) {
  if (write.payload.status === 'confirmed') {
    applyConfirmation(overlay, write, overlay.get('orders', write.payload.id));
  }
}

export const createOrder = {
  completePayload: createPayloadCompleter(
    getIdDefault,
    getDateDefault,
    getOrderLineDefaults,
  ),
  buildRequest: createRequestBuilder('post', '/orders'),
  getReferencedIds: getOrderReferences,
  applyPendingWrite(overlay, write) {
    insertDraft(overlay, write.payload);
    confirmIfRequested(overlay, write);
  },
  describeWrite: ({ payload }, context) => ({
    icon: payload.kind === 'sale' ? 'tag-outline' : 'cart-outline',
    tone: 'info',
    ...describeNewOrder(
      context.t(`writes.order.create.${payload.kind}`),
      payload,
      context,
    ),
  }),
};

export const updateOrder = {
  completePayload: createPayloadCompleter(getOrderLineDefaults),
  buildRequest: createRequestBuilder('patch', '/orders/:id'),
  getReferencedIds: getOrderReferences,
  applyPendingWrite(overlay, write) {
    const order = overlay.get('orders', write.payload.id);
    if (order?.status === 'draft') {
      updateDraft(overlay, order, write.payload);
      confirmIfRequested(overlay, write);
    }
  },
  describeWrite: ({ payload }, context) => ({
    icon: 'file-edit-outline',
    tone: 'info',
    title: context.t(
      payload.status === 'confirmed'
        ? 'writes.order.confirm'
        : 'writes.order.update',
    ),
    subtitle: describeOrder(payload.id, context),
  }),
};

export const deleteOrder = {
  buildRequest: createRequestBuilder('delete', '/orders/:id'),
  getReferencedIds: getOrderReferences,
  applyPendingWrite(overlay, { payload }) {
    if (overlay.get('orders', payload.id)?.status === 'draft') {
      overlay.remove('orders', payload.id);
    }
  },
  describeWrite: ({ payload }, context) => ({
    icon: 'delete-outline',
    tone: 'warning',
    title: context.t('writes.order.delete'),
    subtitle: describeOrder(payload.id, context),
  }),
};

export const confirmOrder = defineOrderAction({
  path: 'confirm',
  isAllowed: order => order.status === 'draft',
  applyToOrder: applyConfirmation,
  describeAction: (payload, { t }) => ({
    icon: 'check-circle-outline',
    tone: 'info',
    title: t('writes.order.confirm'),
  }),
});

export const cancelOrder = defineOrderAction({
  path: 'cancel',
  isAllowed: canCancelOrder,
  applyToOrder: applyCancellation,
  describeAction: (payload, { t }) => ({
    icon: 'cancel',
    tone: 'warning',
    title: t('writes.order.cancel'),
  }),
});

export const createCounterSale = {
  completePayload: createPayloadCompleter(
    getIdDefault,
    getStockDefaults,
    getOrderLineDefaults,
    getCounterSaleDefaults,
  ),
  buildRequest: createRequestBuilder('post', '/counter-sales'),
  getReferencedIds: getOrderReferences,
  applyPendingWrite(overlay, write) {
    const { fulfillmentId, receipt, syncCursor, ...orderFields } =
      write.payload;
    insertDraft(overlay, { ...orderFields, kind: 'sale' });
    const order = overlay.get('orders', orderFields.id);
    applyConfirmation(overlay, write, order);
    applyFulfillment(overlay, write, order, {
      id: fulfillmentId,
      lines: order.lines.map(({ id, qty, pieceCount }) => ({
        lineId: id,
        qty,
        pieceCount,
      })),
    });
    if (isPositive(order.total)) {
      applyFinanceEntry(overlay, write, {
        ...receipt,
        type: 'receipt',
        orderId: order.id,
        amount: subtractMoney(order.total, receipt.discountAmount),
        date: order.date,
      });
    }
  },
  describeWrite: ({ payload }, context) => ({
    icon: 'cash-register',
    tone: 'info',
    ...describeNewOrder(
      context.t('writes.order.counterSale'),
      { ...payload, kind: 'sale' },
      context,
    ),
  }),
};
