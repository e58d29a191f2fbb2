import { screen } from '@testing-library/react-native';

import WarehousesScreen from '../../../src/screens/warehouses/WarehousesScreen';
import { buildOrder, buildWarehouse } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  buildReopenOptions,
  warehouseRecords,
} from '../../support/warehouseRecords';

jest.useFakeTimers();

function renderWarehouses(records, options) {
  return renderScreen(<WarehousesScreen />, {
    records: { ...warehouseRecords, ...records },
    ...options,
  });
}

test.each([
  ['sheets', '7'],
  ['area', '44.652 m²'],
  ['weight', '669.8 kg'],
  ['weight cases', '13.40'],
  ['value', '¥1,230.00'],
])('shows the %s of the stock', (figureName, expectedText) => {
  renderWarehouses();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows no value while a queued movement has no cost yet', () => {
  const payload = {
    id: 'movement-1',
    type: 'in',
    productId: 'product-1',
    warehouseId: 'warehouse-1',
    qty: '1',
  };
  renderWarehouses(
    {},
    { isOnline: false, writes: [{ type: 'createMovement', payload }] },
  );

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText('¥1,230.00')).not.toBeOnTheScreen();
});

test('a warehouse added offline is listed as pending', async () => {
  renderWarehouses({}, { isOnline: false });

  await pressButton('Add warehouse');
  await fillField('Name', 'North yard');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'North yard' })).toHaveTextContent(
    /Pending/,
  );
});

test('renames a warehouse', async () => {
  const { server } = renderWarehouses();

  await pressButton('Shop floor');
  await pressButton('Rename');
  await fillField('Name', 'Showroom');
  await pressButton('Save');

  expect(server.committedWrites[0]).toMatchObject({
    url: '/warehouses/warehouse-2',
    data: { name: 'Showroom' },
  });
});

test('refuses the name of another warehouse', async () => {
  renderWarehouses();

  await pressButton('Add warehouse');
  await fillField('Name', 'shop floor ');
  await pressButton('Save');

  expect(
    screen.getByText('Another warehouse already has this name.'),
  ).toBeOnTheScreen();
});

test('a failed rename reopens for the same warehouse', async () => {
  const values = { id: 'warehouse-2', name: 'Showrom' };
  const { server } = renderWarehouses(
    {},
    buildReopenOptions({ type: 'updateWarehouse', payload: values, values }),
  );

  await fillField('Name', 'Showroom');
  await pressButton('Save');

  expect(server.committedWrites[0]).toMatchObject({
    url: '/warehouses/warehouse-2',
    data: { name: 'Showroom' },
  });
});

test.each([
  ['It still has stock', 'Main warehouse', {}],
  [
    'Open orders use it',
    'Shop floor',
    { orders: [buildOrder({ warehouseId: 'warehouse-2' })] },
  ],
  [
    'It is your only warehouse',
    'Main warehouse',
    { warehouses: [buildWarehouse()] },
  ],
])('refuses to archive with "%s"', async (expectedText, name, records) => {
  const { server } = renderWarehouses(records);

  await pressButton(name);
  await pressButton('Archive');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('archives an unused warehouse after a confirmation', async () => {
  const { server } = renderWarehouses();

  await pressButton('Shop floor');
  await pressButton('Archive');
  await pressButton('Archive');

  expect(server.committedWrites[0].data).toMatchObject({ archived: true });
});

test('restores an archived warehouse', async () => {
  const { server } = renderWarehouses({
    warehouses: [
      buildWarehouse(),
      buildWarehouse({ id: 'warehouse-2', name: 'Old shed', archived: true }),
    ],
  });

  await pressButton('Old shed');
  await pressButton('Restore');

  expect(server.committedWrites[0].data).toMatchObject({ archived: false });
});
