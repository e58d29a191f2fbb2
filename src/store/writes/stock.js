import { LONG_REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import { convertSheetsToArea } from '../../utils/area';
import { isZero, roundQty, subtractQty } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import { describeProductCount, describeProductQty } from './descriptions';
import { getStockLevel, postMovement, postStockOut } from './effects/stock';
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
    const postScan = type === 'in' ? postMovement : postStockOut;
    postScan(overlay, write, {
      id,
      productId,
      warehouseId,
      type,
      qty: roundQty(write.payload.qty),
      sourceType: 'scan',
    });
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

function postTransferLine(overlay, write, line) {
  const { fromWarehouseId, toWarehouseId } = write.payload;
  const sharedFields = { productId: line.productId, sourceType: 'transfer' };
  const qty = postStockOut(overlay, write, {
    ...sharedFields,
    type: 'transfer_out',
    qty: line.qty,
    warehouseId: fromWarehouseId,
    counterpartWarehouseId: toWarehouseId,
  });
  postMovement(overlay, write, {
    ...sharedFields,
    type: 'transfer_in',
    qty,
    warehouseId: toWarehouseId,
    counterpartWarehouseId: fromWarehouseId,
  });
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
    write.payload.lines.forEach(line => postTransferLine(overlay, write, line));
  },
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'swap-horizontal',
    tone: 'brand',
    title: joinDetails([
      t('writes.stock.transfer'),
      describeProductCount(payload.lines, t),
    ]),
    subtitle: [payload.fromWarehouseId, payload.toWarehouseId]
      .map(id => findRecord('warehouses', id)?.name)
      .filter(Boolean)
      .join(' → '),
  }),
};

function postCountLine(overlay, write, { productId, countedQty, expectedQty }) {
  const { warehouseId } = write.payload;
  const qty = subtractQty(countedQty, expectedQty);
  if (!isZero(qty)) {
    postMovement(overlay, write, {
      productId,
      warehouseId,
      qty,
      type: 'adjust',
      sourceType: 'count',
    });
  }
  const level = getStockLevel(overlay, { productId, warehouseId });
  if (level.needsRecount) {
    overlay.update('stockLevels', level.id, { needsRecount: false });
  }
}

export const createStockCount = {
  completePayload: createPayloadCompleter(getStockDefaults),
  buildRequest: createRequestBuilder('post', '/stock-counts', {
    timeout: LONG_REQUEST_TIMEOUT_MS,
  }),
  getReferencedIds: ({ payload }) =>
    createReferences([], [payload.warehouseId, ...listProductIds(payload)]),
  applyPendingWrite(overlay, write) {
    write.payload.lines.forEach(line => postCountLine(overlay, write, line));
  },
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'clipboard-check-outline',
    tone: 'brand',
    title: joinDetails([
      t('writes.stock.count'),
      describeProductCount(payload.lines, t),
    ]),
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
    postStockOut(overlay, write, {
      ...sharedFields,
      productId: fromProductId,
      type: 'out',
      qty,
    });
    postMovement(overlay, write, {
      ...sharedFields,
      productId: toProductId,
      type: 'in',
      qty: convertSheetsToArea(qty, sheetProduct),
    });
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
