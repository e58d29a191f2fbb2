import { createSelector } from '@reduxjs/toolkit';

import { exceedsRemainder, isWholeSheets } from '../../utils/area';
import { sumMoney, sumQty, ZERO_QTY } from '../../utils/decimal';
import { calculateGlassTotals } from '../../utils/glassTotals';
import { getLineItem } from '../../utils/orderFormItems';
import {
  createFormLine,
  groupCutLines,
  isBlankCutRow,
  isSameCutGroup,
} from '../../utils/orderFormLines';
import { selectCachedTable } from '../cacheSlice';
import { findStockLevel } from '../recordIndexes';
import { getRecord } from '../table';
import { selectCompany, selectToday } from './company';
import { selectContactById } from './contacts';
import { selectDefaultPaymentMethod } from './finance';
import { selectOrderById } from './orders';
import { DELETED_PRODUCT, selectProductById } from './products';
import { selectRecords } from './records';
import { selectDefaultWarehouseId, selectWarehouseById } from './warehouses';

/** Returns the form line for `source`, which has productId and any other order line fields. */
export function buildFormLine(state, source, kind) {
  return createFormLine(source, {
    product: selectProductById(state, source.productId) ?? DELETED_PRODUCT,
    kind,
    minBillableAreaM2: selectCompany(state).minBillableAreaM2,
  });
}

/** Whether the server has confirmed, cancelled or deleted the draft. Queued writes do not count. */
export function selectIsDraftObsolete(state, orderId) {
  const syncedOrder = getRecord(selectCachedTable(state, 'orders'), orderId);
  return syncedOrder
    ? syncedOrder.status !== 'draft'
    : !selectOrderById(state, orderId);
}

function getActiveId(record) {
  return record && !record.archived ? record.id : null;
}

/** Returns the form values for `source`, which has kind, any other order fields and isCounterSale. */
export function buildOrderFormValues(state, source) {
  const { kind, contactId, warehouseId, date, note, lines = [] } = source;
  const { isCounterSale = false } = source;
  return {
    contactId: getActiveId(selectContactById(state, contactId)),
    date: date && !isCounterSale ? date : selectToday(state),
    warehouseId:
      getActiveId(selectWarehouseById(state, warehouseId)) ??
      selectDefaultWarehouseId(state),
    lines: groupCutLines(lines.map(line => buildFormLine(state, line, kind))),
    note: note ?? '',
    isCounterSale,
    method: selectDefaultPaymentMethod(state),
    discountAmount: '',
  };
}

/**
 * (state, formLines): `items` has the getLineItem result of each line. `blankItems` are unused rows
 * of cut sizes; the others are `savedItems`, which total and glassTotals cover.
 */
export const selectOrderFormSummary = createSelector(
  [state => selectRecords(state).products, (state, lines) => lines],
  (products, lines) => {
    const items = lines.map(line =>
      getLineItem(line, getRecord(products, line.productId) ?? DELETED_PRODUCT),
    );
    const blankItems = new Set(
      items.filter(
        ({ line }, index) =>
          isSameCutGroup(line, lines[index - 1]) && isBlankCutRow(line),
      ),
    );
    const savedItems = items.filter(item => !blankItems.has(item));
    return {
      items,
      blankItems,
      savedItems,
      total: sumMoney(savedItems.map(item => item.amount)),
      glassTotals: calculateGlassTotals(savedItems),
    };
  },
);

function exceedsStock({ line, product, qty }, neededQty, onHandQty) {
  // The number comparison spares most lines the slower decimal one.
  if (Number(neededQty) <= Number(onHandQty)) {
    return false;
  }
  const canSnap = !line.cutGroupId && isWholeSheets(qty, product);
  return !canSnap || exceedsRemainder(neededQty, onHandQty, product, canSnap);
}

/**
 * (state, formLines, warehouseId): {lineId, onHandQty} by product id, for each product of which the
 * lines need more than the warehouse has. lineId is the line at which the stock runs out.
 */
export const selectStockShortages = createSelector(
  [
    selectOrderFormSummary,
    state => selectRecords(state).stockLevels,
    (state, lines, warehouseId) => warehouseId,
  ],
  ({ savedItems }, stockLevels, warehouseId) => {
    const neededQtyByProductId = new Map();
    const shortages = new Map();
    for (const item of savedItems) {
      const { id: lineId, productId } = item.line;
      const earlierQty = neededQtyByProductId.get(productId);
      const neededQty = earlierQty ? sumQty([earlierQty, item.qty]) : item.qty;
      neededQtyByProductId.set(productId, neededQty);
      const onHandQty =
        findStockLevel(stockLevels, productId, warehouseId)?.qty ?? ZERO_QTY;
      if (
        !shortages.has(productId) &&
        exceedsStock(item, neededQty, onHandQty)
      ) {
        shortages.set(productId, { lineId, onHandQty });
      }
    }
    return shortages;
  },
);
