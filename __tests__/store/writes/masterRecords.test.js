import { selectContactById } from '../../../src/store/selectors/contacts';
import { selectProductById } from '../../../src/store/selectors/products';
import { getWriteType } from '../../../src/store/writes/writeTypes';
import { buildProduct } from '../../support/factories';
import {
  buildState,
  freezeClock,
  queueWrite,
  queueWrites,
} from '../../support/queuedState';

freezeClock('2027-01-08T02:00:00Z');

const mirror = { id: 'product-2', sku: 'MR-4', name: 'Mirror', unit: 'sheet' };
const rename = { id: 'product-2', name: 'Silver mirror' };

const listUpdateTimes = state =>
  state.queue.writes.map(write => write.payload.updatedAt);

test('an edit applies to a product that exists only in the queue', () => {
  const state = queueWrites(buildState(), [
    ['createProduct', mirror],
    ['updateProduct', rename],
  ]);

  expect(selectProductById(state, 'product-2')).toMatchObject({
    sku: 'MR-4',
    name: 'Silver mirror',
    syncStatus: 'pending',
  });
});

test('an edit is newer than the queued create, in the same millisecond too', () => {
  const state = queueWrites(buildState(), [
    ['createProduct', mirror],
    ['updateProduct', rename],
  ]);

  expect(listUpdateTimes(state)).toEqual([
    '2027-01-08T02:00:00.000Z',
    '2027-01-08T02:00:00.001Z',
  ]);
});

test('an edit is newer than the synced record when the clock is behind', () => {
  const products = [
    buildProduct({ id: 'product-2', updatedAt: '2027-06-01T00:00:00.123999Z' }),
  ];

  const state = queueWrite(buildState({ products }), 'updateProduct', rename);

  expect(listUpdateTimes(state)).toEqual(['2027-06-01T00:00:00.124Z']);
});

test('a corrected create stays older than the edit queued behind it', () => {
  const state = queueWrites(buildState(), [
    ['createProduct', mirror, 'failed'],
    ['updateProduct', rename],
  ]);

  const payload = getWriteType('createProduct').completePayload(
    { ...mirror, sku: 'MR-5' },
    state,
    state.queue.writes[0],
  );

  expect(payload.updatedAt).toBe('2027-01-08T02:00:00.000Z');
});

test('a failed edit marks the record and leaves its fields', () => {
  const state = queueWrite(
    buildState(),
    'updateProduct',
    { id: 'product-1', name: 'Other' },
    'failed',
  );

  expect(selectProductById(state, 'product-1')).toMatchObject({
    name: 'Clear float 6 mm',
    syncStatus: 'failed',
  });
});

test.each([
  ['warehouse', []],
  ['sales', ['salePrice', 'salePriceUnit']],
])(
  'a product created by the %s role has the price fields %j',
  (role, expected) => {
    const state = queueWrite(buildState({}, role), 'createProduct', mirror);

    const fields = Object.keys(selectProductById(state, 'product-2'));

    expect(fields.filter(field => field.includes('Price'))).toEqual(expected);
  },
);

test('a new contact owes its opening balance', () => {
  const state = queueWrite(buildState(), 'createContact', {
    id: 'contact-2',
    kind: 'customer',
    name: 'Ada',
    openingBalance: '250',
  });

  expect(selectContactById(state, 'contact-2')).toMatchObject({
    balance: '250.00',
    openingOutstandingAmount: '250.00',
  });
});
