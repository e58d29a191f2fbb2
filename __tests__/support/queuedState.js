import { getWriteType } from '../../src/store/writes/writeTypes';
import {
  buildContact,
  buildOrder,
  buildProduct,
  buildStockLevel,
} from './factories';
import { setUpStore } from './testStore';

/**
 * Returns a synced state with 50 sheets in stock and a confirmed, unpaid sale
 * of 5 at 180.00. Each table in `records` replaces its default.
 */
export function buildState(records, role) {
  const defaultRecords = {
    products: [buildProduct()],
    stockLevels: [buildStockLevel()],
    contacts: [buildContact({ balance: '900.00' })],
    orders: [buildOrder()],
  };
  return setUpStore({
    role,
    records: { ...defaultRecords, ...records },
  }).store.getState();
}

/** Returns `state` with one more write in the queue. */
export function queueWrite(state, type, payload, status = 'pending') {
  const { writes } = state.queue;
  const write = {
    type,
    status,
    clientId: `client-${writes.length + 1}`,
    createdAt: new Date(Date.now() + writes.length).toISOString(),
    payload: getWriteType(type).completePayload?.(payload, state) ?? payload,
  };
  return { ...state, queue: { ...state.queue, writes: [...writes, write] } };
}

/** `writes` holds the arguments of queueWrite: [type, payload, status?]. */
export function queueWrites(state, writes) {
  return writes.reduce(
    (nextState, write) => queueWrite(nextState, ...write),
    state,
  );
}

/** Fixes Date.now() for each test in the file or describe block. */
export function freezeClock(timestamp) {
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));
  });
  afterEach(() => Date.now.mockRestore());
}
