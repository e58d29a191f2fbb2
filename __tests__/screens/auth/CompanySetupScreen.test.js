import { screen } from '@testing-library/react-native';

import CompanySetupScreen from '../../../src/screens/auth/CompanySetupScreen';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

function renderSetupScreen() {
  return renderScreen(<CompanySetupScreen />, {
    session: { members: [], memberId: null },
  });
}

test('creates a company with the defaults and the device time zone', async () => {
  const { server } = renderSetupScreen();
  server.respond('POST /companies', { data: { member: server.member } });

  await fillField('Company name', 'Harbour Glass');
  await pressButton('Create company');

  expect(server.requests[0].data).toMatchObject({
    name: 'Harbour Glass',
    currency: 'CNY',
    warehouseName: 'Main warehouse',
    timeZone: 'Europe/Paris',
  });
});

test('enters the company of a new invitation', async () => {
  const { store } = renderSetupScreen();

  await pressButton('Check for an invitation');

  expect(store.getState().session.memberId).toBe('member-1');
});

test('says when there is no invitation', async () => {
  const { server } = renderSetupScreen();
  server.respond('POST /auth/memberships', { data: { members: [] } });

  await pressButton('Check for an invitation');

  expect(
    screen.getByText('No invitation for li.wei@example.com yet.'),
  ).toBeOnTheScreen();
});

test('signs out', async () => {
  const { store } = renderSetupScreen();

  await pressButton('Sign out');

  expect(store.getState().session.status).toBe('signedOut');
});
