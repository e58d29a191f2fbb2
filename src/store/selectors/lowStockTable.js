import { isLowStock } from '../../utils/stock';
import { findProductLevels } from '../recordIndexes';
import { getRecord, removeRecords, upsertRecords } from '../table';
import { diffTables, EMPTY_TABLE } from '../tableAggregate';
import { selectRecords } from './records';

function listChangedValues(previousTable, table, field) {
  const { removedRecords, addedRecords } = diffTables(previousTable, table);
  return removedRecords.concat(addedRecords).map(record => record[field]);
}

function updateLowStockTable(previous, products, stockLevels) {
  const changedProductIds = new Set([
    ...listChangedValues(previous.products, products, 'id'),
    ...listChangedValues(previous.stockLevels, stockLevels, 'productId'),
  ]);
  const lowProducts = [];
  const removedIds = [];
  for (const productId of changedProductIds) {
    const product = getRecord(products, productId);
    if (
      product &&
      isLowStock(product, findProductLevels(stockLevels, productId))
    ) {
      lowProducts.push(product);
    } else if (getRecord(previous.table, productId)) {
      removedIds.push(productId);
    }
  }
  return upsertRecords(removeRecords(previous.table, removedIds), lowProducts);
}

function createLowStockTableSelector() {
  let previous = {
    products: EMPTY_TABLE,
    stockLevels: EMPTY_TABLE,
    table: EMPTY_TABLE,
  };
  return state => {
    const { products, stockLevels } = selectRecords(state);
    if (
      products !== previous.products ||
      stockLevels !== previous.stockLevels
    ) {
      previous = {
        products,
        stockLevels,
        table: updateLowStockTable(previous, products, stockLevels),
      };
    }
    return previous.table;
  };
}

/** Returns the table of low-stock products, retesting only those that changed. */
export const selectLowStockTable = createLowStockTableSelector();
