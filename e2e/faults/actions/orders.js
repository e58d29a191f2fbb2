const app = require('../support/app');

function buildOrderFields(kind, context) {
  const { random, pickAmount, pickQty, pickRecord } = context;
  const contactKind = app.CONTACT_KIND_BY_ORDER_KIND[kind];
  return {
    contactId: pickRecord('contacts', contact => contact.kind === contactKind)
      .id,
    warehouseId: pickRecord('warehouses').id,
    lines: Array.from({ length: random.pickInteger(1, 2) }, () => ({
      productId: pickRecord('products').id,
      qty: pickQty(),
      unitPrice: pickAmount(),
    })),
  };
}

function defineOrderCreation(kind, permissionName) {
  return {
    type: 'createOrder',
    weight: 4,
    effect: 'order',
    isAllowed: permissions => permissions[permissionName],
    buildPayload: context => ({
      ...buildOrderFields(kind, context),
      id: context.clientId,
      kind,
      status: context.random.pickBoolean(30) ? 'draft' : 'confirmed',
    }),
  };
}

/** Defines an action on an order for which getOrderActions sets flagName. */
function defineOrderAction(type, weight, flagName, buildFields) {
  return {
    type,
    weight,
    effect: 'orderEvent',
    buildPayload(context) {
      const order = context.pickOrder(flagName);
      return (
        order && {
          orderId: order.id,
          ...buildFields?.(order, context),
        }
      );
    },
  };
}

function pickLines(order, getQty, random) {
  const lines = order.lines
    .map(line => ({ lineId: line.id, qty: getQty(line) }))
    .filter(({ qty }) => Number(qty) > 0);
  return { lines: lines.slice(0, random.pickInteger(1, 2)) };
}

module.exports = [
  defineOrderCreation('sale', 'canManageSales'),
  defineOrderCreation('purchase', 'canManagePurchases'),
  {
    type: 'createCounterSale',
    weight: 3,
    effect: 'order',
    isAllowed: ({ canManageSales }) => canManageSales,
    buildPayload: context => ({
      ...buildOrderFields('sale', context),
      id: context.clientId,
      receipt: { method: 'cash' },
    }),
  },
  {
    type: 'updateOrder',
    weight: 1,
    buildPayload(context) {
      const draft = context.pickOrder('canConfirm');
      return (
        draft && { ...buildOrderFields(draft.kind, context), id: draft.id }
      );
    },
  },
  {
    type: 'deleteOrder',
    weight: 1,
    buildPayload({ pickOrder }) {
      const draft = pickOrder('canDelete');
      return draft && { id: draft.id };
    },
  },
  // A confirmation takes no note.
  { ...defineOrderAction('confirmOrder', 2, 'canConfirm'), effect: 'response' },
  defineOrderAction('cancelOrder', 1, 'canCancel'),
  defineOrderAction('closeOrder', 1, 'canClose'),
  defineOrderAction('fulfillOrder', 6, 'canFulfill', (order, { random }) =>
    pickLines(order, app.getRemainingQty, random),
  ),
  defineOrderAction('returnOrder', 1, 'canReturn', (order, { random }) =>
    pickLines(order, app.getReturnableQty, random),
  ),
  defineOrderAction('adjustOrderPrice', 1, 'canAdjustPrice', () => ({
    amount: '-1.00',
  })),
  {
    type: 'reverseFulfillment',
    weight: 1,
    effect: 'orderEvent',
    buildPayload({ pickRecord }) {
      const order = pickRecord('orders', app.hasFulfilledQty);
      const event = order?.events.find(({ type }) => type === 'fulfillment');
      return event && { orderId: order.id, fulfillmentId: event.id };
    },
  },
];
