import { screen } from '@testing-library/react-native';

import FulfillmentScreen from '../../../src/screens/orders/FulfillmentScreen';
import { selectOnHandQty } from '../../../src/store/selectors/stock';
import {
  buildOrder,
  buildOrderLine,
  buildStockLevel,
} from '../../support/factories';
import { buildErrorResponse, TIMEOUT } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import {
  buildCompletedOrder,
  buildCutLine,
  buildPartlyFulfilledOrder,
  renderOrderScreen,
} from '../../support/orderRecords';
import { buildReopenOptions } from '../../support/warehouseRecords';

const ROUTE = 'POST /orders/order-1/fulfillments';
const SHEET_FIELD = 'Quantity of Clear float 6 mm';
const PIECE_FIELD = 'Quantity of Euro grey 8 mm · 1200 × 800';
const MIXED_ORDER = buildOrder({ lines: [buildOrderLine(), buildCutLine()] });
const REPEATED_PRODUCT_ORDER = buildOrder({
  lines: [buildOrderLine(), buildOrderLine({ id: 'line-2' })],
});

function renderForm(order, options) {
  return renderOrderScreen(<FulfillmentScreen />, order, options);
}

function getPostedLines(server) {
  return server.committedWrites.flatMap(write => write.data.lines);
}

test('ships the remaining quantity with one press', async () => {
  const { server, getCurrentRoute } = renderForm(buildPartlyFulfilledOrder());

  await pressButton('Confirm shipment');

  expect(getPostedLines(server)).toEqual([{ lineId: 'line-1', qty: '3.000' }]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test.each([
  ['sale', '50 → 45'],
  ['purchase', '50 → 55'],
])('a %s shows the stock as %s', async (kind, expectedText) => {
  renderForm(buildOrder({ kind }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a second line of one product continues from the stock after the first', async () => {
  renderForm(REPEATED_PRODUCT_ORDER);

  expect(await screen.findByText('45 → 40')).toBeOnTheScreen();
});

test('ships a cut-size line by the piece and omits an emptied line', async () => {
  const { server } = renderForm(MIXED_ORDER);

  await pressButton('Clear all');
  await fillField(PIECE_FIELD, '3');
  await pressButton('Confirm shipment');

  expect(getPostedLines(server)).toEqual([{ lineId: 'line-2', pieceCount: 3 }]);
});

test('an m² line can be entered in sheets', async () => {
  const line = buildOrderLine({ productId: 'product-2', qty: '22.326' });
  const { server } = renderForm(buildOrder({ lines: [line] }));

  await pressButton('sheets', 'radio');
  await fillField('Quantity of Euro grey 8 mm', '3');
  await pressButton('Confirm shipment');

  expect(getPostedLines(server)).toEqual([{ lineId: 'line-1', qty: '13.396' }]);
});

test.each([
  [PIECE_FIELD, '1.5', 'Enter a whole number.'],
  [PIECE_FIELD, '5', 'Only 4 pieces left on this order.'],
  [SHEET_FIELD, '7', 'Only 5 sheets left on this order.'],
  [SHEET_FIELD, '-1', 'Enter 0 or more.'],
  [SHEET_FIELD, 'abc', 'Enter a number.'],
  [SHEET_FIELD, '0', 'Enter a quantity for at least one line.'],
])('%s of "%s" is refused with "%s"', async (label, text, message) => {
  const { server } = renderForm(MIXED_ORDER);
  await pressButton('Clear all');

  await fillField(label, text);
  await pressButton('Confirm shipment');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('an accepted excess opens a new order after the rest is received', async () => {
  const { server, getCurrentRoute } = renderForm(
    buildOrder({ kind: 'purchase' }),
  );

  await fillField(SHEET_FIELD, '7');
  await pressButton('Put the extra 2 sheets on a new order');
  await pressButton('Receive into stock');

  expect(getPostedLines(server)).toEqual([{ lineId: 'line-1', qty: '5.000' }]);
  expect(getCurrentRoute()).toMatchObject({
    name: 'OrderForm',
    params: {
      kind: 'purchase',
      contactId: 'contact-1',
      lines: [{ productId: 'product-1', qty: '2.000', unitPrice: '180.00' }],
    },
  });
});

test('the warehouse role is told whom to ask about an excess', async () => {
  renderForm(buildOrder({ kind: 'purchase' }), { role: 'warehouse' });

  await fillField(SHEET_FIELD, '7');

  expect(
    screen.getByText('Ask purchasing for a new order for the extra 2 sheets.'),
  ).toBeOnTheScreen();
});

test('a refusal for lack of stock stays on its line until that line changes', async () => {
  const { server } = renderForm(MIXED_ORDER);
  server.respondOnce(
    ROUTE,
    buildErrorResponse(409, {
      code: 'insufficient_stock',
      message: 'Only 3 in stock',
      details: { productId: 'product-1' },
    }),
  );
  await pressButton('Confirm shipment');

  await fillField(PIECE_FIELD, '2');
  expect(screen.getByText('Only 3 in stock')).toBeOnTheScreen();

  await fillField(SHEET_FIELD, '3');
  expect(screen.queryByText('Only 3 in stock')).not.toBeOnTheScreen();
});

test('an unconfirmed shipment is not subtracted twice in the preview', async () => {
  const { server } = renderForm(buildOrder());
  server.respond(ROUTE, TIMEOUT);

  await pressButton('Confirm shipment');

  expect(screen.getByText('50 → 45')).toBeOnTheScreen();
});

test('an offline shipment lowers the stock at once', async () => {
  const { store } = renderForm(buildOrder(), { isOnline: false });

  await pressButton('Confirm shipment');

  expect(selectOnHandQty(store.getState(), 'product-1')).toBe('45.000');
});

test('a scanned quantity is spread over the lines of its product', async () => {
  const { server } = renderForm(REPEATED_PRODUCT_ORDER, {
    params: { productId: 'product-1', qty: '7.000' },
  });

  await pressButton('Confirm shipment');

  expect(getPostedLines(server)).toEqual([
    { lineId: 'line-1', qty: '5.000' },
    { lineId: 'line-2', qty: '2.000' },
  ]);
});

test('a completed order has nothing left to ship', () => {
  renderForm(buildCompletedOrder());

  expect(screen.getByText('Nothing left to ship')).toBeOnTheScreen();
});

test('explains an excess while it is typed', async () => {
  renderForm(buildOrder());

  await fillField(SHEET_FIELD, '7');

  expect(screen.getByText(/^Only 5 sheets left/)).toBeOnTheScreen();
});

test.each([
  [
    '3.000',
    '2.000',
    [
      { lineId: 'line-1', qty: '3.000' },
      { lineId: 'line-2', pieceCount: 2 },
    ],
  ],
  ['0.000', '0.960', [{ lineId: 'line-2', pieceCount: 1 }]],
])(
  'offers to ship what %s sheets and %s m² cover',
  async (sheetQty, areaQty, expectedLines) => {
    const stockLevels = [
      buildStockLevel({ qty: sheetQty }),
      buildStockLevel({ productId: 'product-2', qty: areaQty }),
    ];
    const { server } = renderForm(MIXED_ORDER, { records: { stockLevels } });

    await pressButton(/^Ship the . piece/);
    await pressButton(/later$/);
    await pressButton('Confirm shipment');

    expect(getPostedLines(server)).toEqual(expectedLines);
  },
);

test('a failed shipment reopens without a line that left the order', async () => {
  const rows = [
    { lineId: 'line-1', qty: '2' },
    { lineId: 'removed-line', qty: '3' },
  ];
  const { server } = renderForm(
    buildOrder(),
    buildReopenOptions({
      type: 'fulfillOrder',
      payload: { orderId: 'order-1', lines: rows },
      values: {
        warehouseId: 'warehouse-1',
        date: '2026-03-02',
        note: '',
        rows,
      },
    }),
  );

  await pressButton('Confirm shipment');

  expect(getPostedLines(server)).toEqual([{ lineId: 'line-1', qty: '2.000' }]);
});
