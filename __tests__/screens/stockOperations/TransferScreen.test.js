import { act, fireEvent, screen } from '@testing-library/react-native';

import TransferScreen from '../../../src/screens/stockOperations/TransferScreen';
import { buildErrorResponse, TIMEOUT } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  buildReopenOptions,
  warehouseRecords,
} from '../../support/warehouseRecords';

jest.useFakeTimers();

const QTY_LABEL = 'Quantity of Clear float 6 mm';

function renderTransfer(options) {
  return renderScreen(<TransferScreen />, {
    role: 'warehouse',
    records: warehouseRecords,
    params: { productId: 'product-1' },
    ...options,
  });
}

async function confirmTransfer() {
  await pressButton('Review transfer');
  await pressButton('Confirm transfer');
}

test('sends all lines in one request, with sheets of an m² product as their area', async () => {
  const { server } = renderTransfer();

  await fillField(QTY_LABEL, '5');
  await pressButton('Add product');
  await pressButton('Clear cut 6 mm');
  await pressButton('sheets', 'radio');
  await fillField('Quantity of Clear cut 6 mm', '2');
  await confirmTransfer();

  expect(server.committedWrites).toMatchObject([
    {
      url: '/transfers',
      data: {
        fromWarehouseId: 'warehouse-1',
        toWarehouseId: 'warehouse-2',
        lines: [
          { productId: 'product-1', qty: '5.000' },
          { productId: 'product-2', qty: '8.930' },
        ],
      },
    },
  ]);
});

test('the summary shows the stock of both warehouses before and after', async () => {
  renderTransfer();

  await fillField(QTY_LABEL, '5');
  await pressButton('Review transfer');

  expect(screen.getAllByText('7 → 2 sheets')).not.toEqual([]);
  expect(screen.getByText('0 → 5 sheets')).toBeOnTheScreen();
});

test('choosing a listed product again adds one sheet to its line', async () => {
  renderTransfer();

  await pressButton('Add product');
  await pressButton('Clear float 6 mm');

  expect(screen.getByLabelText(QTY_LABEL)).toHaveDisplayValue('2');
});

test('a transfer without lines is not reviewed', async () => {
  renderTransfer();

  await pressButton('Remove Clear float 6 mm');
  await pressButton('Review transfer');

  expect(screen.getByText('Add at least one product.')).toBeOnTheScreen();
});

test('refuses more than the stock before the summary', async () => {
  renderTransfer();

  await fillField(QTY_LABEL, '8');
  await pressButton('Review transfer');

  expect(screen.getByText('Only 7 in stock')).toBeOnTheScreen();
  expect(screen.queryByText('Transfer summary')).not.toBeOnTheScreen();
});

test('shows the refusal of the server on its line until that line is edited', async () => {
  const { server } = renderTransfer();
  server.respondOnce(
    'POST /transfers',
    buildErrorResponse(409, {
      code: 'insufficient_stock',
      message: 'Only 3 in stock',
      details: { productId: 'product-1' },
    }),
  );

  await fillField(QTY_LABEL, '5');
  await confirmTransfer();
  expect(screen.getByText('Only 3 in stock')).toBeOnTheScreen();

  await fillField(QTY_LABEL, '3');
  expect(screen.queryByText('Only 3 in stock')).not.toBeOnTheScreen();
});

test('choosing the destination as the source swaps the warehouses', async () => {
  renderTransfer();

  await pressButton('From');
  await act(async () => fireEvent.press(screen.getByLabelText('Shop floor')));

  expect(screen.getByRole('button', { name: 'To' })).toHaveAccessibilityValue({
    text: 'Main warehouse',
  });
});

test('an unconfirmed transfer is not subtracted twice in the preview', async () => {
  const { server } = renderTransfer();
  server.respond('POST /transfers', TIMEOUT);

  await fillField(QTY_LABEL, '5');
  await confirmTransfer();

  expect(screen.getByText('7 → 2 sheets')).toBeOnTheScreen();
});

test('offline, the transfer is queued and the screen closes', async () => {
  const { store, getCurrentRoute } = renderTransfer({ isOnline: false });

  await confirmTransfer();

  expect(store.getState().queue.writes).toMatchObject([
    { type: 'createTransfer', status: 'pending' },
  ]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('offline, more than the cached stock can be reviewed', async () => {
  renderTransfer({ isOnline: false });

  await fillField(QTY_LABEL, '8');
  await pressButton('Review transfer');

  expect(screen.getByText('Transfer summary')).toBeOnTheScreen();
});

test('a failed transfer reopens with its lines', async () => {
  const values = {
    fromWarehouseId: 'warehouse-1',
    toWarehouseId: 'warehouse-2',
    lines: [{ productId: 'product-1', qty: '9' }],
    note: '',
  };
  renderTransfer(
    buildReopenOptions({ type: 'createTransfer', payload: values, values }),
  );

  expect(await screen.findByLabelText(QTY_LABEL)).toHaveDisplayValue('9');
});

test('with one warehouse, tells staff to ask the owner', () => {
  renderTransfer({ records: {} });

  expect(
    screen.getByText(
      'A transfer needs two warehouses. Ask the owner to add one.',
    ),
  ).toBeOnTheScreen();
});
