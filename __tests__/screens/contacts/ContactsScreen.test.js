import { screen } from '@testing-library/react-native';

import ContactsScreen from '../../../src/screens/contacts/ContactsScreen';
import { buildContact } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

const contacts = [
  buildContact({ balance: '900.00', phone: '021 5555 0101' }),
  buildContact({ id: 'contact-2', name: 'Oakline' }),
  buildContact({ id: 'contact-3', name: 'Old Town Frames', archived: true }),
  buildContact({ id: 'contact-4', name: 'Northern Float', kind: 'supplier' }),
];

function renderContacts(options) {
  return renderScreen(<ContactsScreen />, {
    records: { contacts },
    ...options,
  });
}

function listVisibleNames() {
  return contacts
    .map(contact => contact.name)
    .filter(name => screen.queryByRole('button', { name }));
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('lists the active customers', () => {
  renderContacts();

  expect(listVisibleNames()).toEqual(['Riverside Glazing', 'Oakline']);
});

test('a row shows the balance', () => {
  renderContacts();

  expect(
    screen.getByRole('button', { name: 'Riverside Glazing' }),
  ).toHaveTextContent(/¥900.00owes you/);
});

test('params.kind opens the suppliers', () => {
  renderContacts({ params: { kind: 'supplier' } });

  expect(listVisibleNames()).toEqual(['Northern Float']);
});

test('a purchaser has only the suppliers', () => {
  renderContacts({ role: 'purchaser' });

  expect(listVisibleNames()).toEqual(['Northern Float']);
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('search matches the digits of a phone number', async () => {
  renderContacts();

  await fillField('Name, person or phone', '55550101');

  expect(listVisibleNames()).toEqual(['Riverside Glazing']);
});

test('a search without a match names the query', async () => {
  renderContacts();

  await fillField('Name, person or phone', 'zebra');

  expect(screen.getByText('Nothing matches “zebra”.')).toBeOnTheScreen();
});

test.each([
  ['With a balance', ['Riverside Glazing']],
  ['Archived', ['Old Town Frames']],
])('the filter %s lists %j', async (filterName, expectedNames) => {
  renderContacts();

  await pressButton(filterName);

  expect(listVisibleNames()).toEqual(expectedNames);
});

test('the empty state offers the owner an import', async () => {
  const { getCurrentRoute } = renderContacts({ records: {} });

  await pressButton('Import from a spreadsheet');

  expect(getCurrentRoute()).toEqual({
    name: 'Import',
    params: { type: 'customers' },
  });
});

test('the empty state offers staff only the form', () => {
  renderContacts({ role: 'sales', records: {} });

  expect(screen.getByText('Add first customer')).toBeOnTheScreen();
  expect(screen.queryByText('Import from a spreadsheet')).not.toBeOnTheScreen();
});

test('a row opens the detail screen on a phone', async () => {
  const { getCurrentRoute } = renderContacts();

  await pressButton('Oakline');

  expect(getCurrentRoute()).toEqual({
    name: 'ContactDetail',
    params: { contactId: 'contact-2' },
  });
});

test('a row fills the detail pane on a tablet', async () => {
  setWindowWidth(TABLET_WIDTH);
  renderContacts();

  await pressButton('Riverside Glazing');

  expect(
    screen.getByRole('heading', { name: 'Riverside Glazing' }),
  ).toBeOnTheScreen();
});
