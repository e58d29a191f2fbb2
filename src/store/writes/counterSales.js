import { isPositive, subtractMoney } from '../../utils/decimal';
import { insertDraft, updateDraft } from './effects/drafts';
import { applyFulfillment } from './effects/fulfillments';
import { applyConfirmation } from './effects/orderStatus';
import { applyFinanceEntry } from './effects/payments';
import { describeOrderPayload, getOrderReferences } from './orderActions';
import {
  createPayloadCompleter,
  getCounterSaleDefaults,
  getIdDefault,
  getOrderLineDefaults,
  getStockDefaults,
} from './payloads';
import { createRequestBuilder } from './requests';

function getOrderFields({ fulfillmentId, receipt, syncCursor, ...fields }) {
  return { ...fields, kind: 'sale' };
}

/** Confirms, ships and pays the draft that write.payload.id names. */
function applyCounterSale(overlay, write) {
  const { id, fulfillmentId, receipt } = write.payload;
  const order = overlay.get('orders', id);
  applyConfirmation(overlay, write, order);
  applyFulfillment(overlay, write, order, {
    id: fulfillmentId,
    lines: order.lines.map(line => ({
      lineId: line.id,
      qty: line.qty,
      pieceCount: line.pieceCount,
    })),
  });
  if (isPositive(order.total)) {
    applyFinanceEntry(overlay, write, {
      ...receipt,
      type: 'receipt',
      orderId: id,
      amount: subtractMoney(order.total, receipt.discountAmount),
      date: order.date,
    });
  }
}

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
    insertDraft(overlay, getOrderFields(write.payload));
    applyCounterSale(overlay, write);
  },
  describeWrite: ({ payload }, context) => ({
    icon: 'cash-register',
    tone: 'info',
    ...describeOrderPayload(
      context.t('writes.order.counterSale'),
      getOrderFields(payload),
      context,
    ),
  }),
};

export const convertDraftToCounterSale = {
  ...createCounterSale,
  buildRequest: createRequestBuilder('post', '/orders/:id/counter-sale'),
  applyPendingWrite(overlay, write) {
    const order = overlay.get('orders', write.payload.id);
    if (order?.status === 'draft') {
      updateDraft(overlay, order, getOrderFields(write.payload));
      applyCounterSale(overlay, write);
    }
  },
};
