import { act, screen } from '@testing-library/react-native';

import SignInCodeScreen from '../../../src/screens/auth/SignInCodeScreen';
import { buildErrorResponse } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

function renderCodeScreen() {
  return renderScreen(<SignInCodeScreen />, {
    session: null,
    params: { email: 'li@example.com' },
  });
}

afterEach(() => jest.useRealTimers());

test.each(['482913', 'Code: 482 913', '４８２９１３'])(
  'submits "%s" without a press',
  async text => {
    const { server, store } = renderCodeScreen();

    await fillField('Six-digit code', text);

    expect(server.requests[0].data).toEqual({
      email: 'li@example.com',
      code: '482913',
    });
    expect(store.getState().session.status).toBe('signedIn');
  },
);

test('rejects an incomplete code without a request', async () => {
  const { server } = renderCodeScreen();

  await fillField('Six-digit code', '4829');
  await pressButton('Sign in');

  expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test.each([
  [400, 'That code is wrong.'],
  [429, 'Try again in 15 minutes.'],
])('shows the message of a %i', async (status, message) => {
  const { server } = renderCodeScreen();
  server.respond('POST /auth/verify', buildErrorResponse(status, { message }));

  await fillField('Six-digit code', '000000');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a digit typed after a wrong code starts a new code', async () => {
  const { server } = renderCodeScreen();
  server.respond('POST /auth/verify', buildErrorResponse(400));
  await fillField('Six-digit code', '000000');

  await fillField('Six-digit code', '0000004');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('4');
});

test('resends the code after the countdown', async () => {
  jest.useFakeTimers();
  const { server } = renderCodeScreen();
  expect(screen.getByText('Resend in 0:59')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(59000));
  await pressButton('Resend code');

  expect(server.requests).toMatchObject([{ url: '/auth/code' }]);
});
