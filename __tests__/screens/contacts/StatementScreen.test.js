import { screen } from '@testing-library/react-native';

import StatementScreen from '../../../src/screens/contacts/StatementScreen';
import { buildContact } from '../../support/factories';
import { buildErrorResponse, createFakeServer } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const STATEMENT_ROUTE = 'GET /contacts/contact-1/statement';

const orderRow = {
  key: 'order:order-1',
  type: 'order',
  label: 'Order',
  date: '2026-03-02',
  orderId: 'order-1',
  orderNumber: 'SO-20260302-001',
  method: null,
  note: null,
  amount: '900.00',
  balance: '1000.00',
  deliveries: [
    {
      id: 'event-1',
      number: 'SO-20260302-001-1',
      date: '2026-03-03',
      amount: '540.00',
    },
  ],
};
const receiptRow = {
  ...orderRow,
  key: 'receipt:entry-1',
  type: 'receipt',
  label: 'Receipt',
  method: 'cash',
  amount: '-400.00',
  balance: '600.00',
  deliveries: [],
};
const statement = {
  openingBalance: '100.00',
  billedAmount: '900.00',
  settledAmount: '400.00',
  closingBalance: '600.00',
  deliveredBalance: '240.00',
  undeliveredBalance: '360.00',
  rows: [orderRow, receiptRow],
};

function renderStatement(response = { data: statement }, options) {
  const server = createFakeServer({ records: { contacts: [buildContact()] } });
  server.respond(STATEMENT_ROUTE, response);
  return renderScreen(<StatementScreen />, {
    server,
    params: { contactId: 'contact-1' },
    ...options,
  });
}

test('splits the closing balance into delivered and not yet delivered', async () => {
  renderStatement();

  expect(await screen.findByText('¥600.00')).toBeOnTheScreen();
  expect(screen.getByText('¥240.00')).toBeOnTheScreen();
  expect(screen.getByText('¥360.00')).toBeOnTheScreen();
});

test('a row has its change and the running balance', async () => {
  renderStatement();

  expect(
    await screen.findByRole('button', { name: 'Receipt' }),
  ).toHaveTextContent(/−¥400.00Balance ¥600.00/);
});

test('an order lists its deliveries', async () => {
  renderStatement();

  expect(await screen.findByText('Delivered 3 Mar')).toBeOnTheScreen();
  expect(screen.getByText('¥540.00')).toBeOnTheScreen();
});

test('a range without rows says so', async () => {
  renderStatement({ data: { ...statement, rows: [] } });

  expect(
    await screen.findByText('No activity in these dates'),
  ).toBeOnTheScreen();
});

test('sharing requests a PDF of the displayed range', async () => {
  const { server } = renderStatement();
  server.respond('POST /exports', buildErrorResponse(429));
  await screen.findByText('¥600.00');

  await pressButton('Share statement');
  await pressButton('Share PDF');

  const [statementRequest, exportRequest] = server.requests;
  expect(exportRequest.data).toMatchObject({
    type: 'statement',
    parameters: { contactId: 'contact-1', ...statementRequest.params },
  });
});

test('Retry loads the statement after an error', async () => {
  const { server } = renderStatement(buildErrorResponse(500));
  await screen.findByText('Retry');
  server.respond(STATEMENT_ROUTE, { data: statement });

  await pressButton('Retry');

  expect(await screen.findByText('¥600.00')).toBeOnTheScreen();
});

test('offline, says that it needs a connection', () => {
  renderStatement(undefined, { isOnline: false });

  expect(
    screen.getByText(/It loads when you’re back online/),
  ).toBeOnTheScreen();
});
