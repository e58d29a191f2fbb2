import { discardWrite, retryWrite } from '../../src/store/queueThunks';
import { buildErrorResponse } from '../support/fakeServer';
import { setUpOfflineDevice, WRITE_CHAIN } from '../support/queueHelpers';

const [CUSTOMER_WRITE] = WRITE_CHAIN;
const EDITED_CUSTOMER_WRITE = {
  ...CUSTOMER_WRITE,
  payload: { ...CUSTOMER_WRITE.payload, name: 'Hill Windows Ltd' },
};

async function setUpFailedCustomer() {
  const device = await setUpOfflineDevice(WRITE_CHAIN);
  device.server.respondOnce('POST /contacts', buildErrorResponse(400));
  await device.setReachable(true);
  return device;
}

test('a failed write holds back only its direct and indirect dependants', async () => {
  const device = await setUpFailedCustomer();

  expect(device.listCommittedClientIds()).toEqual(['product', 'stock-in']);
  expect(device.getStatuses()).toEqual({
    customer: 'failed',
    sale: 'pending',
    shipment: 'pending',
  });
});

test('a form whose write is held back closes as queued', async () => {
  const device = await setUpFailedCustomer();

  const result = await device.submit({
    type: 'closeOrder',
    clientId: 'close',
    payload: { orderId: 'order-2' },
  });

  expect(result).toEqual({ outcome: 'queued' });
});

test('a failed write is still failed after a restart', async () => {
  const device = await (await setUpFailedCustomer()).restart();

  await device.sync();

  expect(device.getStatuses().customer).toBe('failed');
});

test('Retry sends the failed write and then its dependants', async () => {
  const device = await setUpFailedCustomer();

  await device.dispatch(retryWrite('customer'));

  expect(device.listCommittedClientIds().slice(2)).toEqual([
    'customer',
    'sale',
    'shipment',
  ]);
});

test('Edit replaces the failed write ahead of its dependants', async () => {
  const device = await setUpFailedCustomer();
  await device.setReachable(false);

  await device.submit(EDITED_CUSTOMER_WRITE);
  await device.sync();
  await (await device.restart()).setReachable(true);

  expect(device.server.committedWrites.slice(2)).toMatchObject([
    { data: { name: 'Hill Windows Ltd' } },
    { data: { clientId: 'sale' } },
    { data: { clientId: 'shipment' } },
  ]);
});

test('an edit that is refused again stays in the queue', async () => {
  const device = await setUpFailedCustomer();
  device.server.respondOnce('POST /contacts', buildErrorResponse(400));

  const result = await device.submit(EDITED_CUSTOMER_WRITE);

  expect(result.outcome).toBe('rejected');
  expect(device.getStatuses().customer).toBe('failed');
});

test('Discard drops only the failed write', async () => {
  const device = await setUpFailedCustomer();
  device.server.respond('POST /orders', buildErrorResponse(404));

  await device.dispatch(discardWrite('customer'));
  await device.sync();

  expect((await device.restart()).getStatuses()).toEqual({
    sale: 'failed',
    shipment: 'pending',
  });
});

test('Discard keeps the write if storage cannot remove it', async () => {
  const device = await setUpFailedCustomer();
  jest
    .spyOn(device.storage, 'removeItem')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await expect(device.dispatch(discardWrite('customer'))).rejects.toMatchObject(
    { code: 'storage_error' },
  );

  expect(device.getStatuses().customer).toBe('failed');
});
