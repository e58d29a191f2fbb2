import { screen } from '@testing-library/react-native';

import ContactFormScreen from '../../../src/screens/contacts/ContactFormScreen';
import { buildContact } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

test('the owner creates a supplier with an opening balance', async () => {
  const { server } = renderScreen(<ContactFormScreen />, {
    params: { kind: 'supplier' },
  });

  await fillField('Name', 'Northern Float');
  await fillField('Opening balance', '1,200');
  await pressButton('Save');

  expect(server.committedWrites[0].data).toMatchObject({
    kind: 'supplier',
    name: 'Northern Float',
    openingBalance: '1200.00',
  });
});

test('hides the opening balance from the sales role', async () => {
  renderScreen(<ContactFormScreen />, {
    role: 'sales',
    params: { kind: 'customer' },
  });

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Opening balance')).not.toBeOnTheScreen();
});

test('clearing the phone sends only a null phone', async () => {
  const { server } = renderScreen(<ContactFormScreen />, {
    params: { kind: 'customer', contactId: 'contact-1' },
    records: { contacts: [buildContact({ phone: '13800138000' })] },
  });

  await fillField('Phone', '');
  await pressButton('Save');

  const { clientId, updatedAt, ...fields } = server.committedWrites[0].data;
  expect(fields).toEqual({ phone: null });
});

test('warns that a customer already has the name', async () => {
  renderScreen(<ContactFormScreen />, {
    params: { kind: 'customer' },
    records: { contacts: [buildContact()] },
  });

  await fillField('Name', 'riverside glazing ');

  expect(screen.getByText(/already have a customer/)).toBeOnTheScreen();
});

test('does not warn about the edited customer’s own name', async () => {
  renderScreen(<ContactFormScreen />, {
    params: { kind: 'customer', contactId: 'contact-1' },
    records: { contacts: [buildContact()] },
  });

  await fillField('Name', 'Riverside Glazing');

  expect(screen.queryByText(/already have a customer/)).not.toBeOnTheScreen();
});

test.each([
  [
    { openingBalance: '-300.00', availableCredit: '100.00' },
    /^¥200.00 of this credit/,
  ],
  [
    { openingBalance: '200.00', openingDiscountAmount: '50.00' },
    /^¥50.00 of the opening balance has been rounded off/,
  ],
])(
  'refuses offline to clear the opening balance of %j',
  async (fields, expectedMessage) => {
    const { store } = renderScreen(<ContactFormScreen />, {
      isOnline: false,
      params: { kind: 'customer', contactId: 'contact-1' },
      records: { contacts: [buildContact(fields)] },
    });

    await fillField('Opening balance', '');
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(store.getState().queue.writes).toEqual([]);
  },
);
