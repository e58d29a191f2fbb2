import { act, fireEvent, screen } from '@testing-library/react-native';

import OrdersScreen from '../../../src/screens/orders/OrdersScreen';
import {
  buildContact,
  buildOrder,
  buildProduct,
} from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

const SEARCH_LABEL = 'Order number or customer';
const SETTLED_FIELDS = {
  status: 'completed',
  paid: '900.00',
  outstandingAmount: '0.00',
};
const ORDERS = [
  buildOrder({ id: 'order-1', number: 'SO-1', ...SETTLED_FIELDS }),
  buildOrder({ id: 'order-2', number: 'SO-2', contactId: 'contact-2' }),
  buildOrder({ id: 'order-3', number: 'SO-3', status: 'draft' }),
  buildOrder({ id: 'order-4', number: 'PO-1', kind: 'purchase' }),
];

jest.useFakeTimers();
beforeEach(() => setWindowWidth(PHONE_WIDTH));

function renderOrders({ orders = ORDERS, params, ...options } = {}) {
  const contacts = [
    buildContact({ name: 'Eastside Windows' }),
    buildContact({ id: 'contact-2', name: 'Oakline Furniture' }),
  ];
  return renderScreen(<OrdersScreen />, {
    params: { kind: 'sale', ...params },
    records: { contacts, orders, products: [buildProduct()] },
    ...options,
  });
}

function listOrderNumbers() {
  return screen.getAllByText(/^[SP]O-/).map(element => element.props.children);
}

test.each([
  ['All', ['SO-3', 'SO-2', 'SO-1']],
  ['Draft', ['SO-3']],
  ['Unpaid', ['SO-2']],
  ['Completed', ['SO-1']],
])('the %s tab lists %j', async (tabName, expectedNumbers) => {
  renderOrders();

  await pressButton(tabName, 'tab');

  expect(listOrderNumbers()).toEqual(expectedNumbers);
});

test('selects the tab that the status parameter names', () => {
  renderOrders({ params: { status: 'confirmed' } });

  expect(screen.getByRole('tab', { name: 'Confirmed' })).toBeSelected();
});

test.each(['oakline', 'so-2'])('finds an order by "%s"', async query => {
  renderOrders();

  await fillField(SEARCH_LABEL, query);

  expect(listOrderNumbers()).toEqual(['SO-2']);
});

test('searches older orders with one request once typing pauses', async () => {
  const { server } = renderOrders({
    orders: buildHistoryRecords(buildOrder, 500, SETTLED_FIELDS),
  });
  const results = [buildOrder({ number: 'SO-2019', ...SETTLED_FIELDS })];
  server.respond('GET /orders', { data: { results, next: null } });

  await fillField(SEARCH_LABEL, 'SO-201');
  await fillField(SEARCH_LABEL, 'SO-2019');
  await act(() => jest.advanceTimersByTimeAsync(350));

  expect(await screen.findByText('SO-2019')).toBeOnTheScreen();
  expect(server.requests).toMatchObject([
    { params: { kind: 'sale', search: 'SO-2019' } },
  ]);
});

test('shows what is owed on confirmed orders only', () => {
  renderOrders();

  expect(screen.getAllByText('¥900.00 owed')).toHaveLength(1);
});

test('marks a queued order as pending', () => {
  const { id, kind, contactId, warehouseId, date, lines } = buildOrder();
  const payload = { id, kind, contactId, warehouseId, date, lines };
  renderOrders({
    orders: [],
    isOnline: false,
    writes: [{ type: 'createOrder', payload }],
  });

  expect(
    screen.getByRole('button', { name: 'No number yet · Eastside Windows' }),
  ).toHaveTextContent(/Pending/);
});

test('opens an order on its own screen on a phone', async () => {
  const { getCurrentRoute } = renderOrders();

  await pressButton('SO-2 · Oakline Furniture');

  expect(getCurrentRoute()).toEqual({
    name: 'OrderDetail',
    params: { orderId: 'order-2' },
  });
});

test('opens an order beside the list on a tablet', async () => {
  setWindowWidth(TABLET_WIDTH);
  renderOrders();

  await pressButton('SO-2 · Oakline Furniture');

  expect(screen.getByRole('heading', { name: 'SO-2' })).toBeOnTheScreen();
});

test('offers the first purchase when there is none', async () => {
  const { getCurrentRoute } = renderOrders({
    orders: [],
    params: { kind: 'purchase' },
  });

  await pressButton('Add first purchase');

  expect(getCurrentRoute()).toEqual({
    name: 'OrderForm',
    params: { kind: 'purchase' },
  });
});

describe('the detail pane of the Draft tab', () => {
  function renderDrafts() {
    setWindowWidth(TABLET_WIDTH);
    return renderOrders({
      orders: [
        ...ORDERS,
        buildOrder({ id: 'order-5', number: 'SO-5', status: 'draft' }),
      ],
      params: { status: 'draft' },
      isOnline: false,
    });
  }

  test('keeps a draft after it is confirmed', async () => {
    renderDrafts();

    await pressButton('Confirm');

    expect(screen.getByRole('heading', { name: 'SO-5' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ship' })).toBeOnTheScreen();
  });

  test('moves to the next draft after a deletion', async () => {
    renderDrafts();
    await pressButton('More actions');
    await pressButton('Delete draft');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'SO-3' })).toBeOnTheScreen();
  });

  test('moves to the first order of another tab', async () => {
    renderDrafts();

    await pressButton('Completed', 'tab');

    expect(screen.getByRole('heading', { name: 'SO-1' })).toBeOnTheScreen();
  });
});

test('Hide costs masks every amount of a purchase, in the list and its detail', async () => {
  setWindowWidth(TABLET_WIDTH);
  renderOrders({ params: { kind: 'purchase' } });

  fireEvent.press(screen.getAllByRole('button', { name: 'Hide costs' })[0]);

  expect(screen.getByText('•••• owed')).toBeOnTheScreen();
  expect(screen.getByText('5 sheets × ••••')).toBeOnTheScreen();
  expect(screen.queryByText(/¥/)).not.toBeOnTheScreen();
});

test('Hide balances leaves the total of a sale, but not what is owed on it', async () => {
  renderOrders({ role: 'sales' });

  await pressButton('Hide balances');

  const row = screen.getByRole('button', { name: /SO-2/ });
  expect(row).toHaveTextContent(/¥900.00/);
  expect(row).not.toHaveTextContent(/owed/);
});

test('with balances hidden, the detail pane opens no sale by itself', async () => {
  setWindowWidth(TABLET_WIDTH);
  renderOrders({ role: 'sales' });
  await pressButton('Hide balances');

  await pressButton('Unpaid', 'tab');

  expect(screen.queryByRole('heading', { name: /^SO-/ })).not.toBeOnTheScreen();
});
