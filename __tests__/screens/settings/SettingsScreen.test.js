import { act, fireEvent, screen } from '@testing-library/react-native';

import SettingsScreen from '../../../src/screens/settings/SettingsScreen';
import { buildMember } from '../../support/factories';
import { createFakeServer } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { holdRequest } from '../../support/queueHelpers';
import { renderScreen } from '../../support/renderScreen';

async function renderSettings(options) {
  const result = renderScreen(<SettingsScreen />, options);
  // Flushes the membership refresh that the screen starts.
  await act(async () => {});
  return result;
}

test('saves the member’s own name', async () => {
  const { server } = await renderSettings({ role: 'sales' });

  await pressButton('Change your name');
  await fillField('Your name', 'Mei Chen');
  await pressButton('Save');

  expect(server.requests).toContainEqual(
    expect.objectContaining({
      url: '/members/member-1',
      data: expect.objectContaining({ name: 'Mei Chen' }),
    }),
  );
});

test('stores the chosen language', async () => {
  const { store } = await renderSettings();

  await pressButton('Language');
  await pressButton('简体中文');

  expect(store.getState().preferences.language).toBe('zh');
});

test.each(['Company details', 'Import products', 'Export all data'])(
  'hides %s from staff',
  async name => {
    await renderSettings({ role: 'purchaser' });

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  },
);

test('hides the company switcher from a member of one company', async () => {
  await renderSettings();

  expect(screen.queryByText('Switch company')).not.toBeOnTheScreen();
});

function renderWithInvitation() {
  const server = createFakeServer();
  const membership = buildMember({
    id: 'member-2',
    companyId: 'company-2',
    companyName: 'Bay Mirrors',
  });
  server.respond('POST /auth/memberships', {
    data: { members: [server.member, membership] },
  });
  return renderSettings({ server });
}

test('switches to a company whose invitation arrived after sign-in', async () => {
  const { store } = await renderWithInvitation();

  await pressButton('Switch company');
  await pressButton('Bay Mirrors');

  expect(store.getState().session.memberId).toBe('member-2');
});

test.each([
  ['Switch company', 'Bay Mirrors', 'POST /auth/memberships'],
  ['Sign out on all devices', 'Sign out', 'POST /auth/revoke-tokens'],
])(
  '%s shows progress until the server answers',
  async (rowName, choiceName, route) => {
    const { server } = await renderWithInvitation();
    holdRequest(server, route);

    await pressButton(rowName);
    await act(async () => {
      fireEvent.press(
        screen.getAllByRole('button', { name: choiceName }).at(-1),
      );
    });

    expect(
      screen.getByRole('button', { name: rowName, disabled: true }),
    ).toBeBusy();
  },
);

test('signing out says what happens to queued changes', async () => {
  await renderSettings({
    isOnline: false,
    writes: [{ type: 'createWarehouse', payload: { id: 'w-2', name: 'Yard' } }],
  });

  await pressButton('Sign out');

  expect(
    screen.getByText(/1 change has not synced.* It stays on this device/),
  ).toBeOnTheScreen();
});
