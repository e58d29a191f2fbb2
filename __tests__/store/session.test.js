import { preferenceChanged } from '../../src/store/preferencesSlice';
import { serverApi } from '../../src/store/serverApi';
import {
  createCompany,
  refreshMemberships,
  signOut,
  signOutOnAllDevices,
  switchCompany,
} from '../../src/store/sessionThunks';
import { listRecords } from '../../src/store/table';
import { buildMember } from '../support/factories';
import { buildErrorResponse } from '../support/fakeServer';
import {
  buildStockOut,
  holdRequest,
  setUpDevice,
  setUpOfflineDevice,
} from '../support/queueHelpers';
import { setUpStore } from '../support/testStore';

const OTHER_MEMBER = buildMember({ id: 'member-2', companyId: 'company-2' });
const NO_COMPANY = { session: { members: [], memberId: null } };
const { getTestReport } = serverApi.injectEndpoints({
  endpoints: build => ({
    getTestReport: build.query({ query: () => '/reports/sales' }),
  }),
}).endpoints;

jest.useFakeTimers();

async function expireToken(device) {
  device.server.respondOnce(
    'GET /sync',
    buildErrorResponse(401, { message: 'Sign in again.' }),
  );
  await device.sync();
  await jest.advanceTimersByTimeAsync(0);
}

async function signInAs(device, member) {
  await device.dispatch(signOut());
  Object.assign(device.server, { member, isReachable: true });
  await device.signIn();
}

test('a request carries the token, the company and the language', async () => {
  const device = await setUpDevice();

  expect(device.listRequests('/sync')[0].headers).toMatchObject({
    Authorization: 'Bearer token-member-1',
    'X-Company-Id': 'company-1',
    'Accept-Language': 'en',
  });
});

test('the app starts from its cache without a connection', async () => {
  const device = await (await setUpOfflineDevice([])).restart();

  expect(device.getState().session.status).toBe('signedIn');
  expect(listRecords(device.getState().cache.products)).toMatchObject([
    { name: 'Clear float 6 mm' },
  ]);
});

test('preferences survive a restart', async () => {
  const device = await setUpDevice();
  device.dispatch(preferenceChanged({ key: 'language', value: 'zh' }));
  await device.sync();

  expect((await device.restart()).getState()).toMatchObject({
    preferences: { language: 'zh' },
  });
});

describe('a 401', () => {
  test('keeps its reason and the email for the sign-in screen', async () => {
    const device = await setUpDevice();

    await expireToken(device);

    expect(device.getState().session).toMatchObject({
      status: 'signedOut',
      email: 'li.wei@example.com',
      signOutReason: { message: 'Sign in again.' },
    });
  });

  test('removes the token and the records from storage', async () => {
    const device = await setUpDevice();

    await expireToken(device);

    expect(device.getStoredText()).not.toMatch(/token-member-1|Clear float/);
  });

  test('clears query results', async () => {
    const device = await setUpDevice();
    await device.dispatch(getTestReport.initiate()).unwrap();

    await expireToken(device);

    expect(device.getState().serverApi.queries).toEqual({});
  });
});

test('writes queued when the token expires are sent after the next sign-in', async () => {
  const device = await setUpOfflineDevice([buildStockOut()]);
  device.server.respondOnce('POST /movements', buildErrorResponse(401));
  await device.setReachable(true);

  await device.signIn();

  expect(device.listCommittedClientIds()).toEqual(['stock-out']);
});

describe('another user signs in on the device', () => {
  test("the first user's queue is neither shown nor sent", async () => {
    const device = await setUpOfflineDevice([buildStockOut()]);

    await signInAs(device, OTHER_MEMBER);

    expect(device.getStatuses()).toEqual({});
    expect(device.listRequests('/movements')).toEqual([]);
  });

  test('the queue is sent when the first user returns', async () => {
    const device = await setUpOfflineDevice([buildStockOut()]);
    await signInAs(device, OTHER_MEMBER);

    await signInAs(device, buildMember());

    expect(device.server.committedWrites).toMatchObject([
      { headers: { Authorization: 'Bearer token-member-1' } },
    ]);
  });

  test('a late 401 for the first user does not sign them out', async () => {
    const device = await setUpDevice();
    const { release } = holdRequest(device.server, 'POST /auth/memberships');
    const request = device.dispatch(refreshMemberships());
    await signInAs(device, OTHER_MEMBER);

    release(buildErrorResponse(401));

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
    expect(device.getState().session.memberId).toBe('member-2');
  });
});

test('a sync answered after sign-out leaves no record on the device', async () => {
  const device = await setUpDevice();
  const { arrival, release } = holdRequest(device.server, 'GET /sync');
  device.sync();
  await arrival;

  await device.dispatch(signOut());
  release({ data: device.server.buildSyncResponse() });
  await device.sync();

  expect(device.getState().cache.products).toEqual({});
  expect(device.getStoredText()).not.toContain('Clear float');
});

test('sign-out removes the token even if storage is full', async () => {
  const device = await setUpDevice();
  jest
    .spyOn(device.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await device.dispatch(signOut());

  expect(device.getStoredText()).not.toContain('token-member-1');
});

test('creating a company enters it', async () => {
  const { store, server } = setUpStore(NO_COMPANY);
  server.respond('POST /companies', { data: { member: buildMember() } });

  await store.dispatch(
    createCompany({ clientId: 'company', name: 'Harbour Glass' }),
  );

  expect(store.getState().session.memberId).toBe('member-1');
});

test('a user without a company enters the one that invited them', async () => {
  const { store } = setUpStore(NO_COMPANY);

  await store.dispatch(refreshMemberships());

  expect(store.getState().session.memberId).toBe('member-1');
});

test('a device leaves a company that the server no longer has', async () => {
  const device = await setUpDevice();
  device.server.respond(
    'GET /sync',
    buildErrorResponse(404, { code: 'not_found' }),
  );
  device.server.respond('POST /auth/memberships', { data: { members: [] } });

  await device.sync();

  expect(device.getState()).toMatchObject({
    session: { status: 'signedIn', memberId: null },
    cache: { cursor: null },
  });
});

test('switching company requests a snapshot of that company', async () => {
  const device = await setUpDevice();
  device.server.respond('POST /auth/memberships', {
    data: { members: [buildMember(), OTHER_MEMBER] },
  });
  device.server.requests = [];

  await device.dispatch(switchCompany('member-2'));
  await device.sync();

  expect(device.listRequests('/sync')[0]).toMatchObject({
    headers: { 'X-Company-Id': 'company-2' },
    params: { since: undefined },
  });
});

test.each([
  ['switching company', () => switchCompany('member-2')],
  ['signing out on all devices', signOutOnAllDevices],
])(
  '%s without a connection fails and keeps the session',
  async (name, createThunk) => {
    const { store } = setUpStore({ isOnline: false });

    await expect(store.dispatch(createThunk())).rejects.toMatchObject({
      code: 'network_error',
    });

    expect(store.getState().session.memberId).toBe('member-1');
  },
);
