import { lruMemoize } from '@reduxjs/toolkit';
import { normalizeBarcode, normalizeSku } from '../../utils/barcodes';
import { BY_NAME } from '../sortOrders';
import { createSortedList, createTableIndex } from '../tableIndex';
import { selectRecordById, selectRecords } from './records';

const listProducts = createSortedList(BY_NAME);
const listActiveProducts = lruMemoize(products =>
  products.filter(product => !product.archived),
);
const listArchivedProducts = createSortedList(
  BY_NAME,
  product => product.archived,
);
const findByBarcode = createTableIndex(product =>
  product.barcode ? [normalizeBarcode(product.barcode)] : [],
);
const findBySku = createTableIndex(product => [normalizeSku(product.sku)]);
const listCategories = lruMemoize(products =>
  [...new Set(products.map(product => product.category))]
    .filter(Boolean)
    .sort(),
);

/** Returns all products, archived ones included, by name. */
export const selectProducts = state =>
  listProducts(selectRecords(state).products);

export const selectActiveProducts = state =>
  listActiveProducts(selectProducts(state));

export const selectArchivedProducts = state =>
  listArchivedProducts(selectRecords(state).products);

export const selectProductById = (state, productId) =>
  selectRecordById(state, 'products', productId);

export const selectCategories = state =>
  listCategories(selectActiveProducts(state));

// A queued product can duplicate a code; the server keeps the synced one.
function pickProduct(products) {
  return products.find(product => !product.isLocal) ?? products[0];
}

export const selectProductByBarcode = (state, barcode) =>
  pickProduct(
    findByBarcode(
      selectRecords(state).products,
      normalizeBarcode(barcode.trim()),
    ),
  );

export const selectProductBySku = (state, sku) =>
  pickProduct(
    findBySku(selectRecords(state).products, normalizeSku(sku.trim())),
  );

/** Matches a scanned code to a barcode, then to a SKU. Includes archived products. */
export const selectProductByCode = (state, code) =>
  selectProductByBarcode(state, code) ?? selectProductBySku(state, code);
