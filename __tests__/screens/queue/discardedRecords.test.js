import { screen } from '@testing-library/react-native';

import FinanceScreen from '../../../src/screens/finance/FinanceScreen';
import ToDoScreen from '../../../src/screens/home/ToDoScreen';
import FulfillmentScreen from '../../../src/screens/orders/FulfillmentScreen';
import OrderDetailScreen from '../../../src/screens/orders/OrderDetailScreen';
import OrdersScreen from '../../../src/screens/orders/OrdersScreen';
import QueueScreen from '../../../src/screens/queue/QueueScreen';
import StockScreen from '../../../src/screens/stock/StockScreen';
import { pressButton } from '../../support/formActions';
import { freezeClock } from '../../support/queuedState';
import { renderScreen } from '../../support/renderScreen';

const productId = 'discarded-product';
const contactId = 'discarded-contact';
const warehouseId = 'discarded-warehouse';
const date = '2026-03-02';

freezeClock('2026-03-02T03:00:00Z');

function renderWithDependants(Component) {
  const line = { id: 'line-1', productId, qty: '5', unitPrice: '180.00' };
  const payloadsByType = {
    createMovement: {
      id: 'movement-1',
      type: 'in',
      qty: '6',
      productId,
      warehouseId,
    },
    createOrder: {
      id: 'order-1',
      kind: 'sale',
      status: 'confirmed',
      contactId,
      warehouseId,
      lines: [line],
    },
    createFinanceEntry: {
      id: 'entry-1',
      type: 'receipt',
      amount: '100.00',
      method: 'cash',
      contactId,
    },
  };
  renderScreen(<Component />, {
    params: { orderId: 'order-1', kind: 'sale' },
    isOnline: false,
    writes: Object.entries(payloadsByType).map(([type, payload]) => ({
      type,
      payload: { ...payload, date },
    })),
  });
}

test.each([
  ['an order', 'Deleted product', OrderDetailScreen],
  ['an order', 'Deleted contact', OrderDetailScreen],
  ['an order', 'Deleted warehouse', OrderDetailScreen],
  ['the shipment form', 'Deleted product', FulfillmentScreen],
  ['the order list', 'Deleted contact', OrdersScreen],
  ['the to-do list', 'Deleted contact', ToDoScreen],
  ['the entry list', 'Deleted contact', FinanceScreen],
  ['the movement list', 'Deleted product', StockScreen],
  ['the movement list', 'Deleted warehouse', StockScreen],
  ['the queue', 'Deleted product', QueueScreen],
  ['the queue', 'Deleted contact', QueueScreen],
])(
  '%s names a discarded record "%s"',
  async (screenName, expectedName, Component) => {
    renderWithDependants(Component);

    const [text] = await screen.findAllByText(expectedName, { exact: false });

    expect(text).toBeOnTheScreen();
  },
);

test('an order has no link to a discarded record', () => {
  renderWithDependants(OrderDetailScreen);

  expect(screen.queryAllByRole('button', { name: /^Deleted/ })).toHaveLength(0);
});

test('the detail of a movement names a discarded product as its row does', async () => {
  renderWithDependants(StockScreen);

  await pressButton('Deleted product');

  expect(screen.getAllByText('Deleted product')).toHaveLength(2);
});

test('a movement of a discarded product cannot be reversed', async () => {
  renderWithDependants(StockScreen);

  await pressButton('Deleted product');

  expect(
    screen.queryByRole('button', { name: 'Reverse' }),
  ).not.toBeOnTheScreen();
});
