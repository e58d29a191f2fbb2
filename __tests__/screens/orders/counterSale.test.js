import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrder } from '../../support/factories';
import { buildErrorResponse, TIMEOUT } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderOrderForm } from '../../support/renderOrderForm';

const QUOTATION_OPTIONS = {
  params: { orderId: 'order-1' },
  records: { orders: [buildOrder({ status: 'draft', date: '2026-03-02' })] },
};

jest.useFakeTimers({ now: new Date('2026-03-20T04:00:00Z') });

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

test('is not offered for a purchase', async () => {
  await renderOrderForm({ params: { kind: 'purchase', contactId: null } });

  expect(screen.queryByLabelText('Counter sale')).not.toBeOnTheScreen();
});

test('completes an accepted quotation in one request, dated today', async () => {
  const { server } = await renderOrderForm({
    ...QUOTATION_OPTIONS,
    params: { orderId: 'order-1', isCounterSale: true },
  });

  await pressButton('Complete sale');

  expect(server.committedWrites).toMatchObject([
    {
      url: '/orders/order-1/counter-sale',
      data: { date: '2026-03-20', lines: [{ qty: '5.000' }] },
    },
  ]);
});

test('dates an edited quotation today when it becomes a counter sale', async () => {
  await renderCounterSale(QUOTATION_OPTIONS);

  expect(screen.getByText('20 Mar 2026')).toBeOnTheScreen();
});

test('locks after a timeout without counting its own sheets as missing', async () => {
  await renderCounterSale({ responses: { 'POST /counter-sales': TIMEOUT } });
  await fillField('Quantity of Clear float 6 mm', '10');

  await pressButton('Complete sale');

  expect(screen.getByLabelText('Quantity of Clear float 6 mm')).toBeDisabled();
  expect(screen.getByText(/10 in stock/)).toBeOnTheScreen();
  expect(screen.queryByText('Only 0 in stock')).not.toBeOnTheScreen();
});
