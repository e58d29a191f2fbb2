import { act, screen } from '@testing-library/react-native';

import OrderDetailScreen from '../../../src/screens/orders/OrderDetailScreen';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
  buildOrderEvent,
} from '../../support/factories';
import { buildErrorResponse } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import {
  buildCompletedOrder,
  buildGoodsEvent,
  buildPartlyFulfilledOrder,
  renderOrderScreen,
} from '../../support/orderRecords';
import { holdRequest } from '../../support/queueHelpers';

const CONTACT_WITH_CREDIT = {
  records: { contacts: [buildContact({ availableCredit: '1200.00' })] },
};

function renderDetail(order, options) {
  return renderOrderScreen(<OrderDetailScreen />, order, options);
}

async function pressMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

test.each([
  ['sale', 'Record receipt', 'receipt'],
  ['purchase', 'Record payment', 'payment'],
])('an unpaid %s offers %s', async (kind, label, type) => {
  const { getCurrentRoute } = renderDetail(buildOrder({ kind }));

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({
    name: 'FinanceEntryForm',
    params: { type, contactId: 'contact-1', orderId: 'order-1' },
  });
});

test('Duplicate opens the order form with this order', async () => {
  const { getCurrentRoute } = renderDetail(buildOrder());

  await pressMenuAction('Duplicate');

  expect(getCurrentRoute()).toEqual({
    name: 'OrderForm',
    params: { kind: 'sale', duplicateOrderId: 'order-1' },
  });
});

test('a draft confirmed offline can be shipped at once', async () => {
  renderDetail(buildOrder({ status: 'draft' }), { isOnline: false });

  await pressButton('Confirm');

  expect(screen.getByRole('button', { name: 'Ship' })).toBeOnTheScreen();
});

test('deletes a draft after a confirmation and goes back', async () => {
  const { server, getCurrentRoute } = renderDetail(
    buildOrder({ status: 'draft' }),
  );

  await pressMenuAction('Delete draft');
  await pressButton('Delete');

  expect(server.committedWrites).toMatchObject([
    { method: 'DELETE', url: '/orders/order-1' },
  ]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('cancelling names the paid amount that becomes credit', async () => {
  renderDetail(buildOrder({ paid: '400.00', outstandingAmount: '500.00' }));

  await pressMenuAction('Cancel order');

  expect(
    screen.getByText(/¥400.00 already received becomes the customer’s credit/),
  ).toBeOnTheScreen();
});

test('cancels an order with the typed reason', async () => {
  const { server } = renderDetail(buildOrder());

  await pressMenuAction('Cancel order');
  await fillField('Reason', 'Project postponed');
  await pressButton('Cancel order');

  expect(server.committedWrites).toMatchObject([
    { url: '/orders/order-1/cancel', data: { note: 'Project postponed' } },
  ]);
});

test('closing names the cancelled quantity and the new total', async () => {
  renderDetail(buildPartlyFulfilledOrder());

  await pressMenuAction('Close order');

  expect(
    screen.getByText(
      /3 sheets not yet shipped. The total drops by ¥540.00 to ¥360.00/,
    ),
  ).toBeOnTheScreen();
});

test('a price correction posts the difference from the agreed total', async () => {
  const { server } = renderDetail(buildOrder());

  await pressMenuAction('Correct the price');
  await fillField('Agreed total', '840');
  await fillField('Reason', 'Agreed 168.00');
  await pressButton('Save');

  expect(server.committedWrites).toMatchObject([
    { url: '/orders/order-1/price-adjustments', data: { amount: '-60.00' } },
  ]);
});

test('the sales role cannot correct a price', async () => {
  renderDetail(buildOrder(), { role: 'sales' });

  await pressButton('More actions');

  expect(screen.queryByText('Correct the price')).not.toBeOnTheScreen();
});

test('applies credit up to the outstanding amount', async () => {
  const { server } = renderDetail(buildOrder(), CONTACT_WITH_CREDIT);

  await pressButton(/¥1,200.00 of credit is available/);
  await pressButton('Apply credit');

  expect(server.committedWrites).toMatchObject([
    { url: '/orders/order-1/allocations', data: { amount: '900.00' } },
  ]);
});

test('offers to refund the credit that a cancelled order left', async () => {
  const events = [buildOrderEvent({ type: 'release', paidAmount: '-400.00' })];
  const { getCurrentRoute } = renderDetail(
    buildOrder({ status: 'cancelled', events }),
    CONTACT_WITH_CREDIT,
  );

  await pressButton(/Record a refund/);

  expect(getCurrentRoute().params).toMatchObject({
    type: 'refund',
    amount: '400.00',
  });
});

test('a shipment reversed offline reopens the order', async () => {
  renderDetail(buildCompletedOrder(), { isOnline: false });

  await pressButton('Shipment');
  await pressButton('Reverse');
  await pressButton('Reverse');

  expect(screen.getByText('5 to ship')).toBeOnTheScreen();
});

test('a shipment with a later return cannot be reversed', async () => {
  const events = [
    buildGoodsEvent('fulfillment', '5.000'),
    buildGoodsEvent('return', '1.000'),
  ];
  renderDetail(buildCompletedOrder({ events }));

  await pressButton('Shipment');

  expect(screen.getByText(/can’t be reversed/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Reverse' }),
  ).not.toBeOnTheScreen();
});

test('a receipt in the history can be opened to void it', async () => {
  const events = [
    buildOrderEvent({
      type: 'payment',
      financeEntryId: 'entry-1',
      paidAmount: '400.00',
    }),
  ];
  renderDetail(buildOrder({ events, paid: '400.00' }), {
    records: { financeEntries: [buildFinanceEntry()] },
  });

  await pressButton('Receipt');

  expect(screen.getByRole('button', { name: /^Void/ })).toBeOnTheScreen();
});

test('a refusal that arrives after its sheet has unmounted is shown in a toast', async () => {
  const { server, navigation } = renderDetail(buildOrder());
  const request = holdRequest(server, 'POST /orders/order-1/cancel');
  await pressMenuAction('Cancel order');
  await pressButton('Cancel order');
  act(() => navigation.goBack());

  await act(async () => request.release(buildErrorResponse(409)));

  expect(await screen.findByText('Refused')).toBeOnTheScreen();
});
