import { act, fireEvent, screen } from '@testing-library/react-native';

import ScanScreen from '../../../src/screens/scan/ScanScreen';
import { selectOnHandQty } from '../../../src/store/selectors/stock';
import {
  buildContact,
  buildOrder,
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { holdRequest } from '../../support/queueHelpers';
import { renderScreen } from '../../support/renderScreen';
import { scanFrame } from '../../support/scanActions';

async function scanProductOut({ records, ...options } = {}) {
  const result = renderScreen(<ScanScreen />, {
    params: { type: 'out' },
    role: 'warehouse',
    records: {
      warehouses: [buildWarehouse()],
      products: [buildProduct()],
      stockLevels: [buildStockLevel({ qty: '55.000' })],
      ...records,
    },
    ...options,
  });
  await scanFrame('6901234567892');
  return result;
}

test('posts the entered quantity of the scanned product', async () => {
  const { server } = await scanProductOut();

  await fillField('Quantity', '5');
  await pressButton('Save stock-out');

  expect(server.committedWrites).toMatchObject([
    {
      url: '/movements',
      data: {
        type: 'out',
        productId: 'product-1',
        warehouseId: 'warehouse-1',
        qty: '5.000',
      },
    },
  ]);
});

test('keeps the quantity when the type is switched', async () => {
  await scanProductOut();
  await fillField('Quantity', '5');

  await pressButton('Scan in', 'radio');

  expect(screen.getByText('55 → 60')).toBeOnTheScreen();
});

test('counts the saved scans in continuous mode, also offline', async () => {
  await scanProductOut({ isOnline: false });
  await pressButton('Save stock-out');

  await scanFrame('CL-6-2440');
  await fillField('Quantity', '12');
  await pressButton('Save stock-out');

  expect(
    screen.getByText('2 saved · last: −12 Clear float 6 mm'),
  ).toBeOnTheScreen();
});

async function undoSecondScanOffline() {
  const context = await scanProductOut({ isOnline: false });
  await pressButton('Save stock-out');
  await scanFrame('CL-6-2440');
  await fillField('Quantity', '12');
  await pressButton('Save stock-out');
  await pressButton('Undo last scan');
  await pressButton('Reverse movement');
  return context;
}

test('undoing the last scan returns its quantity to stock', async () => {
  const { store } = await undoSecondScanOffline();

  expect(selectOnHandQty(store.getState(), 'product-1')).toBe('54.000');
});

test('an undone scan leaves the running count', async () => {
  await undoSecondScanOffline();

  expect(
    screen.getByText('1 saved · last: −1 Clear float 6 mm'),
  ).toBeOnTheScreen();
});

test('closes after saving when continuous mode is off', async () => {
  const { getCurrentRoute } = await scanProductOut();
  fireEvent(
    screen.getByLabelText('Keep scanning after saving'),
    'valueChange',
    false,
  );

  await pressButton('Save stock-out');

  expect(getCurrentRoute().name).toBe('Previous');
});

test('ignores another label while a quantity is being entered', async () => {
  await scanProductOut();

  await scanFrame('12345670');

  expect(screen.getByText('55 → 54')).toBeOnTheScreen();
});

test.each(['Cancel', 'Close scanner'])(
  '%s asks before it discards a typed quantity',
  async buttonName => {
    await scanProductOut();
    await fillField('Quantity', '5');

    await pressButton(buttonName);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  },
);

test('disables Cancel while the scan is saving', async () => {
  const { server } = await scanProductOut();
  const { release } = holdRequest(server, 'POST /movements');

  await pressButton('Save stock-out');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await act(async () => release());
});

test('offers the product form for an unknown code', async () => {
  const { getCurrentRoute } = await scanProductOut({
    records: { products: [] },
  });

  await pressButton('Create product with this barcode');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ProductForm',
    params: { barcode: '6901234567892' },
  });
});

test('does not scan before the products have loaded', () => {
  renderScreen(<ScanScreen />, { params: { type: 'in' }, isSynced: false });

  expect(screen.queryByTestId('code-scanner')).not.toBeOnTheScreen();
});

describe('archived product', () => {
  const records = { products: [buildProduct({ archived: true })] };

  test('is reported to the warehouse role', async () => {
    await scanProductOut({ records });

    expect(
      screen.getByText(
        'This product is archived. Ask the owner to restore it.',
      ),
    ).toBeOnTheScreen();
  });

  test('can be entered once the owner restores it', async () => {
    await scanProductOut({ records, role: 'owner' });

    await pressButton('Restore');

    expect(screen.getByLabelText('Quantity')).toBeOnTheScreen();
  });
});

describe('waiting order', () => {
  const records = { contacts: [buildContact()], orders: [buildOrder()] };

  test('is offered with its remaining quantity', async () => {
    await scanProductOut({ records });

    expect(screen.getByText(/^5 sheets to ship/)).toBeOnTheScreen();
  });

  test('has its number as a separate text, which wraps as a whole', async () => {
    await scanProductOut({ records });

    expect(screen.getByText('SO-20260302-001')).toBeOnTheScreen();
  });

  test('of the other kind is not offered', async () => {
    await scanProductOut({ records });

    await pressButton('Scan in', 'radio');

    expect(screen.queryByText(/Riverside Glazing/)).not.toBeOnTheScreen();
  });

  test('receives the typed quantity, and no scan is posted', async () => {
    const { getCurrentRoute, server } = await scanProductOut({ records });
    await fillField('Quantity', '3');

    await pressButton('Ship the order for Riverside Glazing');

    expect(getCurrentRoute()).toEqual({
      name: 'Fulfillment',
      params: { orderId: 'order-1', productId: 'product-1', qty: '3' },
    });
    expect(server.committedWrites).toEqual([]);
  });

  test('is chosen from a list when there are several', async () => {
    const { getCurrentRoute } = await scanProductOut({
      records: {
        contacts: [
          buildContact(),
          buildContact({ id: 'contact-2', name: 'Oak Interiors' }),
        ],
        orders: [
          buildOrder(),
          buildOrder({ id: 'order-2', contactId: 'contact-2' }),
        ],
      },
    });

    await pressButton('Ship an order instead');
    await pressButton('Oak Interiors');

    expect(getCurrentRoute()).toEqual({
      name: 'Fulfillment',
      params: { orderId: 'order-2', productId: 'product-1' },
    });
  });
});
