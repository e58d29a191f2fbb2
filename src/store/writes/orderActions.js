import { joinDetails } from '../../utils/text';
import { describeOrder } from './descriptions';
import { priceDraft } from './effects/drafts';
import { createPayloadCompleter, getDateDefault } from './payloads';
import {
  createReferences,
  createRequestBuilder,
  listProductIds,
} from './requests';

export function getOrderReferences({ payload }) {
  return createReferences(
    [payload.id, payload.fulfillmentId, payload.receipt?.id],
    [payload.contactId, payload.warehouseId, ...listProductIds(payload)],
  );
}

export function describeOrderPayload(label, payload, { format, findRecord }) {
  const { total } = priceDraft(payload, findRecord);
  return {
    title: joinDetails([label, format.formatMoneyOfKind(payload.kind, total)]),
    subtitle: findRecord('contacts', payload.contactId)?.name,
  };
}

/**
 * Defines the write type of POST /orders/:orderId/<path>.
 * `applyToOrder(overlay, write, order)` runs only if `isAllowed(order, payload)`:
 * the server refuses the write otherwise, so no figure may change.
 */
export function defineOrderAction({
  path,
  defaultGetters = [getDateDefault],
  isAllowed,
  applyToOrder,
  describeAction,
}) {
  return {
    completePayload: createPayloadCompleter(...defaultGetters),
    buildRequest: createRequestBuilder('post', `/orders/:orderId/${path}`),
    getReferencedIds: ({ payload }) =>
      createReferences([payload.orderId, payload.id], [payload.warehouseId]),
    applyPendingWrite(overlay, write) {
      const order = overlay.get('orders', write.payload.orderId);
      if (order && isAllowed(order, write.payload)) {
        applyToOrder(overlay, write, order);
      }
    },
    describeWrite: ({ payload }, context) => ({
      ...describeAction(payload, context),
      subtitle: describeOrder(payload.orderId, context),
    }),
  };
}
