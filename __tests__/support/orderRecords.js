// Orders of 5 sheets at 180.00 at each step of their life, and the records that they refer to.

import {
  buildContact,
  buildOrder,
  buildOrderEvent,
  buildOrderLine,
  buildProduct,
  buildStockLevel,
} from './factories';
import { renderScreen } from './renderScreen';

const AREA_PRODUCT = buildProduct({
  id: 'product-2',
  sku: 'GR-8',
  name: 'Euro grey 8 mm',
  unit: 'm2',
});

/** 4 pieces of 1200 × 800 at 100.00 per m². */
export function buildCutLine(fields) {
  return buildOrderLine({
    id: 'line-2',
    productId: 'product-2',
    widthMm: 1200,
    heightMm: 800,
    pieceCount: 4,
    qty: '3.840',
    unitPrice: '100.00',
    priceUnit: 'm2',
    amount: '384.00',
    ...fields,
  });
}

export function buildGoodsEvent(type, qty, fields) {
  return buildOrderEvent({
    id: `${type}-1`,
    type,
    warehouseId: 'warehouse-1',
    lines: [{ lineId: 'line-1', qty, pieceCount: null, isDamaged: false }],
    ...fields,
  });
}

export function buildPartlyFulfilledOrder(fields) {
  return buildOrder({
    lines: [
      buildOrderLine({ fulfilledQty: '2.000', fulfilledAmount: '360.00' }),
    ],
    events: [buildGoodsEvent('fulfillment', '2.000')],
    ...fields,
  });
}

export function buildCompletedOrder(fields) {
  return buildOrder({
    status: 'completed',
    lines: [
      buildOrderLine({ fulfilledQty: '5.000', fulfilledAmount: '900.00' }),
    ],
    events: [buildGoodsEvent('fulfillment', '5.000')],
    ...fields,
  });
}

/** Renders a screen of 'order-1', with 50 sheets in stock. A null `order` is not cached. */
export function renderOrderScreen(
  element,
  order,
  { records, params, ...options } = {},
) {
  return renderScreen(element, {
    params: { orderId: 'order-1', ...params },
    records: {
      products: [buildProduct(), AREA_PRODUCT],
      stockLevels: [buildStockLevel()],
      contacts: [buildContact()],
      orders: order ? [order] : [],
      ...records,
    },
    ...options,
  });
}
