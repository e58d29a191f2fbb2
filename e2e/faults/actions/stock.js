const app = require('../support/app');

function pickLevel({ pickRecord }) {
  return {
    productId: pickRecord('products').id,
    warehouseId: pickRecord('warehouses').id,
  };
}

const isStockStaff = ({ canManageStock }) => canManageStock;

module.exports = [
  {
    type: 'createMovement',
    weight: 14,
    effect: 'movement',
    isAllowed: isStockStaff,
    buildPayload: context => ({
      ...pickLevel(context),
      type: context.random.pickBoolean(65) ? 'in' : 'out',
      qty: context.pickQty(),
    }),
  },
  {
    type: 'createTransfer',
    weight: 4,
    effect: 'movement',
    isAllowed: isStockStaff,
    buildPayload(context) {
      const { productId, warehouseId } = pickLevel(context);
      const isDestination = ({ id }) => id !== warehouseId;
      return {
        fromWarehouseId: warehouseId,
        toWarehouseId: context.pickRecord('warehouses', isDestination).id,
        lines: [{ productId, qty: context.pickQty() }],
      };
    },
  },
  {
    type: 'createStockCount',
    weight: 2,
    effect: 'movement',
    isAllowed: isStockStaff,
    buildPayload(context) {
      const { productId, warehouseId } = pickLevel(context);
      const { state, pickQty } = context;
      const expectedQty = app.selectOnHandQty(state, productId, warehouseId);
      const countedQty = pickQty();
      // A count without a difference posts no movement.
      return (
        countedQty !== expectedQty && {
          warehouseId,
          lines: [{ productId, expectedQty, countedQty }],
        }
      );
    },
  },
  {
    type: 'createBreakage',
    weight: 2,
    effect: 'movement',
    isAllowed: isStockStaff,
    buildPayload: context => ({
      ...pickLevel(context),
      qty: context.pickQty(),
      reason: 'handling',
    }),
  },
  {
    type: 'createRevaluation',
    weight: 1,
    effect: 'movement',
    isAllowed: ({ canManageCompany }) => canManageCompany,
    buildPayload: context => ({
      ...pickLevel(context),
      avgCost: context.pickAmount(),
    }),
  },
  {
    type: 'reverseMovement',
    weight: 1,
    effect: 'movement',
    isAllowed: isStockStaff,
    buildPayload({ pickRecord }) {
      const scan = pickRecord(
        'movements',
        ({ sourceType, reversesId }) => sourceType === 'scan' && !reversesId,
      );
      return scan && { movementId: scan.id };
    },
  },
];
