import { isNegative } from './decimal';
import { canManageOrderKind } from './permissions';

const BIDIRECTIONAL_SOURCE_TYPES = ['scan', 'count', 'conversion'];
const REVERSIBLE_SOURCE_TYPES = ['scan', 'breakage'];

const ORDER_KIND_BY_SOURCE_TYPE = {
  sale: 'sale',
  sale_return: 'sale',
  breakage: 'sale',
  purchase: 'purchase',
  purchase_return: 'purchase',
};

/**
 * Returns `sourceType`, suffixed with _in or _out where it has both directions.
 * A reversal has the kind of the movement that it reverses.
 */
export function getMovementKind({ sourceType, qty, reversesId }) {
  if (!BIDIRECTIONAL_SOURCE_TYPES.includes(sourceType)) {
    return sourceType;
  }
  const isStockOut = reversesId ? !isNegative(qty) : isNegative(qty);
  return `${sourceType}_${isStockOut ? 'out' : 'in'}`;
}

export function canOpenSourceOrder({ sourceType, sourceId }, permissions) {
  const orderKind = ORDER_KIND_BY_SOURCE_TYPE[sourceType];
  if (!orderKind || !sourceId) {
    return false;
  }
  return (
    permissions.canManageStock || canManageOrderKind(permissions, orderKind)
  );
}

/** A breakage with a sourceId is a damaged return, which is corrected on its order. */
export function canReverseMovement(movement, permissions) {
  return (
    permissions.canManageStock &&
    REVERSIBLE_SOURCE_TYPES.includes(movement.sourceType) &&
    !movement.sourceId &&
    !movement.reversesId &&
    !movement.isReversed &&
    movement.syncStatus !== 'failed'
  );
}

/** A transfer is two movements; a list that covers all warehouses shows it once. */
export function omitTransferIns(movements) {
  return movements.filter(movement => movement.type !== 'transfer_in');
}
