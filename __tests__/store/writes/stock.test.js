import { selectProductById } from '../../../src/store/selectors/products';
import {
  selectLevelsNeedingRecount,
  selectMovementById,
  selectMovements,
  selectOnHandQty,
  selectStockLevel,
} from '../../../src/store/selectors/stock';
import {
  buildMovement,
  buildProduct,
  buildStockLevel,
} from '../../support/factories';
import {
  buildState,
  freezeClock,
  queueWrite,
  queueWrites,
} from '../../support/queuedState';

freezeClock('2027-01-31T23:30:00Z');

const level = { productId: 'product-1', warehouseId: 'warehouse-1' };
const stockOut = { ...level, id: 'movement-2', type: 'out', qty: '5' };

function buildCount(countedQty) {
  return {
    warehouseId: 'warehouse-1',
    lines: [{ productId: 'product-1', countedQty, expectedQty: '50' }],
  };
}

test.each([
  ['createMovement', { ...level, type: 'in', qty: '6' }, '56.000'],
  ['createMovement', stockOut, '45.000'],
  ['createBreakage', { ...level, qty: '2', reason: 'cutting' }, '48.000'],
  ['createStockCount', buildCount('47'), '47.000'],
  ['createRevaluation', { ...level, avgCost: '125' }, '50.000'],
  ['reverseMovement', { movementId: 'movement-1' }, '0.000'],
])('%s %j takes a stock of 50 to %s', (type, payload, expected) => {
  const state = queueWrite(
    buildState({ movements: [buildMovement()] }),
    type,
    payload,
  );

  expect(selectOnHandQty(state, 'product-1')).toBe(expected);
});

test('a movement carries the company date and the sync cursor', () => {
  const state = queueWrite(buildState(), 'createMovement', stockOut);

  expect(state.queue.writes[0].payload).toMatchObject({
    date: '2027-02-01',
    syncCursor: '1',
  });
});

test.each(['pending', 'failed'])(
  'a %s movement heads the history without a cost',
  status => {
    const state = queueWrite(
      buildState({ movements: [buildMovement()] }),
      'createMovement',
      stockOut,
      status,
    );

    expect(selectMovements(state)[0]).toMatchObject({
      qty: '-5.000',
      sourceType: 'scan',
      costAmount: null,
      syncStatus: status,
    });
  },
);

test('a pending movement marks its product', () => {
  const state = queueWrite(buildState(), 'createMovement', stockOut);

  expect(selectProductById(state, 'product-1').syncStatus).toBe('pending');
});

test('a pending movement has no cost field for the warehouse role', () => {
  const state = queueWrite(
    buildState({}, 'warehouse'),
    'createMovement',
    stockOut,
  );

  expect(selectMovements(state)[0]).not.toHaveProperty('costAmount');
});

test('a transfer moves stock to a warehouse that had none', () => {
  const state = queueWrite(buildState(), 'createTransfer', {
    fromWarehouseId: 'warehouse-1',
    toWarehouseId: 'warehouse-2',
    lines: [{ productId: 'product-1', qty: '20' }],
  });

  expect(
    ['warehouse-1', 'warehouse-2'].map(id =>
      selectOnHandQty(state, 'product-1', id),
    ),
  ).toEqual(['30.000', '20.000']);
});

test('three sheets of an m² product taken one at a time leave zero', () => {
  const records = {
    products: [buildProduct({ unit: 'm2' })],
    stockLevels: [buildStockLevel({ qty: '13.396' })],
  };
  const write = ['createMovement', { ...level, type: 'out', qty: '4.465' }];

  const state = queueWrites(buildState(records), [write, write, write]);

  expect(selectOnHandQty(state, 'product-1')).toBe('0.000');
});

test('a conversion adds the area of the sheets to the m² product', () => {
  const state = queueWrite(buildState(), 'createConversion', {
    fromProductId: 'product-1',
    toProductId: 'product-2',
    warehouseId: 'warehouse-1',
    qty: '2',
  });

  expect(selectOnHandQty(state, 'product-2')).toBe('8.930');
});

test('a count without a difference adds no movement', () => {
  expect(
    selectMovements(
      queueWrite(buildState(), 'createStockCount', buildCount('50')),
    ),
  ).toEqual([]);
});

test('a count resolves a request to recount', () => {
  const stockLevels = [buildStockLevel({ needsRecount: true })];

  const state = queueWrite(
    buildState({ stockLevels }),
    'createStockCount',
    buildCount('50'),
  );

  expect(selectLevelsNeedingRecount(state)).toEqual([]);
});

test('a cost correction shows the entered cost', () => {
  const state = queueWrite(buildState(), 'createRevaluation', {
    ...level,
    avgCost: '125',
  });

  expect(selectStockLevel(state, 'product-1', 'warehouse-1').avgCost).toBe(
    '125.00',
  );
});

test('a movement that exists only in the queue can be reversed', () => {
  const state = queueWrites(buildState(), [
    ['createMovement', stockOut],
    ['reverseMovement', { movementId: 'movement-2' }],
  ]);

  expect(selectMovementById(state, 'movement-2').isReversed).toBe(true);
});
