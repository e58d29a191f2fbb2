import { selectListedProducts } from '../../../src/store/selectors/productList';
import { DEFAULT_PRODUCT_FILTERS } from '../../../src/utils/productFilters';
import { buildProduct, buildStockLevel } from '../../support/factories';
import { setUpStore } from '../../support/testStore';

const records = {
  products: [
    buildProduct({
      id: 'blue',
      name: 'Blue',
      sku: 'Z-1',
      thicknessMm: '10.00',
      createdAt: '2026-03-02T00:00:00Z',
    }),
    buildProduct({
      id: 'clear',
      name: 'Clear',
      sku: 'a-1',
      thicknessMm: '6.38',
      createdAt: '2026-03-01T00:00:00Z',
    }),
    buildProduct({
      id: 'grey',
      name: 'Grey',
      sku: 'B-1',
      thicknessMm: '4.00',
      createdAt: '2026-03-03T00:00:00Z',
    }),
  ],
  stockLevels: [
    buildStockLevel({ productId: 'blue', qty: '100.000' }),
    buildStockLevel({ productId: 'grey', qty: '9.000' }),
  ],
};

test.each([
  ['name', ['blue', 'clear', 'grey']],
  ['sku', ['clear', 'grey', 'blue']],
  ['thickness', ['grey', 'clear', 'blue']],
  ['mostStock', ['blue', 'grey', 'clear']],
  ['leastStock', ['clear', 'grey', 'blue']],
  ['newest', ['grey', 'blue', 'clear']],
])('sorts products by %s', (sortOrder, expectedIds) => {
  const { store } = setUpStore({ records });

  const products = selectListedProducts(
    store.getState(),
    DEFAULT_PRODUCT_FILTERS,
    sortOrder,
  );

  expect(products.map(product => product.id)).toEqual(expectedIds);
});
