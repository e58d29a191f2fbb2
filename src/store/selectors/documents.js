import { selectOrderById, selectOrders } from './orders';

/** Returns the cached order that an order document or a delivery note is about. */
export function selectDocumentOrder(state, { orderId, fulfillmentId }) {
  if (fulfillmentId) {
    return selectOrders(state, 'sale').find(order =>
      order.events.some(event => event.id === fulfillmentId),
    );
  }
  return selectOrderById(state, orderId);
}
