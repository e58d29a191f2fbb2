import { screen } from '@testing-library/react-native';

import BreakageScreen from '../../../src/screens/stockOperations/BreakageScreen';
import { buildStockLevel } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  buildReopenOptions,
  FAILED_CLIENT_ID,
  warehouseRecords,
} from '../../support/warehouseRecords';

jest.useFakeTimers();

function renderBreakage(params, records) {
  return renderScreen(<BreakageScreen />, {
    role: 'warehouse',
    records: { ...warehouseRecords, ...records },
    params,
  });
}

test('sends the product, quantity and reason', async () => {
  const { server } = renderBreakage();

  await pressButton('Choose a product');
  await pressButton('Clear float 6 mm');
  await fillField('Broken quantity', '2');
  await pressButton('In transit');
  await pressButton('Record breakage');

  expect(server.committedWrites[0]).toMatchObject({
    url: '/breakages',
    data: {
      productId: 'product-1',
      warehouseId: 'warehouse-1',
      qty: '2.000',
      reason: 'in_transit',
    },
  });
});

test('does not offer a product without stock', async () => {
  renderBreakage();

  await pressButton('Choose a product');

  expect(screen.getByText('Clear float 6 mm')).toBeOnTheScreen();
  expect(screen.queryByText('Bronze 5 mm')).not.toBeOnTheScreen();
});

test('says why a product is not offered', async () => {
  renderBreakage();

  await pressButton('Choose a product');

  expect(
    screen.getByText(
      'Only products with stock in this warehouse can be chosen.',
    ),
  ).toBeOnTheScreen();
});

test('requires a reason', async () => {
  const { server } = renderBreakage({ productId: 'product-1' });

  await pressButton('Record breakage');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('starts in the warehouse that has the product', async () => {
  renderBreakage(
    { productId: 'product-1' },
    { stockLevels: [buildStockLevel({ warehouseId: 'warehouse-2' })] },
  );

  expect(await screen.findByText('Shop floor')).toBeOnTheScreen();
});

test('the last whole sheets of an m² product take the exact remainder', async () => {
  renderBreakage(
    { productId: 'product-2' },
    {
      stockLevels: [buildStockLevel({ productId: 'product-2', qty: '13.395' })],
    },
  );

  await pressButton('sheets', 'radio');
  await fillField('Broken quantity', '3');

  expect(screen.getByText('13.395 → 0 m²')).toBeOnTheScreen();
});

test('a failed breakage is corrected and sent under its clientId', async () => {
  const values = {
    warehouseId: 'warehouse-1',
    productId: 'product-1',
    qty: '9',
    reason: 'in_transit',
    note: '',
  };
  const { server } = renderScreen(<BreakageScreen />, {
    records: warehouseRecords,
    ...buildReopenOptions({ type: 'createBreakage', payload: values, values }),
  });

  await fillField('Broken quantity', '2');
  await pressButton('Record breakage');

  expect(server.committedWrites[0].data).toMatchObject({
    clientId: FAILED_CLIENT_ID,
    productId: 'product-1',
    qty: '2.000',
    reason: 'in_transit',
  });
});
