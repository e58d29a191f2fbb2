import { fireEvent, screen } from '@testing-library/react-native';

import ProductsScreen from '../../../src/screens/products/ProductsScreen';
import { buildProduct, buildStockLevel } from '../../support/factories';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

const records = {
  products: [
    buildProduct(),
    buildProduct({
      id: 'product-2',
      name: 'Low-iron 10 mm',
      sku: 'LI-10-3660',
      barcode: null,
      thicknessMm: '10.00',
      widthMm: 3660,
      heightMm: 2140,
      lowStock: '10.000',
    }),
    buildProduct({
      id: 'product-3',
      name: 'Old mirror',
      sku: 'MR-4-1830',
      barcode: null,
      archived: true,
    }),
  ],
  stockLevels: [
    buildStockLevel(),
    buildStockLevel({ productId: 'product-2', qty: '8.000' }),
  ],
};

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Name, SKU or barcode'), query);
}

function getListedSkus() {
  return screen
    .queryAllByText(/^[A-Z]{2}-\d+-\d+$/)
    .map(element => element.props.children);
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('a row shows the name, dimensions, SKU and on-hand quantity', () => {
  renderScreen(<ProductsScreen />, { records });

  expect(
    screen.getByRole('button', { name: 'Clear float 6 mm' }),
  ).toHaveTextContent('Clear float 6 mm6 mm · 2440 × 1830CL-6-244050 sheets');
});

test.each(['clear float', 'cl-6', '6901234567892', '6mm 2440'])(
  'finds a product by "%s"',
  query => {
    renderScreen(<ProductsScreen />, { records });

    enterQuery(query);

    expect(getListedSkus()).toEqual(['CL-6-2440']);
  },
);

test('names a query that has no result', () => {
  renderScreen(<ProductsScreen />, { records });

  enterQuery('plywood');

  expect(screen.getByText('Nothing matches “plywood”.')).toBeOnTheScreen();
});

test('omits archived products by default', () => {
  renderScreen(<ProductsScreen />, { records });

  expect(getListedSkus()).toEqual(['CL-6-2440', 'LI-10-3660']);
});

test('the Archived filter lists archived products', () => {
  renderScreen(<ProductsScreen />, { records });

  pressButton('Archived');

  expect(getListedSkus()).toEqual(['MR-4-1830']);
});

test('filters by thickness', () => {
  renderScreen(<ProductsScreen />, { records });

  pressButton('Thickness');
  pressButton('10 mm');

  expect(getListedSkus()).toEqual(['LI-10-3660']);
});

test('starts a purchase order from the low-stock list', () => {
  const { getCurrentRoute } = renderScreen(<ProductsScreen />, {
    records,
    params: { filter: 'lowStock' },
  });

  pressButton('Order 1 product');

  expect(getCurrentRoute()).toEqual({
    name: 'OrderForm',
    params: { kind: 'purchase', lines: [{ productId: 'product-2' }] },
  });
});

test('offers the sales role no purchase order', () => {
  renderScreen(<ProductsScreen />, { records, role: 'sales' });

  pressButton('Low stock 1');

  expect(screen.queryByText('Order 1 product')).not.toBeOnTheScreen();
});

test('marks a product with a queued stock-in as pending', () => {
  const payload = {
    id: 'movement-1',
    productId: 'product-1',
    warehouseId: 'warehouse-1',
    type: 'in',
    qty: '5.000',
    date: '2026-03-02',
  };

  renderScreen(<ProductsScreen />, {
    records,
    isOnline: false,
    writes: [{ type: 'createMovement', payload }],
  });

  expect(
    screen.getByRole('button', { name: 'Clear float 6 mm' }),
  ).toHaveTextContent(/55 sheets.*Pending/);
});

test('the empty state opens Import for the owner', () => {
  const { getCurrentRoute } = renderScreen(<ProductsScreen />);

  pressButton('Import from a spreadsheet');

  expect(getCurrentRoute()).toEqual({
    name: 'Import',
    params: { type: 'products' },
  });
});

test('the empty state offers other roles only to add a product', () => {
  renderScreen(<ProductsScreen />, { role: 'warehouse' });

  expect(screen.getByText('Add first product')).toBeOnTheScreen();
  expect(screen.queryByText('Import from a spreadsheet')).not.toBeOnTheScreen();
});

test('shows skeleton rows before the first sync', () => {
  renderScreen(<ProductsScreen />, { isSynced: false });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('offers Retry when the first sync has no connection', () => {
  renderScreen(<ProductsScreen />, { isSynced: false, isOnline: false });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a row pushes the product detail on a phone', () => {
  const { getCurrentRoute } = renderScreen(<ProductsScreen />, { records });

  pressButton('Low-iron 10 mm');

  expect(getCurrentRoute()).toEqual({
    name: 'ProductDetail',
    params: { productId: 'product-2' },
  });
});

test('a row fills the detail pane on a tablet', () => {
  setWindowWidth(TABLET_WIDTH);
  renderScreen(<ProductsScreen />, { records });

  pressButton('Low-iron 10 mm');

  expect(
    screen.getByRole('heading', { name: 'Low-iron 10 mm' }),
  ).toBeOnTheScreen();
});
