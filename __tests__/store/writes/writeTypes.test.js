import { i18n } from '../../../src/i18n';
import { selectWriteDescription } from '../../../src/store/selectors/writeDescriptions';
import { getWriteType } from '../../../src/store/writes/writeTypes';
import { selectReceivables } from '../../../src/store/selectors/contacts';
import { selectTodayTotals } from '../../../src/store/selectors/home';
import { selectOrderById } from '../../../src/store/selectors/orders';
import { selectOnHandQty } from '../../../src/store/selectors/stock';
import { createFormatters } from '../../../src/utils/formatters';
import { buildFinanceEntry, buildMovement } from '../../support/factories';
import { buildState, queueWrite, queueWrites } from '../../support/queuedState';

const level = { productId: 'product-1', warehouseId: 'warehouse-1' };
const order = { orderId: 'order-1' };
const orderLines = { ...order, lines: [{ lineId: 'line-1', qty: '2' }] };
const sale = {
  contactId: 'contact-1',
  warehouseId: 'warehouse-1',
  lines: [{ productId: 'product-1', qty: '5', unitPrice: '180' }],
};

// prettier-ignore
const WRITE_CASES = [
  ['createProduct', { sku: 'MR-4', name: 'Mirror', unit: 'sheet' }, 'post /products', 'New product'],
  ['updateProduct', { id: 'product-1', archived: true }, 'patch /products/product-1', 'Archive product'],
  ['createContact', { kind: 'customer', name: 'Ada', openingBalance: '5' }, 'post /contacts', 'New customer'],
  ['updateContact', { id: 'contact-1', openingBalance: '5' }, 'patch /contacts/contact-1', 'Edit contact'],
  ['createWarehouse', { name: 'Yard' }, 'post /warehouses', 'New warehouse'],
  ['updateWarehouse', { id: 'warehouse-1', archived: false }, 'patch /warehouses/warehouse-1', 'Restore warehouse'],
  ['createMovement', { ...level, type: 'out', qty: '12' }, 'post /movements', 'Stock-out · 12 sheets'],
  ['createTransfer', { fromWarehouseId: 'warehouse-1', toWarehouseId: 'warehouse-2', lines: sale.lines }, 'post /transfers', 'Transfer · 1 product'],
  ['createStockCount', { warehouseId: 'warehouse-1', lines: [{ productId: 'product-1', countedQty: '48', expectedQty: '50' }] }, 'post /stock-counts', 'Stock count · 1 product'],
  ['createBreakage', { ...level, qty: '1', reason: 'handling' }, 'post /breakages', 'Breakage · 1 sheet'],
  ['createConversion', { fromProductId: 'product-1', toProductId: 'product-2', warehouseId: 'warehouse-1', qty: '2' }, 'post /conversions', 'Open for cutting · 2 sheets'],
  ['createRevaluation', { ...level, avgCost: '125' }, 'post /revaluations', 'Cost correction · ¥125.00'],
  ['reverseMovement', { movementId: 'movement-1' }, 'post /movements/movement-1/reverse', 'Reverse movement'],
  ['createOrder', { ...sale, kind: 'sale', status: 'confirmed' }, 'post /orders', 'New sale · ¥900.00'],
  ['updateOrder', { id: 'order-1', note: 'Urgent' }, 'patch /orders/order-1', 'Edit draft'],
  ['deleteOrder', { id: 'order-1' }, 'delete /orders/order-1', 'Delete draft'],
  ['confirmOrder', order, 'post /orders/order-1/confirm', 'Confirm order'],
  ['cancelOrder', order, 'post /orders/order-1/cancel', 'Cancel order'],
  ['fulfillOrder', orderLines, 'post /orders/order-1/fulfillments', 'Shipment · 1 product'],
  ['returnOrder', orderLines, 'post /orders/order-1/returns', 'Return · 1 product'],
  ['closeOrder', order, 'post /orders/order-1/close', 'Close order'],
  ['adjustOrderPrice', { ...order, amount: '-60' }, 'post /orders/order-1/price-adjustments', 'Price correction · −¥60.00'],
  ['allocateCredit', { ...order, amount: '60' }, 'post /orders/order-1/allocations', 'Apply credit · ¥60.00'],
  ['reverseFulfillment', { ...order, fulfillmentId: 'event-1' }, 'post /fulfillments/event-1/reverse', 'Reverse shipment'],
  ['createCounterSale', { ...sale, receipt: { method: 'cash' } }, 'post /counter-sales', 'Counter sale · ¥900.00'],
  ['convertDraftToCounterSale', { ...sale, id: 'order-1', receipt: { method: 'cash' } }, 'post /orders/order-1/counter-sale', 'Counter sale · ¥900.00'],
  ['createFinanceEntry', { ...order, type: 'receipt', amount: '400', method: 'cash' }, 'post /finance-entries', 'Receipt · ¥400.00'],
  ['voidFinanceEntry', { entryId: 'entry-1' }, 'post /finance-entries/entry-1/void', 'Void entry · ¥400.00'],
];

const history = {
  movements: [buildMovement()],
  financeEntries: [buildFinanceEntry()],
};

function describeFirstWrite(state, language) {
  const t = i18n.getFixedT(language);
  const format = createFormatters({ t, currency: 'CNY' });
  return selectWriteDescription(state, state.queue.writes[0], { t, format });
}

function buildRequest(type, payload) {
  return getWriteType(type).buildRequest({ clientId: 'client-1', payload });
}

describe.each(WRITE_CASES)('%s', (type, payload, endpoint, title) => {
  test(`requests ${endpoint}`, () => {
    const { method, url } = buildRequest(type, payload);

    expect(`${method} ${url}`).toBe(endpoint);
  });

  test(`is titled "${title}"`, () => {
    const state = queueWrite(buildState(history), type, payload);

    expect(describeFirstWrite(state, 'en').title).toBe(title);
  });

  test('still has a title after its records are deleted elsewhere', () => {
    const emptyState = buildState({
      products: [],
      stockLevels: [],
      contacts: [],
      orders: [],
    });

    expect(
      describeFirstWrite(queueWrite(emptyState, type, payload), 'zh').title,
    ).toMatch(/^[\u4e00-\u9fff]/);
  });

  test('changes no figure when failed', () => {
    const state = queueWrite(buildState(history), type, payload, 'failed');

    expect({
      qty: selectOnHandQty(state, 'product-1', 'warehouse-1'),
      receivables: selectReceivables(state),
      outstandingAmount: selectOrderById(state, 'order-1').outstandingAmount,
      salesAmount: selectTodayTotals(state).salesAmount,
    }).toEqual({
      qty: '50.000',
      receivables: '900.00',
      outstandingAmount: '900.00',
      salesAmount: '0.00',
    });
  });
});

test('a title omits the unit of a deleted product that has a queued edit', () => {
  const state = queueWrites(buildState({ products: [], stockLevels: [] }), [
    ['createMovement', { ...level, type: 'in', qty: '12' }],
    ['updateProduct', { id: 'product-1', name: 'Mirror' }],
  ]);

  expect(describeFirstWrite(state, 'en').title).toBe('Stock-in · 12');
});

test('a request body has the clientId and no path id', () => {
  expect(buildRequest('closeOrder', { ...order, note: 'Late' }).data).toEqual({
    clientId: 'client-1',
    note: 'Late',
  });
});

test('a DELETE has the clientId in its query string', () => {
  expect(buildRequest('deleteOrder', { id: 'order-1' }).params).toEqual({
    clientId: 'client-1',
  });
});
