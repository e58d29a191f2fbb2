import { act, fireEvent, screen } from '@testing-library/react-native';

import FinanceEntryFormScreen from '../../../src/screens/finance/FinanceEntryFormScreen';
import { selectContactById } from '../../../src/store/selectors/contacts';
import { selectDefaultPaymentMethod } from '../../../src/store/selectors/finance';
import { buildContact, buildOrder } from '../../support/factories';
import { buildErrorResponse, TIMEOUT } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const records = {
  contacts: [buildContact({ balance: '900.00' })],
  orders: [buildOrder()],
};

function renderForm(options) {
  return renderScreen(<FinanceEntryFormScreen />, {
    records,
    params: { type: 'receipt', orderId: 'order-1' },
    ...options,
  });
}

describe('a receipt for an order', () => {
  test('is prefilled with the outstanding amount', async () => {
    renderForm();

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('900.00');
  });

  test('sends the order, amount and method', async () => {
    const { server } = renderForm();

    await fillField('Amount', '400');
    await pressButton('WeChat Pay');
    await pressButton('Save');

    expect(server.committedWrites[0].data).toMatchObject({
      type: 'receipt',
      contactId: 'contact-1',
      orderId: 'order-1',
      amount: '400.00',
      method: 'wechat',
    });
  });

  test('remembers the payment method', async () => {
    const { store } = renderForm();

    await pressButton('Alipay');

    expect(selectDefaultPaymentMethod(store.getState())).toBe('alipay');
  });

  test('refuses one cent too much and names the outstanding amount', async () => {
    const { server } = renderForm();

    await fillField('Amount', '900.01');
    await pressButton('Save');

    expect(screen.getByText('Only ¥900.00 is outstanding.')).toBeOnTheScreen();
    expect(server.committedWrites).toEqual([]);
  });

  test('keeps the amount when the server refuses it', async () => {
    const { server } = renderForm();
    server.respond(
      'POST /finance-entries',
      buildErrorResponse(409, {
        fieldErrors: { amount: ['Only 100.00 is outstanding.'] },
      }),
    );

    await fillField('Amount', '400');
    await pressButton('Save');

    expect(screen.getByText('Only 100.00 is outstanding.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('400');
  });

  test('lowers the balance while offline', async () => {
    const { store } = renderForm({ isOnline: false });

    await fillField('Amount', '400');
    await pressButton('Save');

    expect(selectContactById(store.getState(), 'contact-1').balance).toBe(
      '500.00',
    );
  });

  test('is not counted twice in the preview after a timeout', async () => {
    const { server } = renderForm();
    server.respond('POST /finance-entries', TIMEOUT);

    await fillField('Amount', '400');
    await pressButton('Save');

    expect(screen.getByText('¥500.00 left')).toBeOnTheScreen();
  });
});

describe('an overpayment', () => {
  function enableSwitch(label) {
    return act(async () =>
      fireEvent(screen.getByLabelText(label), 'valueChange', true),
    );
  }

  async function enterOverpayment() {
    await fillField('Amount', '1000');
    await enableSwitch('Keep the extra ¥100.00 as a prepayment');
  }

  test('is sent as a prepayment that settles the order', async () => {
    const { server } = renderForm();

    await enterOverpayment();
    await pressButton('Save');

    expect(server.committedWrites[0].data).toMatchObject({
      amount: '1000.00',
      orderId: 'order-1',
      isPrepayment: true,
      settlesDebts: true,
    });
  });

  test('previews only its excess as credit', async () => {
    renderForm();

    await enterOverpayment();

    expect(screen.getByText('Credit after this')).toBeOnTheScreen();
    expect(screen.getByText('¥100.00')).toBeOnTheScreen();
  });

  test('is a plain receipt once the amount is corrected', async () => {
    const { server } = renderForm();

    await enterOverpayment();
    await fillField('Amount', '900');
    await pressButton('Save');

    expect(server.committedWrites[0].data).not.toHaveProperty('isPrepayment');
  });

  test('can be kept whole as a prepayment without an order', async () => {
    const { server } = renderForm();

    await fillField('Amount', '1000');
    await enableSwitch('Prepayment');
    await pressButton('Save');

    const { data } = server.committedWrites[0];
    expect(data).toMatchObject({ amount: '1000.00', isPrepayment: true });
    expect(data).not.toHaveProperty('orderId');
  });
});

describe('a receipt without a preset contact', () => {
  const params = { type: 'receipt' };

  test('is prefilled with the debt of the chosen customer', async () => {
    renderForm({ params });

    await pressButton('Customer');
    await pressButton('Riverside Glazing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900.00');
  });

  test('keeps an amount typed before the customer is chosen', async () => {
    renderForm({ params });

    await fillField('Amount', '250');
    await pressButton('Customer');
    await pressButton('Riverside Glazing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
  });

  test('requires a customer', async () => {
    renderForm({ params });

    await fillField('Amount', '250');
    await pressButton('Save');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });
});

test('a payment to a supplier without a debt is a prepayment', async () => {
  const { server } = renderForm({
    records: { contacts: [buildContact({ kind: 'supplier' })] },
    params: { type: 'payment', contactId: 'contact-1' },
  });

  await fillField('Amount', '500');
  await pressButton('Save');

  expect(server.committedWrites[0].data).toMatchObject({
    type: 'payment',
    isPrepayment: true,
  });
});

describe('a refund', () => {
  function renderRefund(params) {
    const contact = buildContact({
      balance: '-250.00',
      availableCredit: '250.00',
    });
    return renderForm({
      records: { contacts: [contact] },
      params: { type: 'refund', contactId: 'contact-1', ...params },
    });
  }

  test('is prefilled with the available credit', async () => {
    renderRefund();

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('250.00');
  });

  test('is prefilled with params.amount', async () => {
    renderRefund({ amount: '180.00' });

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('180.00');
  });

  test('refuses more than the credit and names it', async () => {
    renderRefund();

    await fillField('Amount', '250.01');
    await pressButton('Save');

    expect(
      screen.getByText('Only ¥250.00 of credit is available.'),
    ).toBeOnTheScreen();
  });
});

test('an expense has a purpose and no contact', async () => {
  const { server } = renderForm({ params: { type: 'expense' } });

  await fillField('Amount', '3,200');
  await fillField('What for', 'Rent');
  await pressButton('Save');

  const { clientId, id, date, ...fields } = server.committedWrites[0].data;
  expect(fields).toEqual({
    type: 'expense',
    amount: '3200.00',
    method: 'cash',
    note: 'Rent',
  });
});
