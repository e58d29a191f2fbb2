import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrder } from '../../support/factories';
import { buildErrorResponse } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderOrderForm } from '../../support/renderOrderForm';

jest.useFakeTimers();

async function renderCounterSale(options) {
  const result = await renderOrderForm(options);
  await act(async () =>
    fireEvent(screen.getByLabelText('Counter sale'), 'valueChange', true),
  );
  return result;
}

test('sends the payment method and a suggested round-off', async () => {
  const { server } = await renderCounterSale();
  await fillField('Price of Clear float 6 mm', '182.50');
  await pressButton('Alipay');
  await pressButton('Take ¥180.00');

  await pressButton('Complete sale');

  expect(server.committedWrites).toMatchObject([
    {
      url: '/counter-sales',
      data: { receipt: { method: 'alipay', discountAmount: '2.50' } },
    },
  ]);
});

test('shows the amount to collect after the round-off', async () => {
  await renderCounterSale();

  await fillField('Round-off', '5');

  expect(screen.getByLabelText('Total ¥175.00')).toBeOnTheScreen();
});

test.each([
  ['sales', '10.01', 'You can round off up to ¥10.00.'],
  ['owner', '180', 'Enter less than the total.'],
])('refuses the %s role a round-off of %s', async (role, amount, message) => {
  await renderCounterSale({ role });
  await fillField('Round-off', amount);

  await pressButton('Complete sale');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('refuses lines that together exceed the stock', async () => {
  const line = { productId: 'product-1', qty: '6' };
  const { server } = await renderCounterSale({
    params: { lines: [line, line] },
  });

  await pressButton('Complete sale');

  expect(screen.getByText('Only 10 in stock')).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('sells the last whole sheets of an m² product despite rounding', async () => {
  const lines = [{ productId: 'product-2', qty: '13.396' }];
  const { server } = await renderCounterSale({ params: { lines } });

  await pressButton('Complete sale');

  expect(server.committedWrites).toHaveLength(1);
});

test('shows the server’s stock refusal until that line is corrected', async () => {
  const refusal = buildErrorResponse(409, {
    code: 'insufficient_stock',
    message: 'Only 3 in stock',
    details: { productId: 'product-1' },
  });
  await renderCounterSale({ responses: { 'POST /counter-sales': refusal } });
  await fillField('Quantity of Clear float 6 mm', '7');
  await pressButton('Complete sale');
  expect(screen.getByText('Only 3 in stock')).toBeOnTheScreen();

  await fillField('Quantity of Clear float 6 mm', '3');

  expect(screen.queryByText('Only 3 in stock')).not.toBeOnTheScreen();
});

test.each([
  ['a purchase', { kind: 'purchase', contactId: null }],
  ['a saved draft', { orderId: 'order-1' }],
])('is not offered for %s', async (description, params) => {
  await renderOrderForm({
    params,
    records: { orders: [buildOrder({ status: 'draft' })] },
  });

  expect(screen.queryByLabelText('Counter sale')).not.toBeOnTheScreen();
});
