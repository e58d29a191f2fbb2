import { act, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/apiError';
import SignInScreen from '../../../src/screens/auth/SignInScreen';
import { signOut } from '../../../src/store/sessionThunks';
import { buildErrorResponse } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

test('requests a code and opens the code screen', async () => {
  const { server, getCurrentRoute } = renderScreen(<SignInScreen />, {
    session: null,
  });

  await fillField('Email', 'Li@Example.com ');
  await pressButton('Send code');

  expect(server.requests).toMatchObject([
    { url: '/auth/code', data: { email: 'li@example.com' } },
  ]);
  expect(getCurrentRoute()).toEqual({
    name: 'SignInCode',
    params: { email: 'li@example.com' },
  });
});

test('shows the message of an unavailable mail queue', async () => {
  const { server } = renderScreen(<SignInScreen />, { session: null });
  server.respond(
    'POST /auth/code',
    buildErrorResponse(503, { message: 'Mail can’t be sent now.' }),
  );

  await fillField('Email', 'li@example.com');
  await pressButton('Send code');

  expect(screen.getByText('Mail can’t be sent now.')).toBeOnTheScreen();
});

test('says that sign-in needs a connection', async () => {
  renderScreen(<SignInScreen />, { session: null, isOnline: false });

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('gives the reason for a forced sign-out', async () => {
  const { store } = renderScreen(<SignInScreen />);
  const error = new ApiError({
    status: 401,
    message: 'Your account was deactivated.',
  });

  await act(() => store.dispatch(signOut(error)));

  expect(
    screen.getByText('You were signed out. Your account was deactivated.'),
  ).toBeOnTheScreen();
});
