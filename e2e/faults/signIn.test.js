const { createEmail, signInThroughApi } = require('../support/accounts');
const { createApiClient } = require('../support/apiClient');
const { readMailedCode } = require('../support/mail');
const { expect, test } = require('./support/fixtures');

function requestCode(stack, email) {
  return createApiClient(stack.apiUrls[0]).post('/auth/code', { email });
}

test('sign-in says that it is unavailable while Redis is down', async ({
  stack,
  stopRedis,
}) => {
  await stopRedis();

  await expect(requestCode(stack, createEmail())).rejects.toMatchObject({
    status: 503,
    body: {
      message:
        'Signing in is not available right now. Try again in a few minutes.',
    },
  });
});

test('an invitation is refused and not saved while the mail queue is down', async ({
  owner,
  stopRedis,
}) => {
  await stopRedis();

  const invitation = owner.api.post('/members/invite', {
    email: createEmail(),
    role: 'sales',
  });

  await expect(invitation).rejects.toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });
  expect((await owner.api.get('/members')).results).toHaveLength(1);
});

test('the first sign-in after a Redis restart succeeds', async ({
  owner,
  stack,
  stopRedis,
}) => {
  await stopRedis();
  await stack.redisServer.start();

  const { member } = await signInThroughApi(stack, owner.email);

  expect(member.id).toBe(owner.member.id);
});

test('a code that the SMTP server refused is sent again', async ({ stack }) => {
  const email = createEmail();
  const refusal = stack.smtpServer.refuseNextMessage();

  await requestCode(stack, email);
  await refusal;

  expect(await readMailedCode(stack, email)).toMatch(/^\d{6}$/);
});

test('the logs hold no sign-in code and no token', async ({
  openDevice,
  owner,
  stack,
  stopRedis,
}) => {
  const logOffset = stack.readLog().length;
  const readLog = () => stack.readLog().slice(logOffset);
  stack.smtpServer.refuseNextMessage();

  const device = await openDevice({ account: owner });
  await expect.poll(readLog).toContain('Retry in');
  await expect.poll(readLog).toContain('[accepted]');
  await stopRedis();
  await expect.poll(readLog).toContain('Closing a socket');

  const { token } = device.getState().session;
  // Excludes the microseconds of a cursor.
  expect(readLog()).not.toMatch(
    new RegExp(`(?<!\\.)\\b${device.signInCode}\\b`),
  );
  expect(readLog()).not.toContain(token);
  expect(readLog()).not.toContain(btoa(token).replaceAll('=', ''));
});
