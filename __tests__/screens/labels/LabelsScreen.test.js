import { act, screen } from '@testing-library/react-native';

import LabelsScreen from '../../../src/screens/labels/LabelsScreen';
import ProductsScreen from '../../../src/screens/products/ProductsScreen';
import { requestSync } from '../../../src/store/syncThunks';
import { buildExport, listExportRequests } from '../../support/exportJobs';
import { buildProduct } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const COPIES_LABEL = 'Copies of Clear float 6 mm';
const records = {
  products: [
    buildProduct(),
    buildProduct({
      id: 'product-2',
      name: 'Mirror 4 mm',
      sku: '镜-4',
      barcode: null,
    }),
  ],
};

function renderLabels(productIds = ['product-1'], options = {}) {
  return renderScreen(<LabelsScreen />, {
    params: { productIds },
    records,
    ...options,
  });
}

test('the product list opens the labels of its listed products', async () => {
  const { getCurrentRoute } = renderScreen(<ProductsScreen />, { records });

  await pressButton('Print labels');

  expect(getCurrentRoute()).toEqual({
    name: 'Labels',
    params: { productIds: ['product-1', 'product-2'] },
  });
});

test('previews the label of the first product', async () => {
  renderLabels(['product-2', 'product-1']);

  expect(
    await screen.findByRole('img', { name: 'Label of Mirror 4 mm' }),
  ).toBeOnTheScreen();
});

test('exports the chosen format and copies', async () => {
  const { server } = renderLabels();
  server.respond('POST /exports', { data: buildExport() });

  await fillField(COPIES_LABEL, '１２');
  await pressButton('60 × 40 mm', 'radio');
  await pressButton('Share PDF');

  expect(listExportRequests(server)[0].parameters).toEqual({
    format: '60x40',
    lines: [{ productId: 'product-1', copyCount: 12 }],
  });
});

test('counts 22 labels as two A4 pages', async () => {
  renderLabels();

  await fillField(COPIES_LABEL, '22');

  expect(screen.getByText('2 A4 pages')).toBeOnTheScreen();
});

test('adds the first product from the empty state', async () => {
  renderLabels([]);

  await pressButton('Add product');
  await pressButton('Mirror 4 mm');

  expect(screen.getByLabelText('Copies of Mirror 4 mm')).toHaveDisplayValue(
    '1',
  );
});

test('adds a copy when a listed product is chosen again', async () => {
  renderLabels();

  await pressButton('Add product');
  await pressButton('Clear float 6 mm');

  expect(screen.getByLabelText(COPIES_LABEL)).toHaveDisplayValue('2');
});

test('removes one product', async () => {
  renderLabels(['product-1', 'product-2']);

  await pressButton('Remove Mirror 4 mm');

  expect(screen.getByText('1 label')).toBeOnTheScreen();
});

test('removes all products', async () => {
  renderLabels(['product-1', 'product-2']);

  await pressButton('Remove all');

  expect(screen.getByText('Choose what to label')).toBeOnTheScreen();
});

test('drops a product that another device deleted', async () => {
  const { server, store } = renderLabels(['product-1', 'product-2']);

  server.deleteRecord('products', 'product-1');
  await act(() => store.dispatch(requestSync()));

  expect(screen.getByText('1 label')).toBeOnTheScreen();
});

test.each([
  ['0', 'Check the copies of Clear float 6 mm.'],
  ['1.5', 'Check the copies of Clear float 6 mm.'],
  ['2001', 'Print up to 2,000 labels at a time.'],
])('refuses %s copies', async (copyText, expectedMessage) => {
  renderLabels();

  await fillField(COPIES_LABEL, copyText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('names a product that failed to sync', async () => {
  const payload = {
    id: 'product-3',
    name: 'Bronze',
    sku: 'B-5',
    unit: 'sheet',
  };
  renderLabels(['product-3'], {
    writes: [{ type: 'createProduct', payload, status: 'failed' }],
  });

  expect(await screen.findByText(/^Bronze failed to sync/)).toBeOnTheScreen();
});
