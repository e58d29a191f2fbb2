import { act, screen } from '@testing-library/react-native';

import { TabContext } from '../../../src/hooks/useScreenPlacement';
import HomeScreen from '../../../src/screens/home/HomeScreen';
import { requestSync } from '../../../src/store/syncThunks';
import {
  buildContact,
  buildFinanceEntry,
  buildMovement,
  buildOrder,
  buildOrderLine,
  buildProduct,
  buildStockLevel,
} from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { freezeClock } from '../../support/queuedState';
import { renderScreen } from '../../support/renderScreen';

freezeClock('2027-01-08T15:59:00Z');

const TAB_CONTEXT = { menuRoutes: [{ name: 'Reports', icon: 'chart-bar' }] };
const PURCHASE = buildOrder({
  id: 'order-2',
  kind: 'purchase',
  number: 'PO-20260302-001',
  contactId: 'contact-2',
});
const RECORDS = {
  products: [buildProduct({ lowStock: '60.000' })],
  stockLevels: [buildStockLevel()],
  movements: [buildMovement()],
  contacts: [
    buildContact({ balance: '500.00' }),
    buildContact({
      id: 'contact-2',
      kind: 'supplier',
      name: 'Northern Float',
      balance: '2100.00',
    }),
  ],
  orders: [buildOrder()],
  dailyTotals: [
    { date: '2027-01-08', salesAmount: '900.00', purchasesAmount: '7000.00' },
  ],
};

function HomeTab() {
  return (
    <TabContext value={TAB_CONTEXT}>
      <HomeScreen />
    </TabContext>
  );
}

function renderHome({ records, ...options } = {}) {
  return renderScreen(<HomeTab />, {
    records: { ...RECORDS, ...records },
    ...options,
  });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test.each([
  ['owner', 'Scan out', 'Scan', { type: 'out' }],
  ['owner', 'New sale', 'OrderForm', { kind: 'sale' }],
  ['sales', 'Record receipt', 'FinanceEntryForm', { type: 'receipt' }],
  ['purchaser', 'New purchase', 'OrderForm', { kind: 'purchase' }],
  ['warehouse', 'Scan in', 'Scan', { type: 'in' }],
  [
    'owner',
    'Sales today, ¥900.00',
    'Report',
    { type: 'sales', preset: 'today' },
  ],
  [
    'owner',
    'Purchases today, ¥7,000.00',
    'Report',
    { type: 'purchases', preset: 'today' },
  ],
  ['owner', 'Receivables, ¥500.00', 'Finance', { tab: 'receivables' }],
  ['owner', 'Payables, ¥2,100.00', 'Finance', { tab: 'payables' }],
  ['owner', 'Low stock, 1 product', 'Products', { filter: 'lowStock' }],
  ['warehouse', 'To ship, 1 order', 'ToDo', { type: 'ship' }],
  ['warehouse', 'Riverside Glazing', 'OrderDetail', { orderId: 'order-1' }],
  ['owner', 'Reports', 'Reports', undefined],
])('for the %s role, "%s" opens %s', async (role, label, name, params) => {
  const { getCurrentRoute } = renderHome({ role });

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name, params });
});

describe('tiles', () => {
  test.each([
    ['sales', /Purchases today|Payables/],
    ['purchaser', /Sales today|Receivables/],
    ['warehouse', /¥/],
  ])('the %s role does not see %s', (role, pattern) => {
    renderHome({ role });

    expect(screen.queryAllByText(pattern)).toEqual([]);
  });

  test('the cost mask hides purchases and payables, but not sales', async () => {
    renderHome();

    await pressButton('Hide costs');

    expect(queryButton('Purchases today, ••••')).toBeOnTheScreen();
    expect(queryButton('Payables, ••••')).toBeOnTheScreen();
    expect(queryButton('Sales today, ¥900.00')).toBeOnTheScreen();
  });

  test('the first sync attempt after midnight starts a new day, also offline', async () => {
    const { store } = renderHome({ isOnline: false });

    Date.now.mockReturnValue(Date.parse('2027-01-08T16:00:00Z'));
    await act(() => store.dispatch(requestSync()));

    expect(screen.getByText('Offline · Sat 9 Jan')).toBeOnTheScreen();
    expect(queryButton('Sales today, ¥0.00')).toBeOnTheScreen();
  });

  test('no figure is shown before the first sync', () => {
    renderHome({ isSynced: false });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryAllByText(/¥/)).toEqual([]);
  });
});

