import { selectContactById } from '../../../src/store/selectors/contacts';
import { selectOrderById } from '../../../src/store/selectors/orders';
import {
  selectMovements,
  selectOnHandQty,
} from '../../../src/store/selectors/stock';
import {
  buildOrder,
  buildOrderLine,
  buildProduct,
} from '../../support/factories';
import { buildState, queueWrites } from '../../support/queuedState';

function buildLineWrite(type, lineFields, fields) {
  return [
    type,
    {
      orderId: 'order-1',
      lines: [{ lineId: 'line-1', ...lineFields }],
      ...fields,
    },
  ];
}

const shipAll = buildLineWrite('fulfillOrder', { qty: '5' }, { id: 'event-2' });
const shipTwo = buildLineWrite('fulfillOrder', { qty: '2' });
const returnTwo = buildLineWrite('returnOrder', { qty: '2' });
const reversal = [
  'reverseFulfillment',
  { orderId: 'order-1', fulfillmentId: 'event-2' },
];

const selectOrder = state => selectOrderById(state, 'order-1');

test('a partial shipment advances its line and leaves the order confirmed', () => {
  expect(selectOrder(queueWrites(buildState(), [shipTwo]))).toMatchObject({
    status: 'confirmed',
    lines: [{ fulfilledQty: '2.000', fulfilledAmount: '360.00' }],
  });
});

test('a full shipment completes the order', () => {
  expect(selectOrder(queueWrites(buildState(), [shipAll])).status).toBe(
    'completed',
  );
});

test('the movement of a shipment names its order', () => {
  expect(selectMovements(queueWrites(buildState(), [shipTwo]))).toMatchObject([
    { qty: '-2.000', sourceType: 'sale', sourceNumber: 'SO-20260302-001' },
  ]);
});

test('a failed shipment marks the order and leaves its progress', () => {
  expect(
    selectOrder(queueWrites(buildState(), [[...shipAll, 'failed']])),
  ).toMatchObject({
    syncStatus: 'failed',
    status: 'confirmed',
    lines: [{ fulfilledQty: '0.000' }],
  });
});

test('a shipment by the warehouse role adds no amount field', () => {
  const state = queueWrites(buildState({}, 'warehouse'), [shipTwo]);

  expect(JSON.stringify(selectOrder(state))).not.toMatch(/amount|total|paid/i);
});

test.each([
  ['a shipment', 'sale', [shipAll], '45.000'],
  [
    'a shipment above the remaining quantity',
    'sale',
    [shipTwo, shipAll],
    '48.000',
  ],
  ['a goods receipt', 'purchase', [shipAll], '55.000'],
  ['a customer return', 'sale', [shipAll, returnTwo], '47.000'],
  [
    'a damaged return',
    'sale',
    [shipAll, buildLineWrite('returnOrder', { qty: '2', isDamaged: true })],
    '45.000',
  ],
  ['a supplier return', 'purchase', [shipAll, returnTwo], '53.000'],
  ['a reversed shipment', 'sale', [shipAll, reversal], '50.000'],
  ['a reversed goods receipt', 'purchase', [shipAll, reversal], '50.000'],
])('stock after %s', (name, kind, writes, expected) => {
  const state = queueWrites(
    buildState({ orders: [buildOrder({ kind })] }),
    writes,
  );

  expect(selectOnHandQty(state, 'product-1')).toBe(expected);
});

test('a cut line ships by the piece', () => {
  const line = buildOrderLine({
    widthMm: 425,
    heightMm: 308,
    pieceCount: 10,
    qty: '1.309',
  });
  const records = {
    products: [buildProduct({ unit: 'm2' })],
    orders: [buildOrder({ lines: [line] })],
  };

  const state = queueWrites(buildState(records), [
    buildLineWrite('fulfillOrder', { pieceCount: 4 }),
  ]);

  expect(selectOrder(state).lines[0]).toMatchObject({
    fulfilledPieceCount: 4,
    fulfilledQty: '0.524',
  });
});

test.each([
  ['a cut size', { widthMm: 425, heightMm: 308, pieceCount: 10 }, { qty: '2' }],
  ['a plain line', {}, { pieceCount: 4 }],
])(
  'a shipment has no effect once another device makes its line %s',
  (name, lineFields, request) => {
    const order = buildOrder({ lines: [buildOrderLine(lineFields)] });

    const state = queueWrites(buildState({ orders: [order] }), [
      buildLineWrite('fulfillOrder', request),
    ]);

    expect(selectMovements(state)).toEqual([]);
  },
);

test('whole sheets shipped one at a time complete an m² line', () => {
  const records = {
    products: [buildProduct({ unit: 'm2' })],
    orders: [buildOrder({ lines: [buildOrderLine({ qty: '13.396' })] })],
  };
  const write = buildLineWrite('fulfillOrder', { qty: '4.465' });

  expect(
    selectOrder(queueWrites(buildState(records), [write, write, write])).status,
  ).toBe('completed');
});

test('a return is credited at the price of the line', () => {
  expect(
    selectOrder(queueWrites(buildState(), [shipAll, returnTwo])),
  ).toMatchObject({ adjustmentAmount: '-360.00', outstandingAmount: '540.00' });
});

test('a reversal reopens the order', () => {
  expect(
    selectOrder(queueWrites(buildState(), [shipAll, reversal])),
  ).toMatchObject({
    status: 'confirmed',
    lines: [{ fulfilledQty: '0.000', fulfilledAmount: '0.00' }],
    events: [{ isReversed: true }, { type: 'reversal', reversesId: 'event-2' }],
  });
});

test('a reversal after a return changes nothing, since the server refuses it', () => {
  expect(
    selectOrder(queueWrites(buildState(), [shipAll, returnTwo, reversal]))
      .status,
  ).toBe('completed');
});

test('a reversal of cut pieces takes back their share of the amount', () => {
  const line = buildOrderLine({
    qty: '0.015',
    widthMm: 50,
    heightMm: 30,
    pieceCount: 10,
  });
  const state = queueWrites(
    buildState({ orders: [buildOrder({ lines: [line] })] }),
    [
      buildLineWrite('fulfillOrder', { pieceCount: 1 }),
      buildLineWrite('fulfillOrder', { pieceCount: 1 }, { id: 'event-2' }),
      reversal,
    ],
  );

  expect(selectOrder(state).lines[0].fulfilledAmount).toBe('90.00');
});

test('cancelling a closed order after its reversal keeps the closing credit', () => {
  const state = queueWrites(buildState(), [
    buildLineWrite('fulfillOrder', { qty: '2' }, { id: 'event-2' }),
    ['closeOrder', { orderId: 'order-1' }],
    reversal,
    ['cancelOrder', { orderId: 'order-1' }],
  ]);

  expect(selectOrder(state).adjustmentAmount).toBe('-540.00');
  expect(selectContactById(state, 'contact-1').balance).toBe('0.00');
});

describe('closing a part-shipped order', () => {
  const queueClosing = () =>
    queueWrites(buildState(), [
      shipTwo,
      ['closeOrder', { orderId: 'order-1' }],
    ]);

  test('cancels the remainder', () => {
    expect(selectOrder(queueClosing())).toMatchObject({
      status: 'completed',
      lines: [{ cancelledQty: '3.000' }],
    });
  });

  test('leaves only the shipped part owed', () => {
    expect(selectContactById(queueClosing(), 'contact-1').balance).toBe(
      '360.00',
    );
  });
});
