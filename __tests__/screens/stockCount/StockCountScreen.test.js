import { act, screen } from '@testing-library/react-native';

import { preferenceChanged } from '../../../src/store/preferencesSlice';
import { buildProduct } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import {
  AREA_QTY_LABEL,
  renderStockCount,
  SHEET_QTY_LABEL,
} from '../../support/renderStockCount';

jest.useFakeTimers();

function listQtyLabels() {
  return screen
    .getAllByLabelText(/^Counted quantity/)
    .map(input => input.props['aria-label']);
}

test('lists the products with stock before the others', () => {
  renderStockCount();

  expect(listQtyLabels()).toEqual([
    AREA_QTY_LABEL,
    SHEET_QTY_LABEL,
    'Counted quantity of Bronze 5 mm',
  ]);
});

test.each([
  ['5', '2 short'],
  ['7', 'Matches'],
  ['８', '1 over'],
])(
  'a count of %s against a book of 7 shows "%s"',
  async (text, expectedText) => {
    renderStockCount();

    await fillField(SHEET_QTY_LABEL, text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('one press accepts the book quantity', async () => {
  renderStockCount();

  await pressButton('Clear cut 6 mm: same as book');

  expect(screen.getByLabelText(AREA_QTY_LABEL)).toHaveDisplayValue('13.396');
});

test('counting a product without stock adds it to the total', async () => {
  renderStockCount();

  await fillField('Counted quantity of Bronze 5 mm', '1');

  expect(screen.getByText('Counted 1 of 3')).toBeOnTheScreen();
});

test('clearing a quantity makes the product uncounted', async () => {
  renderStockCount();

  await fillField(SHEET_QTY_LABEL, '5');
  await fillField(SHEET_QTY_LABEL, '');

  expect(screen.getByText('Counted 0 of 2')).toBeOnTheScreen();
});

test('the search narrows the list', async () => {
  renderStockCount();

  await fillField('Name, SKU or barcode', 'float');

  expect(listQtyLabels()).toEqual([SHEET_QTY_LABEL]);
});

test('a row stays in the "To count" filter while it is typed in', async () => {
  renderStockCount();
  await fillField(AREA_QTY_LABEL, '13');

  await pressButton(/^To count$/);
  await fillField(SHEET_QTY_LABEL, '1');

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toBeOnTheScreen();
  expect(screen.queryByLabelText(AREA_QTY_LABEL)).not.toBeOnTheScreen();
});

test('an invalid quantity is listed alone instead of the review', async () => {
  renderStockCount();

  await fillField(SHEET_QTY_LABEL, '-1');
  await pressButton('Review');

  expect(listQtyLabels()).toEqual([SHEET_QTY_LABEL]);
  expect(screen.getByText('Enter 0 or more.')).toBeOnTheScreen();
});

test('each warehouse has its own count', async () => {
  renderStockCount();
  await fillField(SHEET_QTY_LABEL, '5');

  await pressButton('Main warehouse');
  await pressButton('Shop floor');

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('');
});

test('an unfinished count reopens after work in another warehouse', async () => {
  const { store, navigation } = renderStockCount();
  await fillField(SHEET_QTY_LABEL, '5');
  await pressButton('Continue later');

  await act(async () => {
    store.dispatch(
      preferenceChanged({ key: 'lastWarehouseId', value: 'warehouse-2' }),
    );
    navigation.navigate('StockCount');
  });

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('5');
});

test('starting over clears the quantities after a confirmation', async () => {
  renderStockCount();
  await fillField(SHEET_QTY_LABEL, '5');

  await pressButton('More actions');
  await pressButton('Start over');
  await pressButton('Start over');

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('');
});

test('a recount lists only its product', () => {
  renderStockCount({
    params: { productId: 'product-1', warehouseId: 'warehouse-1' },
  });

  expect(listQtyLabels()).toEqual([SHEET_QTY_LABEL]);
});

test('renders only the first rows of 10,000 products', () => {
  const products = Array.from({ length: 10000 }, (_, index) =>
    buildProduct({
      id: `${index}-product`,
      sku: `SKU-${index}`,
      barcode: null,
    }),
  );

  renderStockCount({ records: { products } });

  expect(listQtyLabels().length).toBeLessThan(50);
});
