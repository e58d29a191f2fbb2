import { act, screen } from '@testing-library/react-native';

import OrderDetailScreen from '../../../src/screens/orders/OrderDetailScreen';
import { connectivityChanged } from '../../../src/store/connectionSlice';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
  buildOrderEvent,
  buildOrderLine,
  buildProduct,
} from '../../support/factories';
import { buildErrorResponse, createFakeServer } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import {
  buildCompletedOrder,
  buildCutLine,
  buildPartlyFulfilledOrder,
  renderOrderScreen,
} from '../../support/orderRecords';

function renderDetail(order, options) {
  return renderOrderScreen(<OrderDetailScreen />, order, options);
}

function renderUncachedDetail(response, options) {
  const server = createFakeServer({
    records: { products: [buildProduct()], contacts: [buildContact()] },
  });
  server.respond('GET /orders/order-1', response);
  return renderDetail(null, { server, ...options });
}

test('shows how much is shipped and how much remains', () => {
  renderDetail(buildPartlyFulfilledOrder());

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  expect(screen.getByText('3 to ship')).toBeOnTheScreen();
});

test('the progress bar weights lines of one unit by quantity', () => {
  const { lines } = buildCompletedOrder();
  const unshippedLine = buildOrderLine({ id: 'line-2', qty: '15.000' });

  renderDetail(buildOrder({ lines: [...lines, unshippedLine] }));

  expect(
    screen.getByRole('progressbar', { name: 'Shipped' }),
  ).toHaveAccessibilityValue({ now: 25 });
});

describe('an order of sheets, cut pieces and m²', () => {
  const areaLine = buildOrderLine({
    id: 'line-3',
    productId: 'product-2',
    qty: '200.000',
    fulfilledQty: '150.000',
  });
  const order = buildOrder({
    lines: [...buildPartlyFulfilledOrder().lines, buildCutLine(), areaLine],
  });

  test.each([
    ['en', ['2 of 5 sheets', '0 of 4 pieces', '150 of 200 m²']],
    ['zh', ['2 / 5 片', '0 / 4 片（裁切）', '150 / 200 m²']],
  ])('names the progress of each unit in %s', (language, expectedTexts) => {
    renderDetail(order, { language });

    const texts = screen.getAllByText(/\d (of|\/) \d/);
    expect(texts.map(text => text.props.children)).toEqual(expectedTexts);
  });

  test('has a progress bar per unit', () => {
    renderDetail(order);

    const bars = screen.getAllByRole('progressbar', { name: 'Shipped' });
    expect(bars.map(bar => bar.props['aria-valuenow'])).toEqual([40, 0, 75]);
  });
});

test('shows the sheets, area and weight', () => {
  renderDetail(buildOrder());

  expect(screen.getByText('5 sheets · 22.326 m² · 334.9 kg')).toBeOnTheScreen();
  expect(screen.getByText('6.70 weight cases')).toBeOnTheScreen();
});

test('lists a receipt with its author, time and method', () => {
  const receipt = buildOrderEvent({
    type: 'payment',
    createdAt: '2026-03-02T06:05:00.000000Z',
    paidAmount: '400.00',
    financeEntryId: 'entry-1',
  });

  renderDetail(buildOrder({ events: [receipt] }), {
    records: { financeEntries: [buildFinanceEntry()] },
  });

  expect(screen.getByText('Li Wei · 2 Mar 2026 14:05')).toBeOnTheScreen();
  expect(screen.getByText('Cash')).toBeOnTheScreen();
});

test('shows the warehouse role no amount', () => {
  renderDetail(buildPartlyFulfilledOrder(), { role: 'warehouse' });

  expect(screen.getByRole('button', { name: 'Ship' })).toBeOnTheScreen();
  expect(screen.queryByText(/¥|owed/)).not.toBeOnTheScreen();
});

test('loads an order outside the cache from the server', async () => {
  renderUncachedDetail({ data: buildCompletedOrder() });

  expect(await screen.findByText('SO-20260302-001')).toBeOnTheScreen();
});

test('applies a queued return to an order outside the cache', async () => {
  const payload = {
    orderId: 'order-1',
    date: '2026-03-02',
    lines: [{ lineId: 'line-1', qty: '2.000' }],
  };

  renderUncachedDetail(
    { data: buildCompletedOrder() },
    { writes: [{ type: 'returnOrder', payload }] },
  );

  expect(await screen.findByText('2 returned')).toBeOnTheScreen();
});

test('says that a deleted order is not found', async () => {
  renderUncachedDetail(buildErrorResponse(404));

  expect(await screen.findByText('Order not found')).toBeOnTheScreen();
});

test('Retry loads the order after a server error', async () => {
  const { server } = renderUncachedDetail(buildErrorResponse(500));
  await screen.findByText('Couldn’t load this');
  server.respond('GET /orders/order-1', { data: buildCompletedOrder() });

  await pressButton('Retry');

  expect(await screen.findByText('SO-20260302-001')).toBeOnTheScreen();
});

test('asks for a connection to open an order outside the cache', async () => {
  renderUncachedDetail({ data: buildCompletedOrder() }, { isOnline: false });

  expect(await screen.findByText(/isn’t on this device/)).toBeOnTheScreen();
});

test('loads an order outside the cache when the connection returns', async () => {
  const { server, store } = renderUncachedDetail(
    { data: buildCompletedOrder() },
    {
      isOnline: false,
    },
  );
  await screen.findByText(/isn’t on this device/);
  server.isReachable = true;

  await act(async () => store.dispatch(connectivityChanged(true)));

  expect(await screen.findByText('SO-20260302-001')).toBeOnTheScreen();
});

test('a quotation opens as a counter sale', async () => {
  const { getCurrentRoute } = renderDetail(buildOrder({ status: 'draft' }));

  await pressButton(/Accepted at the counter/);

  expect(getCurrentRoute()).toEqual({
    name: 'OrderForm',
    params: { kind: 'sale', orderId: 'order-1', isCounterSale: true },
  });
});

test('says why a queued shipment was refused', () => {
  const write = {
    type: 'fulfillOrder',
    status: 'failed',
    payload: {
      orderId: 'order-1',
      date: '2026-03-02',
      lines: [{ lineId: 'line-1', qty: '5.000' }],
    },
    error: {
      status: 409,
      code: 'insufficient_stock',
      message: 'Only 3 in stock',
    },
  };

  renderDetail(buildOrder(), { writes: [write] });

  expect(
    screen.getByRole('button', {
      name: 'A change wasn’t saved: Only 3 in stock',
    }),
  ).toBeOnTheScreen();
});

describe('an order that released 400.00, of which 150.00 is refunded', () => {
  function renderRefundedOrder() {
    const events = [
      buildOrderEvent({ type: 'release', paidAmount: '-400.00' }),
    ];
    renderDetail(buildOrder({ status: 'cancelled', events }), {
      records: {
        contacts: [buildContact({ availableCredit: '1000.00' })],
        financeEntries: [
          buildFinanceEntry({ type: 'refund', amount: '150.00' }),
        ],
      },
    });
  }

  test('lists the refund', () => {
    renderRefundedOrder();

    expect(screen.getByRole('button', { name: 'Refund' })).toHaveTextContent(
      /¥150.00/,
    );
  });

  test('offers to refund only the rest', () => {
    renderRefundedOrder();

    expect(
      screen.getByText('Record a refund of the ¥250.00 credit'),
    ).toBeOnTheScreen();
  });
});
