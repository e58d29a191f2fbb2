import { omitTransferIns } from './movementKinds';

export const DEFAULT_MOVEMENT_FILTERS = {
  warehouseId: null,
  category: null,
  productId: null,
};

// Each value is both a query of GET /movements and a test of a cached movement's fields.
const QUERY_BY_CATEGORY = {
  in: { type: ['in'] },
  out: { type: ['out'] },
  purchase: { sourceType: ['purchase'] },
  sale: { sourceType: ['sale'] },
  scan: { sourceType: ['scan'] },
  transfer: { sourceType: ['transfer'] },
  count: { sourceType: ['count'] },
  return: { sourceType: ['sale_return', 'purchase_return'] },
  breakage: { sourceType: ['breakage'] },
  conversion: { sourceType: ['conversion'] },
  revaluation: { sourceType: ['revaluation'] },
};

export const MOVEMENT_CATEGORIES = Object.keys(QUERY_BY_CATEGORY);

export function hasMovementFilter(filters) {
  return Object.values(filters).some(Boolean);
}

/** Returns { fieldName: accepted values }. */
export function buildMovementQuery({ warehouseId, category, productId }) {
  return {
    ...QUERY_BY_CATEGORY[category],
    ...(warehouseId && { warehouseId: [warehouseId] }),
    ...(productId && { productId: [productId] }),
  };
}

export function filterMovements(movements, filters) {
  const conditions = Object.entries(buildMovementQuery(filters));
  return movements.filter(movement =>
    conditions.every(([name, values]) => values.includes(movement[name])),
  );
}

/**
 * Orders `movements`, which are newest first, by business date, so that a backdated one joins
 * its own day. A list of all warehouses shows each transfer once.
 */
export function sortMovementsByDay(movements, { warehouseId }) {
  const listedMovements = warehouseId
    ? [...movements]
    : omitTransferIns(movements);
  return listedMovements.sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
}
