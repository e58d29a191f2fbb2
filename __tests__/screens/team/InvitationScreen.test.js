import { screen } from '@testing-library/react-native';

import InvitationScreen from '../../../src/screens/team/InvitationScreen';
import { buildErrorResponse } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

test('sends the email and the chosen role', async () => {
  const { server } = renderScreen(<InvitationScreen />);

  await fillField('Email', 'bo@example.com');
  await pressButton('Warehouse', 'radio');
  await pressButton('Send invitation');

  expect(server.requests[0]).toMatchObject({
    url: '/members/invite',
    data: { email: 'bo@example.com', role: 'warehouse' },
  });
});

test('shows the refusal of a duplicate email', async () => {
  const { server } = renderScreen(<InvitationScreen />);
  const message = 'bo@example.com is already in your team.';
  server.respond(
    'POST /members/invite',
    buildErrorResponse(409, { message, fieldErrors: { email: [message] } }),
  );

  await fillField('Email', 'bo@example.com');
  await pressButton('Send invitation');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('says that it needs a connection while offline', async () => {
  renderScreen(<InvitationScreen />, { isOnline: false });

  expect(
    await screen.findByText('Changing the team needs a connection.'),
  ).toBeOnTheScreen();
});
