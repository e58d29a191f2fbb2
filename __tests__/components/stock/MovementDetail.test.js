import { screen } from '@testing-library/react-native';

import MovementDetail from '../../../src/components/stock/MovementDetail';
import {
  buildMovement,
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const PURCHASE_FIELDS = { sourceType: 'purchase', sourceId: 'order-1' };

function renderDetail(fields, role) {
  const movement = buildMovement(fields);
  return renderScreen(
    <MovementDetail movement={movement} onClose={jest.fn()} />,
    {
      role,
      records: {
        warehouses: [buildWarehouse()],
        products: [buildProduct()],
        stockLevels: [buildStockLevel({ qty: '70.000' })],
        movements: [movement],
      },
    },
  );
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test('shows the unit cost', () => {
  renderDetail();

  expect(screen.getByText('¥120.00/sheet')).toBeOnTheScreen();
});

test('has no cost rows for a movement without cost fields', () => {
  renderDetail({ unitCost: undefined, costAmount: undefined }, 'warehouse');

  expect(screen.queryByText(/Unit cost|Stock value/)).not.toBeOnTheScreen();
});

test('shows when a backdated movement was recorded', () => {
  renderDetail({ date: '2026-02-27' });

  expect(screen.getByText('27 Feb 2026')).toBeOnTheScreen();
  expect(screen.getByText('2 Mar 2026 10:00')).toBeOnTheScreen();
});

test('opens the source order', async () => {
  const { getCurrentRoute } = renderDetail(PURCHASE_FIELDS);

  await pressButton('Open order');

  expect(getCurrentRoute()).toEqual({
    name: 'OrderDetail',
    params: { orderId: 'order-1' },
  });
});

test('does not link the sales role to a purchase order', () => {
  renderDetail(PURCHASE_FIELDS, 'sales');

  expect(queryButton('Open order')).not.toBeOnTheScreen();
});

test('previews the stock after a reversal', async () => {
  renderDetail({ sourceType: 'breakage', type: 'adjust', qty: '-2.000' });

  await pressButton('Reverse');

  expect(screen.getByText('70 → 72')).toBeOnTheScreen();
});

test('posts a reversal with its reason', async () => {
  const { server } = renderDetail({}, 'warehouse');

  await pressButton('Reverse');
  await fillField('Reason', 'Wrong rack');
  await pressButton('Reverse movement');

  expect(server.committedWrites).toMatchObject([
    { url: '/movements/movement-1/reverse', data: { note: 'Wrong rack' } },
  ]);
});

test.each([
  ['a transfer', { sourceType: 'transfer' }, 'owner'],
  [
    'a damaged return',
    { sourceType: 'breakage', sourceId: 'order-1' },
    'owner',
  ],
  ['a reversal', { reversesId: 'movement-0' }, 'owner'],
  ['a reversed scan', { isReversed: true }, 'owner'],
  ['the sales role', {}, 'sales'],
])('offers no reversal for %s', (_description, fields, role) => {
  renderDetail(fields, role);

  expect(queryButton('Reverse')).not.toBeOnTheScreen();
});
