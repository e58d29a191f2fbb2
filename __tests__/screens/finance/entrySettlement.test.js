import { screen } from '@testing-library/react-native';

import FinanceEntryFormScreen from '../../../src/screens/finance/FinanceEntryFormScreen';
import { buildContact, buildOrder } from '../../support/factories';
import { buildTwoSaleRecords } from '../../support/financeRecords';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const LIMIT_MESSAGE =
  'You can round off up to ¥10.00 per order. Ask the owner for more.';

function renderForm(options) {
  return renderScreen(<FinanceEntryFormScreen />, {
    records: buildTwoSaleRecords(),
    params: { type: 'receipt', contactId: 'contact-1' },
    ...options,
  });
}

describe('several orders', () => {
  test('the preview applies the amount oldest first', async () => {
    renderForm();

    await fillField('Amount', '500');

    const texts = screen.getAllByText(/^SO-|^Settled$| left$/);
    expect(texts.map(text => text.props.children)).toEqual([
      'SO-20260301-001',
      'Settled',
      'SO-20260302-001',
      '¥250.00 left',
    ]);
  });

  test('the opening balance is settled before any order', async () => {
    renderForm({
      records: buildTwoSaleRecords({ openingOutstandingAmount: '100.00' }),
    });

    await fillField('Amount', '60');

    expect(screen.getByText('Opening balance')).toBeOnTheScreen();
    expect(screen.getByText('¥40.00 left')).toBeOnTheScreen();
  });

  test('choosing one order pays only that order', async () => {
    const { server } = renderForm();

    await pressButton('Choose orders');
    await pressButton('SO-20260302-001', 'checkbox');
    await pressButton('Done');
    await pressButton('Save');

    expect(server.committedWrites[0].data).toMatchObject({
      orderId: 'order-1',
      amount: '450.00',
    });
  });

  test('the remainder of a chosen order is not labelled as the whole debt', async () => {
    renderForm();

    await pressButton('Choose orders');
    await pressButton('SO-20260302-001', 'checkbox');
    await pressButton('Done');

    expect(screen.getByText('Left on this order')).toBeOnTheScreen();
  });

  test('choosing two orders skips the opening balance', async () => {
    const { server } = renderForm({
      records: buildTwoSaleRecords({ openingOutstandingAmount: '100.00' }),
    });

    await pressButton('Choose orders');
    await pressButton('SO-20260302-001', 'checkbox');
    await pressButton('SO-20260301-001', 'checkbox');
    await pressButton('Done');
    await pressButton('Save');

    expect(server.committedWrites[0].data).toMatchObject({
      orderIds: ['order-1', 'order-2'],
      amount: '750.00',
    });
  });
});

describe('a round-off', () => {
  test('waives what the typed amount leaves unpaid', async () => {
    const { server } = renderForm();

    await fillField('Amount', '700');
    await pressButton('Round off ¥50.00');
    await pressButton('Save');

    expect(server.committedWrites[0].data).toMatchObject({
      amount: '700.00',
      discountAmount: '50.00',
    });
  });

  test('is not prefilled with the rest of a part payment', async () => {
    renderForm();

    await fillField('Amount', '400');
    await pressButton('Round off');

    expect(screen.getByLabelText('Round-off')).toHaveDisplayValue('');
  });

  test('lowers a prefilled amount', async () => {
    renderForm();

    await pressButton('Round off');
    await fillField('Round-off', '5');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('745.00');
  });

  test('cannot exceed what is unpaid', async () => {
    renderForm();

    await fillField('Amount', '700');
    await pressButton('Round off ¥50.00');
    await fillField('Round-off', '60');
    await pressButton('Save');

    expect(
      screen.getByText('Only ¥50.00 is left to round off.'),
    ).toBeOnTheScreen();
  });

  test('is not sent once removed', async () => {
    const { server } = renderForm();

    await fillField('Amount', '700');
    await pressButton('Round off ¥50.00');
    await pressButton('Remove the round-off');
    await pressButton('Save');

    expect(server.committedWrites[0].data.discountAmount).toBe('0.00');
  });

  test('at the staff limit is saved', async () => {
    const { server } = renderForm({ role: 'sales' });

    await fillField('Amount', '740');
    await pressButton('Round off ¥10.00');
    await pressButton('Save');

    expect(server.committedWrites[0].data.discountAmount).toBe('10.00');
  });

  test('above the staff limit is refused', async () => {
    renderForm({ role: 'sales' });

    await fillField('Amount', '739.99');
    await pressButton('Round off ¥10.01');
    await pressButton('Save');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('counts an earlier round-off toward the staff limit', async () => {
    const order = buildOrder({
      discountAmount: '8.00',
      outstandingAmount: '105.00',
    });
    renderForm({
      role: 'sales',
      records: { contacts: [buildContact()], orders: [order] },
    });

    await fillField('Amount', '100');
    await pressButton('Round off ¥5.00');
    await pressButton('Save');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});
