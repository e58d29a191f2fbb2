import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import ContactDetailScreen from '../../../src/screens/contacts/ContactDetailScreen';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
} from '../../support/factories';
import { createFakeServer } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { renderScreen } from '../../support/renderScreen';

function renderDetail(contactFields, options) {
  return renderScreen(<ContactDetailScreen />, {
    params: { contactId: 'contact-1' },
    records: {
      contacts: [buildContact(contactFields)],
      orders: [buildOrder()],
      financeEntries: [buildFinanceEntry()],
    },
    ...options,
  });
}

test.each([
  ['customer', '500.00', 'Owes you'],
  ['customer', '-500.00', 'In credit'],
  ['supplier', '500.00', 'You owe'],
  ['supplier', '-500.00', 'You prepaid'],
])('a %s balance of %s reads "%s"', (kind, balance, expectedLabel) => {
  renderDetail({ kind, balance });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText('¥500.00')).toBeOnTheScreen();
});

test('shows the available credit beside a debt', () => {
  renderDetail({ balance: '650.00', availableCredit: '250.00' });

  expect(screen.getByText('Available credit')).toBeOnTheScreen();
  expect(screen.getByText('¥250.00')).toBeOnTheScreen();
});

test.each([
  ['SO-20260302-001', 'OrderDetail', { orderId: 'order-1' }],
  ['Statement', 'Statement', { contactId: 'contact-1' }],
  ['New sale', 'OrderForm', { contactId: 'contact-1', kind: 'sale' }],
  [
    'Record receipt',
    'FinanceEntryForm',
    { contactId: 'contact-1', type: 'receipt' },
  ],
  [
    'Prepayment',
    'FinanceEntryForm',
    { contactId: 'contact-1', type: 'receipt', isPrepayment: true },
  ],
])('%s opens %s', async (buttonName, name, params) => {
  const { getCurrentRoute } = renderDetail();

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual({ name, params });
});

test('credit can be refunded', async () => {
  const { getCurrentRoute } = renderDetail({ availableCredit: '250.00' });

  await pressButton('More actions');
  await pressButton('Record refund');

  expect(getCurrentRoute().params).toEqual({
    contactId: 'contact-1',
    type: 'refund',
  });
});

test('Call dials the phone number', async () => {
  Linking.openURL.mockResolvedValueOnce();
  renderDetail({ phone: '021 5555 0101' });

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:02155550101');
});

test('Call shows the number on a device without a dialer', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  renderDetail({ phone: '021 5555 0101' });

  await pressButton('Call');

  expect(screen.getByText(/The number is 021 5555 0101/)).toBeOnTheScreen();
});

test('lists entries that are too old to be cached', async () => {
  const server = createFakeServer({
    records: {
      contacts: [buildContact()],
      financeEntries: buildHistoryRecords(buildFinanceEntry, 500, {
        contactId: 'contact-2',
      }),
    },
  });
  server.respond('GET /finance-entries', {
    data: { results: [buildFinanceEntry({ amount: '77.00' })], next: null },
  });
  renderDetail({}, { server });

  await pressButton('Receipts', 'tab');

  expect(await screen.findByText('+¥77.00')).toBeOnTheScreen();
});

test('archiving a contact with a balance is refused with the amount', async () => {
  const { server } = renderDetail({ balance: '500.00' });

  await pressButton('More actions');
  await pressButton('Archive');

  expect(
    screen.getByText('Settle the balance of ¥500.00 before archiving.'),
  ).toBeOnTheScreen();
  expect(server.committedWrites).toEqual([]);
});

test('a settled contact is archived after a confirmation', async () => {
  const { server } = renderDetail();

  await pressButton('More actions');
  await pressButton('Archive');
  await pressButton('Archive');

  expect(server.committedWrites[0].data.archived).toBe(true);
});

test('an archived contact can be restored', async () => {
  const { server } = renderDetail({ archived: true });

  await pressButton('Restore');

  expect(server.committedWrites[0].data.archived).toBe(false);
});

test('an unknown contactId shows the missing state', () => {
  renderDetail({}, { records: {} });

  expect(screen.getByText('Contact not found')).toBeOnTheScreen();
});

test('Hide costs masks the balance of a supplier', async () => {
  renderDetail({ kind: 'supplier', balance: '500.00' });

  await pressButton('Hide costs');

  expect(screen.getByText('You owe')).toBeOnTheScreen();
  expect(screen.queryByText(/¥/)).not.toBeOnTheScreen();
});
