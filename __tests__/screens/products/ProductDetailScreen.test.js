import { fireEvent, screen } from '@testing-library/react-native';

import ProductDetailScreen from '../../../src/screens/products/ProductDetailScreen';
import {
  buildMovement,
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from '../../support/factories';
import { renderScreen } from '../../support/renderScreen';

const records = {
  products: [buildProduct()],
  warehouses: [
    buildWarehouse(),
    buildWarehouse({ id: 'warehouse-2', name: 'Shop floor' }),
  ],
  stockLevels: [
    buildStockLevel({ qty: '55.000', stockValue: '7150.00' }),
    buildStockLevel({
      warehouseId: 'warehouse-2',
      qty: '15.000',
      stockValue: '1950.00',
    }),
  ],
};

function renderDetail(options) {
  return renderScreen(<ProductDetailScreen />, {
    records,
    params: { productId: 'product-1' },
    ...options,
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openDetailsTab() {
  fireEvent.press(screen.getByRole('tab', { name: 'Details' }));
}

test('shows the on-hand total with its area and weight', () => {
  renderDetail();

  expect(screen.getByText('70 sheets')).toBeOnTheScreen();
  expect(screen.getByText('312.564 m² · 4,688.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('93.77 weight cases')).toBeOnTheScreen();
});

test('shows the owner the average cost across warehouses', () => {
  renderDetail();

  expect(screen.getByText('¥130.00')).toBeOnTheScreen();
});

test('the eye toggle masks every amount except the sale price', () => {
  renderDetail();
  openDetailsTab();

  pressButton('Hide costs');

  expect(
    screen.getAllByText(/¥/).map(element => element.props.children),
  ).toEqual(['¥180.00', '¥180.00/sheet']);
});

test('shows the warehouse role no price field', () => {
  renderDetail({ role: 'warehouse' });

  openDetailsTab();

  expect(screen.getByText('Barcode')).toBeOnTheScreen();
  expect(screen.queryAllByText(/¥|price|cost|value/i)).toEqual([]);
});

test('shows the sales role the sale price and no cost', () => {
  renderDetail({ role: 'sales' });

  openDetailsTab();

  expect(screen.getByText('¥180.00')).toBeOnTheScreen();
  expect(screen.queryAllByText(/purchase price|cost|value/i)).toEqual([]);
});

test('offers only the owner to edit', () => {
  renderDetail({ role: 'purchaser' });

  expect(screen.queryByLabelText('Edit product')).not.toBeOnTheScreen();
});

test('Stock out opens the scanner with the product', () => {
  const { getCurrentRoute } = renderDetail();

  pressButton('Stock out');

  expect(getCurrentRoute()).toEqual({
    name: 'Scan',
    params: { type: 'out', productId: 'product-1' },
  });
});

test('lists a transfer once', () => {
  const movements = [
    buildMovement({
      type: 'transfer_out',
      sourceType: 'transfer',
      qty: '-15.000',
      counterpartWarehouseId: 'warehouse-2',
    }),
    buildMovement({
      id: 'movement-2',
      type: 'transfer_in',
      sourceType: 'transfer',
      qty: '15.000',
      warehouseId: 'warehouse-2',
      counterpartWarehouseId: 'warehouse-1',
    }),
  ];

  renderDetail({ records: { ...records, movements } });

  expect(screen.getAllByText(/^Main warehouse → Shop floor/)).toHaveLength(1);
});

test('refuses to archive a product with stock', async () => {
  const { server } = renderDetail();

  pressButton('More actions');
  pressButton('Archive');

  expect(
    await screen.findByText(/^70 sheets still in stock/),
  ).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('archives a product without stock after a confirmation', async () => {
  const { server } = renderDetail({ records: { products: [buildProduct()] } });
  pressButton('More actions');
  pressButton('Archive');
  await screen.findByText('Archive this product?');

  pressButton('Archive');

  await screen.findByText('Product archived');
  expect(server.committedWrites).toMatchObject([
    { url: '/products/product-1', data: { archived: true } },
  ]);
});

test('restores an archived product', async () => {
  const { server } = renderDetail({
    records: { products: [buildProduct({ archived: true })] },
  });

  pressButton('Restore');

  await screen.findByText('Product restored');
  expect(server.committedWrites).toMatchObject([
    { url: '/products/product-1', data: { archived: false } },
  ]);
});

test('explains a product that no longer exists', () => {
  renderDetail({ records: {} });

  expect(screen.getByText('Product not found')).toBeOnTheScreen();
});
