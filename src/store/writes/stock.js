import { LONG_REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import { convertSheetsToArea } from '../../utils/area';
import { isZero, negateQty, roundQty, subtractQty } from '../../utils/decimal';
import {
  describeProductCount,
  describeProductQty,
  joinParts,
} from './descriptions';
import { getStockLevel, getStockOutQty, postMovements } from './effects/stock';
import {
  createPayloadCompleter,
  getIdDefault,
  getStockDefaults,
} from './payloads';
import {
  createReferences,
  createRequestBuilder,
  listProductIds,
} from './requests';

export const createMovement = {
  completePayload: createPayloadCompleter(getIdDefault, getStockDefaults),
  buildRequest: createRequestBuilder('post', '/movements'),
  getReferencedIds: ({ payload }) =>
    createReferences([payload.id], [payload.productId, payload.warehouseId]),
  applyPendingWrite(overlay, write) {
    const { id, productId, warehouseId, type } = write.payload;
    const qty =
      type === 'in'
        ? roundQty(write.payload.qty)
        : getStockOutQty(overlay, write.payload);
    postMovements(overlay, write, [
      { id, productId, warehouseId, type, qty, sourceType: 'scan' },
    ]);
  },
  describeWrite: ({ payload }, context) => ({
    icon: payload.type === 'in' ? 'tray-arrow-down' : 'tray-arrow-up',
    tone: payload.type === 'in' ? 'success' : 'info',
    ...describeProductQty(
      context.t(`writes.stock.${payload.type}`),
      payload,
      context,
    ),
  }),
};

function buildTransferMovements(
  overlay,
  { fromWarehouseId, toWarehouseId },
  line,
) {
  const outQty = getStockOutQty(overlay, {
    ...line,
    warehouseId: fromWarehouseId,
  });
  const sharedFields = { productId: line.productId, sourceType: 'transfer' };
  return [
    {
      ...sharedFields,
      type: 'transfer_out',
      qty: outQty,
      warehouseId: fromWarehouseId,
      counterpartWarehouseId: toWarehouseId,
    },
    {
      ...sharedFields,
      type: 'transfer_in',
      qty: negateQty(outQty),
      warehouseId: toWarehouseId,
      counterpartWarehouseId: fromWarehouseId,
    },
  ];
}

export const createTransfer = {
  completePayload: createPayloadCompleter(getStockDefaults),
  buildRequest: createRequestBuilder('post', '/transfers'),
  getReferencedIds: ({ payload }) =>
    createReferences(
      [],
      [
        payload.fromWarehouseId,
        payload.toWarehouseId,
        ...listProductIds(payload),
      ],
    ),
  applyPendingWrite(overlay, write) {
    const movements = write.payload.lines.flatMap(line =>
      buildTransferMovements(overlay, write.payload, line),
    );
    postMovements(overlay, write, movements);
  },
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'swap-horizontal',
    tone: 'brand',
    title: joinParts(
      t('writes.stock.transfer'),
      describeProductCount(payload.lines, t),
    ),
    subtitle: [payload.fromWarehouseId, payload.toWarehouseId]
      .map(id => findRecord('warehouses', id)?.name)
      .filter(Boolean)
      .join(' → '),
  }),
};

export const createStockCount = {
  completePayload: createPayloadCompleter(getStockDefaults),
  buildRequest: createRequestBuilder('post', '/stock-counts', {
    timeout: LONG_REQUEST_TIMEOUT_MS,
  }),
  getReferencedIds: ({ payload }) =>
    createReferences([], [payload.warehouseId, ...listProductIds(payload)]),
  applyPendingWrite(overlay, write) {
    const { warehouseId, lines } = write.payload;
    const movements = lines.map(line => ({
      productId: line.productId,
      warehouseId,
      type: 'adjust',
      sourceType: 'count',
      qty: subtractQty(line.countedQty, line.expectedQty),
    }));
    postMovements(
      overlay,
      write,
      movements.filter(movement => !isZero(movement.qty)),
    );
    const recountedLevels = movements
      .map(movement => getStockLevel(overlay, movement))
      .filter(level => level.needsRecount)
      .map(level => ({ ...level, needsRecount: false }));
    overlay.upsert('stockLevels', recountedLevels);
  },
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'clipboard-check-outline',
    tone: 'brand',
    title: joinParts(
      t('writes.stock.count'),
      describeProductCount(payload.lines, t),
    ),
    subtitle: findRecord('warehouses', payload.warehouseId)?.name,
  }),
};

export const createConversion = {
  completePayload: createPayloadCompleter(getStockDefaults),
  buildRequest: createRequestBuilder('post', '/conversions'),
  getReferencedIds: ({ payload }) =>
    createReferences(
      [],
      [payload.fromProductId, payload.toProductId, payload.warehouseId],
    ),
  applyPendingWrite(overlay, write) {
    const { fromProductId, toProductId, warehouseId, qty } = write.payload;
    const sheetProduct = overlay.get('products', fromProductId);
    if (!sheetProduct) {
      return;
    }
    const sharedFields = { warehouseId, sourceType: 'conversion' };
    postMovements(overlay, write, [
      {
        ...sharedFields,
        productId: fromProductId,
        type: 'out',
        qty: negateQty(qty),
      },
      {
        ...sharedFields,
        productId: toProductId,
        type: 'in',
        qty: convertSheetsToArea(qty, sheetProduct),
      },
    ]);
  },
  describeWrite: ({ payload }, context) => ({
    icon: 'content-cut',
    tone: 'brand',
    ...describeProductQty(
      context.t('writes.stock.conversion'),
      { productId: payload.fromProductId, qty: payload.qty },
      context,
    ),
  }),
};
