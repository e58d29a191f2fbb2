import { snapToRemainder } from '../../../utils/area';
import { negateQty, sumQty, ZERO_QTY } from '../../../utils/decimal';
import { findStockLevel } from '../../recordIndexes';

const MOVEMENT_DEFAULTS = {
  sourceId: null,
  sourceNumber: null,
  counterpartWarehouseId: null,
  reason: null,
  reversesId: null,
  isReversed: false,
};

/** Returns the stock level, or an empty one if the pair has never had stock. */
export function getStockLevel(overlay, { productId, warehouseId }) {
  return (
    findStockLevel(overlay.records.stockLevels, productId, warehouseId) ?? {
      id: `${productId}:${warehouseId}`,
      productId,
      warehouseId,
      qty: ZERO_QTY,
      needsRecount: false,
      ...(overlay.permissions.canViewCosts && {
        avgCost: null,
        stockValue: null,
      }),
    }
  );
}

/** Returns the negative quantity that a stock-out of `item.qty` posts. */
export function getStockOutQty(overlay, item) {
  const product = overlay.get('products', item.productId);
  const onHandQty = getStockLevel(overlay, item).qty;
  return negateQty(
    product ? snapToRemainder(item.qty, onHandQty, product) : item.qty,
  );
}

/**
 * Lists `movements` and adds their signed quantities to the stock levels.
 * Costs depend on posting order, so they are left to the server.
 */
export function postMovements(overlay, write, movements) {
  const levelsById = new Map();
  for (const movement of movements) {
    const storedLevel = getStockLevel(overlay, movement);
    const level = levelsById.get(storedLevel.id) ?? storedLevel;
    levelsById.set(level.id, {
      ...level,
      qty: sumQty([level.qty, movement.qty]),
    });
  }
  overlay.upsert('stockLevels', [...levelsById.values()]);
  overlay.insert(
    'movements',
    movements.map((movement, index) => ({
      ...MOVEMENT_DEFAULTS,
      ...(overlay.permissions.canViewCosts && {
        unitCost: null,
        costAmount: null,
      }),
      ...movement,
      id: movement.id ?? `${write.clientId}:${index}`,
      note: write.payload.note ?? null,
      date: write.payload.date,
      memberId: overlay.records.member.id,
      clientId: write.clientId,
    })),
  );
  // A product's row shows its quantity, so it is pending along with the level.
  overlay.upsert(
    'products',
    movements
      .map(movement => overlay.get('products', movement.productId))
      .filter(Boolean),
  );
}
