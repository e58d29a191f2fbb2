import {
  selectActiveProducts,
  selectProductByCode,
  selectProductById,
} from '../../../src/store/selectors/products';
import { selectOnHandQty } from '../../../src/store/selectors/stock';
import { buildProduct } from '../../support/factories';
import { buildState, queueWrite } from '../../support/queuedState';
import { setUpStore } from '../../support/testStore';

const products = [
  buildProduct({ name: 'Clear 10 mm', barcode: '050000463916' }),
  buildProduct({
    id: 'product-2',
    name: 'Clear 6 mm',
    sku: 'A-1',
    barcode: 'B-2',
  }),
  buildProduct({
    id: 'product-3',
    name: 'bronze',
    sku: 'B-2',
    barcode: null,
    archived: true,
  }),
];
const stockIn = {
  productId: 'product-1',
  warehouseId: 'warehouse-1',
  type: 'in',
  qty: '6',
};

test('sorts products by name, with numbers in numeric order', () => {
  expect(
    selectActiveProducts(buildState({ products })).map(product => product.name),
  ).toEqual(['Clear 6 mm', 'Clear 10 mm']);
});

test('active products exclude archived ones', () => {
  expect(
    selectActiveProducts(buildState({ products })).map(product => product.id),
  ).toEqual(['product-2', 'product-1']);
});

test.each([
  ['a UPC-A barcode', '050000463916', 'product-1'],
  ['the same barcode as EAN-13', '0050000463916', 'product-1'],
  ['a SKU in another letter case', ' a-1 ', 'product-2'],
  ['a barcode before a SKU', 'B-2', 'product-2'],
  ['nothing for an unknown code', 'constructor', undefined],
])('a scanned code matches %s', (name, code, expected) => {
  expect(selectProductByCode(buildState({ products }), code)?.id).toBe(
    expected,
  );
});

test('a product that a write does not affect keeps its identity', () => {
  const state = buildState({ products });
  const product = selectProductById(state, 'product-2');

  expect(
    selectProductById(
      queueWrite(state, 'createMovement', stockIn),
      'product-2',
    ),
  ).toBe(product);
});

test('a pending product keeps its identity across an unrelated sync', () => {
  const state = queueWrite(buildState(), 'createMovement', stockIn);
  const product = selectProductById(state, 'product-1');

  const syncedState = { ...state, cache: { ...state.cache, cursor: '2' } };

  expect(selectProductById(syncedState, 'product-1')).toBe(product);
});

test.each([
  ['acknowledged', '56.000'],
  ['failed', '50.000'],
])('a stock-in of 6 that becomes %s leaves %s', (status, expected) => {
  const state = queueWrite(buildState(), 'createMovement', stockIn);
  selectOnHandQty(state, 'product-1');

  const queue = { writes: [{ ...state.queue.writes[0], status }] };

  expect(selectOnHandQty({ ...state, queue }, 'product-1')).toBe(expected);
});

test('a second write does not apply the first one again', () => {
  const state = queueWrite(buildState(), 'createMovement', stockIn);
  selectOnHandQty(state, 'product-1');

  expect(
    selectOnHandQty(queueWrite(state, 'createMovement', stockIn), 'product-1'),
  ).toBe('62.000');
});

test('queued writes are not applied before the first snapshot', () => {
  const { store } = setUpStore({
    isSynced: false,
    writes: [{ type: 'createMovement', payload: stockIn }],
  });

  expect(selectOnHandQty(store.getState(), 'product-1')).toBe('0.000');
});
