import { BY_NEWEST_CREATION } from './sortOrders';
import { createTableIndex } from './tableIndex';

export const findProductLevels = createTableIndex(level => [level.productId]);

export function findStockLevel(stockLevels, productId, warehouseId) {
  return findProductLevels(stockLevels, productId).find(
    level => level.warehouseId === warehouseId,
  );
}

export const findContactOrders = createTableIndex(
  order => [order.contactId],
  BY_NEWEST_CREATION,
);
