import { act, screen } from '@testing-library/react-native';

import { requestSync } from '../../../src/store/syncThunks';
import {
  buildOrder,
  buildOrderLine,
  buildProduct,
} from '../../support/factories';
import {
  fillField,
  pressButton,
  pressReturnKey,
} from '../../support/formActions';
import {
  chooseLineOption,
  renderOrderForm,
} from '../../support/renderOrderForm';

const QTY_LABEL = 'Quantity of Clear float 6 mm';
const PRICE_LABEL = 'Price of Clear float 6 mm';
const DRAFT_OPTIONS = {
  params: { orderId: 'order-1' },
  records: { orders: [buildOrder({ status: 'draft' })] },
};

jest.useFakeTimers();

test('saves a draft with the chosen customer and product', async () => {
  const { server } = await renderOrderForm({
    params: { contactId: null, lines: [] },
  });
  await pressButton('Customer');
  await pressButton('Eastside Windows');
  await pressButton('Add product');
  await pressButton('Clear float 6 mm');
  await fillField(QTY_LABEL, '３０');

  await pressButton('Save draft');

  expect(server.committedWrites[0].data).toMatchObject({
    kind: 'sale',
    status: 'draft',
    contactId: 'contact-1',
    warehouseId: 'warehouse-1',
    lines: [{ productId: 'product-1', qty: '30.000', unitPrice: '180.00' }],
  });
});

test('opens a new order once it is confirmed', async () => {
  const { getCurrentRoute, server } = await renderOrderForm();

  await pressButton('Confirm');

  expect(getCurrentRoute()).toEqual({
    name: 'OrderDetail',
    params: { orderId: server.committedWrites[0].data.id },
  });
});

test('starts a purchase line at the purchase price', async () => {
  await renderOrderForm({ params: { kind: 'purchase', contactId: null } });

  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('120.00');
});

test('totals the amount, sheets, area and weight while typing', async () => {
  await renderOrderForm();

  await fillField(QTY_LABEL, '50');

  expect(screen.getByLabelText('Total ¥9,000.00')).toBeOnTheScreen();
  expect(
    screen.getByText('50 sheets · 223.260 m² · 3,348.9 kg'),
  ).toBeOnTheScreen();
});

test('warns when a sale needs more than is in stock', async () => {
  await renderOrderForm();

  await fillField(QTY_LABEL, '12');

  expect(
    screen.getByText('10 in stock. You can ship the rest later.'),
  ).toBeOnTheScreen();
});

test.each([
  ['0', '180', 'Enter more than 0.'],
  ['1', '180.505', 'Use at most 2 decimal places.'],
  ['1', '', 'This is required.'],
  ['1000000', '1000000', 'The total must be less than ¥1,000,000,000,000.00.'],
])('refuses quantity "%s" at price "%s"', async (qty, price, message) => {
  const { server } = await renderOrderForm();
  await fillField(QTY_LABEL, qty);
  await fillField(PRICE_LABEL, price);

  await pressButton('Confirm');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('refuses an order whose only line was removed', async () => {
  await renderOrderForm();
  await chooseLineOption('Clear float 6 mm', 'Remove');

  await pressButton('Confirm');

  expect(screen.getByText('Add at least one product.')).toBeOnTheScreen();
});

test.each([
  ['an archived', [buildProduct({ archived: true })]],
  ['a deleted', []],
])('refuses a line of %s product', async (description, products) => {
  await renderOrderForm({ records: { products } });

  await pressButton('Confirm');

  expect(
    screen.getByText('Remove the archived or deleted product from this order.'),
  ).toBeOnTheScreen();
});

test('does not submit on the return key of the last price', async () => {
  const { server } = await renderOrderForm();

  await pressReturnKey(PRICE_LABEL);

  expect(server.committedWrites).toEqual([]);
});

test('confirms an edited draft in one request', async () => {
  const { server } = await renderOrderForm(DRAFT_OPTIONS);
  await pressButton(`Increase ${QTY_LABEL}`);

  await pressButton('Confirm');

  expect(server.committedWrites).toMatchObject([
    {
      url: '/orders/order-1',
      data: { status: 'confirmed', lines: [{ id: 'line-1', qty: '6.000' }] },
    },
  ]);
});

test('keeps the typed values when another device deletes the draft', async () => {
  const { server, store } = await renderOrderForm(DRAFT_OPTIONS);
  await fillField(QTY_LABEL, '7');

  server.deleteRecord('orders', 'order-1');
  await act(() => store.dispatch(requestSync()));

  expect(screen.getByLabelText(QTY_LABEL)).toHaveDisplayValue('7');
});

test('says that another device has confirmed the draft', async () => {
  const { server, store } = await renderOrderForm(DRAFT_OPTIONS);

  server.saveRecords({ orders: [buildOrder()] });
  await act(() => store.dispatch(requestSync()));

  expect(screen.getByText(/^No longer a draft/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Confirm')).not.toBeOnTheScreen();
});

test('saves the edits of an order that is no longer a draft as a new draft', async () => {
  const { server } = await renderOrderForm({
    ...DRAFT_OPTIONS,
    records: { orders: [buildOrder()] },
  });
  await fillField(QTY_LABEL, '7');

  await pressButton('Save as a new draft');

  const [{ url, data }] = server.committedWrites;
  expect(url).toBe('/orders');
  expect(data).toMatchObject({ status: 'draft', lines: [{ qty: '7.000' }] });
  expect(data.lines[0].id).not.toBe('line-1');
});

test('duplicates an order with today’s date and new line ids', async () => {
  jest.setSystemTime(new Date('2026-04-10T02:00:00Z'));
  const { server } = await renderOrderForm({
    params: { duplicateOrderId: 'order-1' },
    records: { orders: [buildOrder()] },
  });

  await pressButton('Save draft');

  const [{ url, data }] = server.committedWrites;
  expect(url).toBe('/orders');
  expect(data).toMatchObject({ date: '2026-04-10', lines: [{ qty: '5.000' }] });
  expect(data.lines[0].id).not.toBe('line-1');
});

test('applies the contact’s last price from the cache while offline', async () => {
  const lines = [buildOrderLine({ unitPrice: '172.50' })];
  await renderOrderForm({
    isOnline: false,
    records: { orders: [buildOrder({ lines })] },
  });

  await pressButton('Use last price ¥172.50/sheet · 2 Mar 2026');

  expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('172.50');
});

test('applies a last price from the server with its price unit', async () => {
  const results = [
    {
      productId: 'product-1',
      unitPrice: '40.00',
      priceUnit: 'm2',
      date: '2024-05-06',
    },
  ];
  await renderOrderForm({
    responses: { 'GET /contacts/contact-1/last-prices': { data: { results } } },
  });

  await pressButton('Use last price ¥40.00/m² · 6 May 2024');

  expect(screen.getByLabelText('Total ¥178.60')).toBeOnTheScreen();
});

test('totals 500 lines while only the first are mounted', async () => {
  await renderOrderForm({
    params: { lines: Array(500).fill({ productId: 'product-1' }) },
  });

  expect(screen.getByLabelText('Total ¥90,000.00')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(QTY_LABEL)).toHaveLength(8);
});
