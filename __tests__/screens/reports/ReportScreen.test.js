import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import ReportScreen from '../../../src/screens/reports/ReportScreen';
import { requestSync } from '../../../src/store/syncThunks';
import { buildOrder } from '../../support/factories';
import { buildErrorResponse, createFakeServer } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { freezeClock } from '../../support/queuedState';
import { renderScreen } from '../../support/renderScreen';
import {
  buildDayRow,
  buildRangeReport,
  buildSalesResponse,
} from '../../support/reportResponses';

freezeClock('2027-01-08T06:05:00Z');

function renderReport({
  type = 'sales',
  preset,
  response = buildSalesResponse,
  isOnline,
} = {}) {
  const server = createFakeServer();
  server.respond(`GET /reports/${type.replace('_', '-')}`, response);
  return renderScreen(<ReportScreen />, {
    server,
    isOnline,
    params: { type, preset },
  });
}

async function renderLoadedReport(options) {
  const context = renderReport(options);
  await screen.findByText('Amount');
  return context;
}

function buildOneDayResponse(figures) {
  return {
    data: buildRangeReport({
      rows: [buildDayRow('2027-01-08', figures)],
      totals: figures,
    }),
  };
}

test('compares the total with the previous period', async () => {
  await renderLoadedReport();

  expect(screen.getByText('+20%')).toBeOnTheScreen();
  expect(
    screen.getByText('vs ¥1,000.00 · 10 Nov – 9 Dec 2026'),
  ).toBeOnTheScreen();
});

test('the largest bar is selected at first', async () => {
  await renderLoadedReport();

  expect(
    screen.getByRole('button', { name: '6 Jan 2027, ¥900.00' }),
  ).toBeSelected();
});

test('pressing a day without trade shows its value', async () => {
  await renderLoadedReport();

  await pressButton('7 Jan 2027, ¥0.00');

  expect(
    screen.getByText('¥0.00', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('dragging past the end of the chart selects its last bar', async () => {
  await renderLoadedReport();
  const lastBar = screen.getByRole('button', { name: /^8 Jan 2027/ });
  fireEvent(lastBar, 'layout', { nativeEvent: { layout: { width: 300 } } });

  act(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { x: 10 },
      { x: 20 },
      { x: 310 },
    ]),
  );

  expect(lastBar).toBeSelected();
});

test('a single day is charted with the six days before it', async () => {
  const { server } = await renderLoadedReport({ preset: 'today' });

  expect(server.requests.map(request => request.params)).toEqual([
    { startDate: '2027-01-08', endDate: '2027-01-08', groupBy: 'day' },
    { startDate: '2027-01-02', endDate: '2027-01-08', groupBy: 'day' },
    { startDate: '2027-01-08', endDate: '2027-01-08', groupBy: 'product' },
  ]);
});

test('the table ends with its total', async () => {
  await renderLoadedReport();

  expect(screen.getByLabelText('Total, ¥1,200.00')).toBeOnTheScreen();
});

test('a tab regroups the table', async () => {
  await renderLoadedReport();

  await pressButton('Customer', 'tab');

  expect(
    await screen.findByLabelText('Riverside Glazing, ¥1,200.00'),
  ).toBeOnTheScreen();
});

test('a product row opens the product', async () => {
  const { getCurrentRoute } = await renderLoadedReport();

  await pressButton('Clear float 6 mm, ¥900.00');

  expect(getCurrentRoute()).toEqual({
    name: 'ProductDetail',
    params: { productId: 'product-1' },
  });
});

test('a table of 10,000 rows renders only the first ones', async () => {
  const rows = Array.from({ length: 10000 }, (_, index) => ({
    key: `product-${index}`,
    label: `Glass ${index}`,
    amount: '1.00',
  }));
  const tableResponse = {
    data: buildRangeReport({ rows, totals: { amount: '10000.00' } }),
  };

  await renderLoadedReport({
    response: request =>
      request.params.groupBy === 'product'
        ? tableResponse
        : buildSalesResponse(request),
  });

  expect(screen.getAllByText(/^Glass \d+$/).length).toBeLessThan(100);
});

test('a sale below cost has a negative margin', async () => {
  const figures = {
    revenue: '100.00',
    cost: '130.00',
    grossProfit: '-30.00',
    marginPercent: '-30.0',
  };

  await renderLoadedReport({
    type: 'gross_profit',
    response: buildOneDayResponse(figures),
  });

  expect(screen.getByLabelText('Total, −¥30.00')).toHaveTextContent(/−30\.0%/);
});

test('values stock at a picked date', async () => {
  const rows = [
    { key: 'warehouse-1', label: 'Main warehouse', stockValue: '6000.00' },
  ];
  const { server } = await renderLoadedReport({
    type: 'stock_value',
    response: { data: { rows, totals: { stockValue: '6000.00' } } },
  });

  await pressButton('Custom');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-11-15');
  await screen.findByText('Amount');

  expect(server.requests.at(-1).params).toEqual({ date: '2026-11-15' });
});

test('a period without trade has an empty state', async () => {
  renderReport({ response: buildOneDayResponse({ amount: '0.00' }) });

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

test('the cost mask hides every figure of a purchases report', async () => {
  await renderLoadedReport({ type: 'purchases' });

  await pressButton('Hide costs');

  expect(screen.queryAllByText(/¥/, { includeHiddenElements: true })).toEqual(
    [],
  );
});

test('a sync with changes refreshes the figures', async () => {
  const { server, store } = await renderLoadedReport();
  server.respond(
    'GET /reports/sales',
    buildOneDayResponse({ amount: '2100.00' }),
  );
  server.saveRecords({ orders: [buildOrder()] });

  await act(() => store.dispatch(requestSync()));

  expect(await screen.findByLabelText('Total, ¥2,100.00')).toBeOnTheScreen();
});

test('Retry loads the report after a server error', async () => {
  const { server } = renderReport({ response: buildErrorResponse(500) });
  await screen.findByText('Couldn’t load this');
  server.respond('GET /reports/sales', buildSalesResponse);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Total, ¥1,200.00')).toBeOnTheScreen();
});

test('a report opened offline loads after reconnecting', async () => {
  const { server, store } = renderReport({ isOnline: false });
  await screen.findByText(/Reports need a connection/);

  server.isReachable = true;
  await act(() => store.dispatch(requestSync()));

  expect(await screen.findByLabelText('Total, ¥1,200.00')).toBeOnTheScreen();
});

test('a loaded report stays readable offline, with its time', async () => {
  const { server, store } = await renderLoadedReport();

  server.isReachable = false;
  await act(() => store.dispatch(requestSync()));

  expect(
    screen.getByText(/These figures are from 8 Jan 2027 14:05/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, ¥1,200.00')).toBeOnTheScreen();
});
