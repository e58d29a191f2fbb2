import { submitWrite } from '../../src/store/queueThunks';
import { restoreSession, verifyCode } from '../../src/store/sessionThunks';
import { requestSync } from '../../src/store/syncThunks';
import { buildProduct, buildStockLevel } from './factories';
import { buildErrorResponse, createFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryStorage';
import { createTestStore } from './testStore';

export const INSUFFICIENT_STOCK = buildErrorResponse(409, {
  code: 'insufficient_stock',
  message: 'Only 10 in stock',
});

export function buildStockOut({ clientId = 'stock-out', ...fields } = {}) {
  return {
    type: 'createMovement',
    clientId,
    payload: {
      id: `movement-${clientId}`,
      type: 'out',
      productId: 'product-1',
      warehouseId: 'warehouse-1',
      qty: '12',
      ...fields,
    },
  };
}

/** A new customer, a new product, its stock-in, a sale and its shipment. */
export const WRITE_CHAIN = [
  {
    type: 'createContact',
    clientId: 'customer',
    payload: { id: 'contact-2', kind: 'customer', name: 'Hill Windows' },
  },
  {
    type: 'createProduct',
    clientId: 'product',
    payload: {
      id: 'product-2',
      sku: 'BM-4',
      name: 'Bronze mirror 4 mm',
      unit: 'sheet',
    },
  },
  buildStockOut({
    clientId: 'stock-in',
    type: 'in',
    productId: 'product-2',
    qty: '6',
  }),
  {
    type: 'createOrder',
    clientId: 'sale',
    payload: {
      id: 'order-2',
      kind: 'sale',
      status: 'confirmed',
      contactId: 'contact-2',
      warehouseId: 'warehouse-1',
      date: '2026-03-02',
      lines: [
        { id: 'line-2', productId: 'product-2', qty: '5', unitPrice: '180.00' },
      ],
    },
  },
  {
    type: 'fulfillOrder',
    clientId: 'shipment',
    payload: {
      id: 'event-2',
      orderId: 'order-2',
      lines: [{ lineId: 'line-2', qty: '5' }],
    },
  },
];

/** Launches the app's store on `storage` and returns the ways to drive it. */
export async function launchDevice({
  server,
  storage = createMemoryStorage(),
}) {
  const store = createTestStore({ server, storage });
  await store.dispatch(restoreSession());
  const sync = () => store.dispatch(requestSync());
  return {
    ...store,
    server,
    storage,
    sync,
    submit: write => store.dispatch(submitWrite(write)),
    async signIn() {
      await store.dispatch(
        verifyCode({ email: server.member.email, code: '123456' }),
      );
      await sync();
    },
    async setReachable(isReachable) {
      server.isReachable = isReachable;
      await sync();
    },
    /** Launches a second store on a copy of what storage holds at this moment. */
    restart: () =>
      launchDevice({ server, storage: createMemoryStorage(storage.entries) }),
    getStatuses: () =>
      Object.fromEntries(
        store
          .getState()
          .queue.writes.map(({ clientId, status }) => [clientId, status]),
      ),
    listCommittedClientIds: () =>
      server.committedWrites.map(({ data }) => data.clientId),
    listRequests: url => server.requests.filter(request => request.url === url),
    getStoredText: () => [...storage.entries.values()].join('\n'),
  };
}

/** Returns a signed-in, synced device. By default, one product has 10 in stock. */
export async function setUpDevice(
  server = createFakeServer({
    records: {
      products: [buildProduct()],
      stockLevels: [buildStockLevel({ qty: '10.000' })],
    },
  }),
) {
  const device = await launchDevice({ server });
  await device.signIn();
  return device;
}

/** Returns a device that submitted `writes` while the server is unreachable. */
export async function setUpOfflineDevice(writes) {
  const device = await setUpDevice();
  await device.setReachable(false);
  for (const write of writes) {
    await device.submit(write);
  }
  await device.sync();
  return device;
}

/** Holds the next request to `route` until release(response) is called. */
export function holdRequest(server, route) {
  let release;
  const response = new Promise(resolve => {
    release = resolve;
  });
  const arrival = new Promise(resolve => {
    server.respondOnce(route, () => {
      resolve();
      return response;
    });
  });
  return { arrival, release };
}
