import {
  selectContactUnpaidOrders,
  selectOrdersToFulfill,
  selectOrdersWaitingForProduct,
} from '../../../src/store/selectors/orders';
import { buildOrder, buildOrderLine } from '../../support/factories';
import { buildState } from '../../support/queuedState';

const shippedLine = buildOrderLine({ fulfilledQty: '5.000' });
const orders = [
  buildOrder({ id: 'draft', status: 'draft' }),
  buildOrder({ id: 'cancelled', status: 'cancelled' }),
  buildOrder({
    id: 'settled',
    status: 'completed',
    outstandingAmount: '0.00',
    lines: [shippedLine],
  }),
  buildOrder({
    id: 'unpaid',
    status: 'completed',
    date: '2026-02-01',
    lines: [shippedLine],
  }),
  buildOrder({
    id: 'part-shipped',
    date: '2026-03-01',
    lines: [shippedLine, buildOrderLine({ productId: 'product-2' })],
  }),
  buildOrder({
    id: 'confirmed',
    lines: [buildOrderLine(), buildOrderLine({ id: 'line-2' })],
  }),
  buildOrder({ id: 'purchase', kind: 'purchase', contactId: 'contact-2' }),
];

function selectOrderIds(selector, ...parameters) {
  return selector(buildState({ orders }), ...parameters).map(order => order.id);
}

test('orders to ship are the confirmed sales, oldest first', () => {
  expect(selectOrderIds(selectOrdersToFulfill, 'sale')).toEqual([
    'part-shipped',
    'confirmed',
  ]);
});

test('an order waits for a product while a quantity of it remains', () => {
  expect(
    selectOrderIds(selectOrdersWaitingForProduct, 'sale', 'product-1'),
  ).toEqual(['confirmed']);
});

test('unpaid orders exclude drafts and cancelled orders', () => {
  expect(selectOrderIds(selectContactUnpaidOrders, 'contact-1')).toEqual([
    'unpaid',
    'part-shipped',
    'confirmed',
  ]);
});
