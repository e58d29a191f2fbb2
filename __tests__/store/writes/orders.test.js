import { findHeldBackWrites } from '../../../src/store/queueDependencies';
import {
  selectContactById,
  selectPayables,
  selectReceivables,
} from '../../../src/store/selectors/contacts';
import { selectFinanceEntries } from '../../../src/store/selectors/finance';
import { selectTodayTotals } from '../../../src/store/selectors/home';
import {
  selectOrderById,
  selectOrders,
} from '../../../src/store/selectors/orders';
import { selectOnHandQty } from '../../../src/store/selectors/stock';
import { buildContact, buildOrder } from '../../support/factories';
import {
  buildState,
  freezeClock,
  queueWrite,
  queueWrites,
} from '../../support/queuedState';

freezeClock('2027-01-08T02:00:00Z');

const line = {
  id: 'line-2',
  productId: 'product-1',
  qty: '3',
  unitPrice: '180.50',
};
const saleFields = {
  id: 'order-2',
  contactId: 'contact-1',
  warehouseId: 'warehouse-1',
  lines: [line],
};
const draft = { ...saleFields, kind: 'sale' };
const sale = { ...draft, status: 'confirmed' };
const shipment = {
  orderId: 'order-2',
  lines: [{ lineId: 'line-2', qty: '3' }],
};
const receipt = {
  orderId: 'order-2',
  type: 'receipt',
  amount: '41.50',
  method: 'cash',
};

test('a new order heads the list, priced and without a number', () => {
  const state = queueWrite(buildState(), 'createOrder', sale);

  expect(selectOrders(state, 'sale')[0]).toMatchObject({
    number: null,
    status: 'confirmed',
    total: '541.50',
    syncStatus: 'pending',
  });
});

test.each([
  ['a draft', [['createOrder', draft]], '0.00', '900.00'],
  ['a confirmed sale', [['createOrder', sale]], '541.50', '1441.50'],
  [
    'a backdated sale',
    [['createOrder', { ...sale, date: '2027-01-07' }]],
    '0.00',
    '1441.50',
  ],
  [
    'a draft that is then confirmed',
    [
      ['createOrder', draft],
      ['confirmOrder', { orderId: 'order-2' }],
    ],
    '541.50',
    '1441.50',
  ],
  [
    'a draft that is edited and confirmed',
    [
      ['createOrder', draft],
      [
        'updateOrder',
        { id: 'order-2', status: 'confirmed', lines: [{ ...line, qty: '2' }] },
      ],
    ],
    '361.00',
    '1261.00',
  ],
  [
    'a sale that is then cancelled',
    [
      ['createOrder', sale],
      ['cancelOrder', { orderId: 'order-2' }],
    ],
    '0.00',
    '900.00',
  ],
  [
    'confirming an order already confirmed',
    [['confirmOrder', { orderId: 'order-1' }]],
    '0.00',
    '900.00',
  ],
])('Home totals after %s', (name, writes, salesAmount, receivables) => {
  const state = queueWrites(buildState(), writes);

  expect([
    selectTodayTotals(state).salesAmount,
    selectReceivables(state),
  ]).toEqual([salesAmount, receivables]);
});

test('a confirmed purchase adds to payables', () => {
  const contacts = [buildContact({ kind: 'supplier' })];

  const state = queueWrite(buildState({ contacts }), 'createOrder', {
    ...sale,
    kind: 'purchase',
  });

  expect(selectPayables(state)).toBe('541.50');
});

test('a cut line takes the minimum area of the company', () => {
  const cutLine = {
    productId: 'product-1',
    widthMm: 425,
    heightMm: 308,
    pieceCount: 10,
    unitPrice: '80',
  };

  const state = queueWrite(
    buildState({ company: { minBillableAreaM2: '0.300' } }),
    'createOrder',
    { ...sale, lines: [cutLine] },
  );

  expect(selectOrderById(state, 'order-2').total).toBe('240.00');
});

test('a deleted draft leaves the list', () => {
  const orders = [buildOrder({ status: 'draft' })];

  const state = queueWrite(buildState({ orders }), 'deleteOrder', {
    id: 'order-1',
  });

  expect(selectOrders(state, 'sale')).toEqual([]);
});

describe('a counter sale with a round-off', () => {
  const queueCounterSale = () =>
    queueWrite(buildState(), 'createCounterSale', {
      ...saleFields,
      receipt: { method: 'cash', discountAmount: '1.50' },
    });

  test('is completed and settled', () => {
    expect(selectOrderById(queueCounterSale(), 'order-2')).toMatchObject({
      status: 'completed',
      paid: '540.00',
      outstandingAmount: '0.00',
    });
  });

  test('takes its stock', () => {
    expect(selectOnHandQty(queueCounterSale(), 'product-1')).toBe('47.000');
  });

  test('lists its receipt', () => {
    expect(selectFinanceEntries(queueCounterSale())).toMatchObject([
      { type: 'receipt', amount: '540.00', contactId: 'contact-1' },
    ]);
  });
});

test.each([
  ['draft', '47.000'],
  ['confirmed', '50.000'],
])('a counter sale of a %s order leaves %s in stock', (status, expectedQty) => {
  const state = queueWrites(buildState(), [
    ['createOrder', { ...draft, status }],
    [
      'convertDraftToCounterSale',
      { ...saleFields, receipt: { method: 'cash' } },
    ],
  ]);

  expect(selectOnHandQty(state, 'product-1')).toBe(expectedQty);
});

test('a chain of writes applies to records that exist only in the queue', () => {
  const state = queueWrites(buildState(), [
    ['createContact', { id: 'contact-2', kind: 'customer', name: 'Ada' }],
    [
      'createProduct',
      { id: 'product-2', sku: 'MR-4', name: 'Mirror', unit: 'sheet' },
    ],
    [
      'createMovement',
      {
        productId: 'product-2',
        warehouseId: 'warehouse-1',
        type: 'in',
        qty: '10',
      },
    ],
    [
      'createOrder',
      {
        ...sale,
        contactId: 'contact-2',
        lines: [{ ...line, productId: 'product-2' }],
      },
    ],
    ['fulfillOrder', shipment],
    ['createFinanceEntry', receipt],
  ]);

  expect({
    qty: selectOnHandQty(state, 'product-2'),
    balance: selectContactById(state, 'contact-2').balance,
    history: selectOrderById(state, 'order-2').events.map(event => event.type),
  }).toEqual({
    qty: '7.000',
    balance: '500.00',
    history: ['confirmation', 'fulfillment', 'payment'],
  });
});

describe('writes on an order whose creation failed', () => {
  const queueChain = () =>
    queueWrites(buildState(), [
      ['createOrder', sale, 'failed'],
      ['fulfillOrder', shipment],
      ['createFinanceEntry', receipt],
    ]);

  test('are held back', () => {
    expect([...findHeldBackWrites(queueChain().queue.writes).keys()]).toEqual([
      'client-2',
      'client-3',
    ]);
  });

  test('take no stock', () => {
    expect(selectOnHandQty(queueChain(), 'product-1')).toBe('50.000');
  });

  test('change no balance', () => {
    expect(selectReceivables(queueChain())).toBe('900.00');
  });
});
