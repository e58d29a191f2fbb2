import {
  selectIsLowStock,
  selectLevelsWithoutCost,
  selectLowStockProducts,
  selectOnHandQty,
  selectProductCost,
} from '../../../src/store/selectors/stock';
import { selectDefaultWarehouseId } from '../../../src/store/selectors/warehouses';
import {
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from '../../support/factories';
import { buildState, queueWrite } from '../../support/queuedState';

const level = { productId: 'product-1', warehouseId: 'warehouse-1' };
const stockLevels = [
  buildStockLevel(),
  buildStockLevel({
    warehouseId: 'warehouse-2',
    qty: '10.000',
    stockValue: '1800.00',
  }),
];
const zeroCostRecords = {
  stockLevels: [buildStockLevel({ avgCost: '0.00', stockValue: '0.00' })],
};

test('the on-hand quantity sums all warehouses', () => {
  expect(selectOnHandQty(buildState({ stockLevels }), 'product-1')).toBe(
    '60.000',
  );
});

test('the average cost is weighted across warehouses', () => {
  expect(selectProductCost(buildState({ stockLevels }), 'product-1')).toEqual({
    avgCost: '130.00',
    stockValue: '7800.00',
  });
});

test('a pending quantity does not distort the average cost', () => {
  const state = queueWrite(buildState(), 'createMovement', {
    ...level,
    type: 'in',
    qty: '50',
  });

  expect(selectProductCost(state, 'product-1').avgCost).toBe('120.00');
});

test('the sales role gets no cost', () => {
  expect(selectProductCost(buildState({}, 'sales'), 'product-1')).toEqual({});
});

test.each([
  ['at the threshold', { lowStock: '60.000' }, stockLevels, true],
  ['above the threshold', { lowStock: '59.999' }, stockLevels, false],
  ['never stocked', { lowStock: '1.000' }, [], true],
  ['without a threshold', { lowStock: '0.000' }, [], false],
  ['archived', { lowStock: '1.000', archived: true }, [], false],
])('low stock for a product %s', (name, fields, levels, expected) => {
  const state = buildState({
    products: [buildProduct(fields)],
    stockLevels: levels,
  });

  expect(selectIsLowStock(state, 'product-1')).toBe(expected);
});

test('a pending stock-in removes a product from the low-stock list', () => {
  const state = buildState({
    products: [buildProduct({ lowStock: '50.000' })],
  });
  const nextState = queueWrite(state, 'createMovement', {
    ...level,
    type: 'in',
    qty: '1',
  });

  expect([
    selectLowStockProducts(state).length,
    selectLowStockProducts(nextState).length,
  ]).toEqual([1, 0]);
});

test.each([
  ['owner', 1],
  ['warehouse', 0],
])('the %s role sees %d levels without a cost', (role, expected) => {
  expect(
    selectLevelsWithoutCost(buildState(zeroCostRecords, role)),
  ).toHaveLength(expected);
});

test('a pending cost correction resolves a level without a cost', () => {
  const state = queueWrite(buildState(zeroCostRecords), 'createRevaluation', {
    ...level,
    avgCost: '120',
  });

  expect(selectLevelsWithoutCost(state)).toEqual([]);
});

test.each([
  [false, 'warehouse-2'],
  [true, 'warehouse-1'],
])(
  'when the last warehouse has archived = %p, the default is %s',
  (archived, expected) => {
    const warehouses = [
      buildWarehouse(),
      buildWarehouse({ id: 'warehouse-2', archived }),
    ];
    const preferences = { lastWarehouseId: 'warehouse-2' };

    expect(
      selectDefaultWarehouseId({ ...buildState({ warehouses }), preferences }),
    ).toBe(expected);
  },
);
