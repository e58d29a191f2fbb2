import { retryWrite } from '../../src/store/queueThunks';
import { TIMEOUT } from '../support/fakeServer';
import {
  buildStockOut,
  INSUFFICIENT_STOCK,
  setUpDevice,
  setUpOfflineDevice,
} from '../support/queueHelpers';

const ROUTE = 'POST /movements';

jest.useFakeTimers();

function listAttemptIds(device) {
  return device
    .listRequests('/movements')
    .map(({ headers }) => headers['X-Attempt-Id']);
}

test('an unanswered write keeps its attempt id across a restart', async () => {
  const device = await setUpDevice();
  device.server.respondOnce(ROUTE, TIMEOUT);
  await device.submit(buildStockOut());

  await (await device.restart()).sync();

  const [firstId, secondId] = listAttemptIds(device);
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

test.each([
  ['Retry', device => device.dispatch(retryWrite('stock-out'))],
  ['Edit', device => device.submit(buildStockOut({ qty: '10' }))],
])('%s of a failed write is a new attempt', async (name, resubmit) => {
  const device = await setUpOfflineDevice([buildStockOut()]);
  device.server.respondOnce(ROUTE, INSUFFICIENT_STOCK);
  await device.setReachable(true);

  await resubmit(device);

  expect(new Set(listAttemptIds(device)).size).toBe(2);
});
