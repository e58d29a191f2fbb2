import { canCancelOrder } from '../../utils/orders';
import { describeOrder } from './descriptions';
import { insertDraft, updateDraft } from './effects/drafts';
import { applyCancellation, applyConfirmation } from './effects/orderStatus';
import {
  defineOrderAction,
  describeOrderPayload,
  getOrderReferences,
} from './orderActions';
import {
  createPayloadCompleter,
  getDateDefault,
  getIdDefault,
  getOrderLineDefaults,
} from './payloads';
import { createRequestBuilder } from './requests';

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
    ...describeOrderPayload(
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
