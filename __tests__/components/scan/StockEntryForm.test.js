import { act, screen } from '@testing-library/react-native';

import QueueScreen from '../../../src/screens/queue/QueueScreen';
import ScanScreen from '../../../src/screens/scan/ScanScreen';
import { connectivityChanged } from '../../../src/store/connectionSlice';
import { requestSync } from '../../../src/store/syncThunks';
import {
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from '../../support/factories';
import {
  fillField,
  pressButton,
  pressReturnKey,
} from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import { scanFrame } from '../../support/scanActions';

const SHORTAGE_RESPONSE = {
  status: 409,
  data: { code: 'insufficient_stock', message: 'Only 10 in stock' },
};

async function renderEntry(type, { records, ...options } = {}) {
  const result = renderScreen(<ScanScreen />, {
    params: { type, productId: 'product-1' },
    records: {
      warehouses: [
        buildWarehouse(),
        buildWarehouse({ id: 'warehouse-2', name: 'Shop floor' }),
      ],
      products: [buildProduct()],
      stockLevels: [buildStockLevel({ qty: '10.000' })],
      ...records,
    },
    ...options,
  });
  await act(async () => {});
  return result;
}

test('skips the camera when opened for a product', async () => {
  await renderEntry('out');

  expect(screen.getByText('10 → 9')).toBeOnTheScreen();
  expect(screen.queryByTestId('code-scanner')).not.toBeOnTheScreen();
});

test('previews the stock of the chosen warehouse', async () => {
  await renderEntry('in');

  await pressButton('Warehouse');
  await pressButton('Shop floor');

  expect(screen.getByText('0 → 1')).toBeOnTheScreen();
});

test('posts the unit cost of a stock-in', async () => {
  const { server } = await renderEntry('in');

  await fillField('Unit cost (optional)', '135');
  await pressButton('Save stock-in');

  expect(server.committedWrites[0].data.unitCost).toBe('135.00');
});

test('omits a typed unit cost from a stock-out', async () => {
  const { server } = await renderEntry('in');
  await fillField('Unit cost (optional)', '135');

  await pressButton('Stock out', 'radio');
  await pressButton('Save stock-out');

  expect(server.committedWrites[0].data).not.toHaveProperty('unitCost');
});

test('hides the unit cost from the warehouse role', async () => {
  await renderEntry('in', { role: 'warehouse' });

  expect(screen.queryByLabelText('Unit cost (optional)')).not.toBeOnTheScreen();
});

test('refuses a quantity of 0', async () => {
  await renderEntry('in');

  await fillField('Quantity', '0');
  await pressButton('Save stock-in');

  expect(screen.getByText('Enter more than 0.')).toBeOnTheScreen();
});

test('does not save a barcode that a scanner types into the quantity', async () => {
  const { server } = await renderEntry('in');

  await fillField('Quantity', '12345670');
  await pressReturnKey('Quantity');

  expect(server.committedWrites).toEqual([]);
});

test('previews no remainder for the last whole sheets of an m² product', async () => {
  await renderEntry('out', {
    records: {
      products: [buildProduct({ unit: 'm2' })],
      stockLevels: [buildStockLevel({ qty: '13.395' })],
    },
  });

  await fillField('Quantity', '3');

  expect(screen.getByText('13.395 → 0')).toBeOnTheScreen();
});

test('warns of a stock-out above the cached stock', async () => {
  await renderEntry('out');

  await fillField('Quantity', '12');

  expect(screen.getByText('Only 10 sheets on record here.')).toBeOnTheScreen();
});

test('a shortage names the warehouse that has the product', async () => {
  const stockLevels = [
    buildStockLevel({ warehouseId: 'warehouse-2', qty: '8.000' }),
  ];

  await renderEntry('out', { records: { stockLevels } });

  expect(
    screen.getByText('None on record here. Shop floor has 8 sheets.'),
  ).toBeOnTheScreen();
});

test('keeps the quantity when the server refuses it', async () => {
  const { server } = await renderEntry('out');
  server.respond('POST /movements', SHORTAGE_RESPONSE);

  await fillField('Quantity', '12');
  await pressButton('Save stock-out');

  expect(screen.getByText('Only 10 in stock')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
});

test('replaces a failed scan that is edited from the queue', async () => {
  const { navigation, server, store } = await renderEntry('out', {
    params: { type: 'out' },
    destinations: { Queue: QueueScreen },
    isOnline: false,
  });
  await scanFrame('6901234567892');
  await fillField('Quantity', '12');
  await pressButton('Save stock-out');
  server.respondOnce('POST /movements', SHORTAGE_RESPONSE);
  server.isReachable = true;
  await act(() => {
    navigation.navigate('Queue');
    store.dispatch(connectivityChanged(true));
    return store.dispatch(requestSync());
  });

  await pressButton(/^Edit/);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
  await fillField('Quantity', '10');
  await pressButton('Save stock-out');

  expect(server.committedWrites).toMatchObject([
    { data: { type: 'out', productId: 'product-1', qty: '10.000' } },
  ]);
});
