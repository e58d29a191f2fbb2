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
  const id =
    findStockLevel(overlay.baseStockLevels, productId, warehouseId)?.id ??
    `${productId}:${warehouseId}`;
  return (
    overlay.get('stockLevels', id) ?? {
      id,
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

/**
 * Lists `movement` and adds its signed qty to the stock level. Costs depend on
 * posting order, so they are left to the server.
 */
export function postMovement(overlay, write, movement) {
  overlay.insert('movements', {
    ...MOVEMENT_DEFAULTS,
    ...(overlay.permissions.canViewCosts && {
      unitCost: null,
      costAmount: null,
    }),
    ...movement,
    note: write.payload.note ?? null,
    date: write.payload.date,
    memberId: overlay.memberId,
    clientId: write.clientId,
  });
  const level = getStockLevel(overlay, movement);
  overlay.upsert('stockLevels', {
    ...level,
    qty: sumQty([level.qty, movement.qty]),
  });
  // A product's row shows its quantity, so it is pending along with the level.
  overlay.update('products', movement.productId, {});
}

/**
 * Takes the positive movement.qty out of stock, and returns the quantity taken.
 * `canSnap` overrides the whole-sheet test of snapToRemainder.
 */
export function postStockOut(overlay, write, movement, canSnap) {
  const product = overlay.get('products', movement.productId) ?? {};
  const onHandQty = getStockLevel(overlay, movement).qty;
  const qty = snapToRemainder(movement.qty, onHandQty, product, canSnap);
  postMovement(overlay, write, { ...movement, qty: negateQty(qty) });
  return qty;
}