describe('to-dos', () => {
  const levelWithoutCost = buildStockLevel({
    avgCost: '0.00',
    stockValue: '0.00',
  });

  test('an order shows its remaining sheets and area separately', () => {
    const lines = [
      buildOrderLine({ fulfilledQty: '2.000' }),
      buildOrderLine({ id: 'line-2', productId: 'product-2', qty: '14.400' }),
    ];
    const products = [
      buildProduct(),
      buildProduct({ id: 'product-2', unit: 'm2' }),
    ];

    renderHome({ records: { products, orders: [buildOrder({ lines })] } });

    expect(screen.getByText('3 sheets')).toBeOnTheScreen();
    expect(screen.getByText('14.400 m²')).toBeOnTheScreen();
  });

  test('many sales do not hide a purchase', () => {
    const orders = [...buildHistoryRecords(buildOrder, 20), PURCHASE];

    renderHome({ records: { orders } });

    expect(screen.getByText('Receive PO-20260302-001')).toBeOnTheScreen();
  });

  test('"View all" opens the to-dos that do not fit', async () => {
    const orders = buildHistoryRecords(buildOrder, 7);
    const { getCurrentRoute } = renderHome({ records: { orders } });

    await pressButton('View all');

    expect(getCurrentRoute().name).toBe('ToDo');
  });

  test.each([
    ['StockCount', buildStockLevel({ needsRecount: true })],
    ['Revaluation', levelWithoutCost],
  ])('a stock level that needs a %s opens it', async (name, level) => {
    const { getCurrentRoute } = renderHome({
      records: { stockLevels: [level] },
    });

    await pressButton('Clear float 6 mm');

    expect(getCurrentRoute()).toEqual({
      name,
      params: { productId: 'product-1', warehouseId: 'warehouse-1' },
    });
  });

  test('the purchaser is not asked to set a cost', () => {
    renderHome({
      role: 'purchaser',
      records: { stockLevels: [levelWithoutCost] },
    });

    expect(screen.queryByText(/Set the cost/)).not.toBeOnTheScreen();
  });
});

describe('recent activity', () => {
  test('merges orders, movements and entries, newest first', async () => {
    renderHome({
      records: {
        financeEntries: [
          buildFinanceEntry({ createdAt: '2027-01-08T01:00:00Z' }),
        ],
        orders: [buildOrder({ createdAt: '2027-01-08T02:00:00Z' })],
        movements: [buildMovement({ createdAt: '2027-01-08T03:00:00Z' })],
      },
    });

    await pressButton('Recent activity', 'tab');

    expect(
      screen
        .getAllByText(/^(Stock in|SO-|Receipt)/)
        .map(text => text.props.children),
    ).toEqual([
      'Stock in · 2 Mar 2026',
      'SO-20260302-001 · 2 Mar 2026',
      'Receipt · Cash',
    ]);
  });

  test('the cost mask hides what a supplier was billed and paid', async () => {
    const payment = buildFinanceEntry({
      type: 'payment',
      direction: 'out',
      amount: '6543.00',
    });
    renderHome({
      records: {
        orders: [{ ...PURCHASE, total: '6543.00' }],
        financeEntries: [payment],
      },
    });
    await pressButton('Recent activity', 'tab');
    expect(screen.getAllByText(/6,543/)).toHaveLength(2);

    await pressButton('Hide costs');

    expect(screen.queryAllByText(/6,543/)).toEqual([]);
  });
});

describe('first steps', () => {
  test('a new company starts by adding a product', async () => {
    const { getCurrentRoute } = renderScreen(<HomeTab />);

    await pressButton('Add your first glass');

    expect(getCurrentRoute().name).toBe('ProductForm');
  });

  test('a product completes the first step', () => {
    renderScreen(<HomeTab />, { records: { products: [buildProduct()] } });

    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  test('a company that trades without employees has none', () => {
    renderHome();

    expect(screen.queryByText('First steps')).not.toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    renderScreen(<HomeTab />);

    await pressButton('Hide first steps');

    expect(screen.queryByText('First steps')).not.toBeOnTheScreen();
  });
});
