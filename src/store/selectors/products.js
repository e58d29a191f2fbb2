import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeBarcode, normalizeSku } from '../../utils/barcodes';
import { compareValues, getFacetValue } from '../../utils/productFilters';
import { BY_NAME } from '../sortOrders';
import { createRecordCounter, createValueSet } from '../tableAggregate';
import { createSortedList, createTableIndex } from '../tableIndex';
import { getDeletedRecordName } from './recordNames';
import { selectRecordById, selectRecords } from './records';

/** A product that only unsynced orders refer to can be deleted, or its creation discarded. */
export const DELETED_PRODUCT = {
  // A getter, because the language can change.
  get name() {
    return getDeletedRecordName('products');
  },
  unit: 'sheet',
  archived: true,
};

const countProducts = createRecordCounter();
const listActiveProducts = createSortedList(
  BY_NAME,
  product => !product.archived,
);
const listArchivedProducts = createSortedList(
  BY_NAME,
  product => product.archived,
);
const findByBarcode = createTableIndex(product =>
  product.barcode ? [normalizeBarcode(product.barcode)] : [],
);
const findBySku = createTableIndex(product => [normalizeSku(product.sku)]);
const getActiveCategories = createValueSet(
  product => !product.archived && product.category,
);
const createFacetValueSet = weakMapMemoize(facet =>
  createValueSet(product => getFacetValue(product, facet)),
);

const selectProductTable = state => selectRecords(state).products;

/** Includes archived products. */
export const selectProductCount = state =>
  countProducts(selectProductTable(state));

export const selectActiveProducts = state =>
  listActiveProducts(selectProductTable(state));

export const selectArchivedProducts = state =>
  listArchivedProducts(selectProductTable(state));

export const selectProductById = (state, productId) =>
  selectRecordById(state, 'products', productId);

export const selectCategories = createSelector(
  [state => getActiveCategories(selectProductTable(state))],
  categories => [...categories].sort(),
);

/** (state, facet): the distinct values of `facet` among all products, in ascending order. */
export const selectFacetValues = createSelector(
  [(state, facet) => createFacetValueSet(facet)(selectProductTable(state))],
  values => [...values].sort(compareValues),
);

// A queued product can duplicate a code; the server keeps the synced one.
function pickProduct(products) {
  return products.find(product => !product.isLocal) ?? products[0];
}

export const selectProductByBarcode = (state, barcode) =>
  pickProduct(
    findByBarcode(selectProductTable(state), normalizeBarcode(barcode.trim())),
  );

export const selectProductBySku = (state, sku) =>
  pickProduct(findBySku(selectProductTable(state), normalizeSku(sku.trim())));

/** Matches a scanned code to a barcode, then to a SKU. Includes archived products. */
export const selectProductByCode = (state, code) =>
  selectProductByBarcode(state, code) ?? selectProductBySku(state, code);

/** Builds the indexes of selectProductByCode, which would otherwise delay the first scan. */
export function preloadCodeIndexes(state) {
  selectProductByCode(state, '');
}
