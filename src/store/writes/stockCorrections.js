import { negateQty, roundMoney, ZERO_QTY } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import { describeProductQty } from './descriptions';
import { getStockLevel, postMovement, postStockOut } from './effects/stock';
import {
  createPayloadCompleter,
  getIdDefault,
  getStockDefaults,
} from './payloads';
import { createReferences, createRequestBuilder } from './requests';

const OPPOSITE_MOVEMENT_TYPES = { in: 'out', out: 'in', adjust: 'adjust' };

const completePayload = createPayloadCompleter(getIdDefault, getStockDefaults);

function getLevelReferences({ payload }) {
  return createReferences(
    [payload.id],
    [payload.productId, payload.warehouseId],
  );
}

export const createBreakage = {
  completePayload,
  buildRequest: createRequestBuilder('post', '/breakages'),
  getReferencedIds: getLevelReferences,
  applyPendingWrite(overlay, write) {
    const { id, productId, warehouseId, qty, reason } = write.payload;
    postStockOut(overlay, write, {
      id,
      productId,
      warehouseId,
      qty,
      reason,
      type: 'adjust',
      sourceType: 'breakage',
    });
  },
  describeWrite: ({ payload }, context) => ({
    icon: 'glass-fragile',
    tone: 'warning',
    ...describeProductQty(context.t('writes.stock.breakage'), payload, context),
  }),
};

export const createRevaluation = {
  completePayload,
  buildRequest: createRequestBuilder('post', '/revaluations'),
  getReferencedIds: getLevelReferences,
  applyPendingWrite(overlay, write) {
    const { id, productId, warehouseId, avgCost } = write.payload;
    postMovement(overlay, write, {
      id,
      productId,
      warehouseId,
      qty: ZERO_QTY,
      type: 'adjust',
      sourceType: 'revaluation',
    });
    overlay.update('stockLevels', getStockLevel(overlay, write.payload).id, {
      avgCost: roundMoney(avgCost),
    });
  },
  describeWrite: ({ payload }, { t, format, findRecord }) => ({
    icon: 'calculator-variant-outline',
    tone: 'warning',
    title: joinDetails([
      t('writes.stock.revaluation'),
      format.formatCost(payload.avgCost),
    ]),
    subtitle: findRecord('products', payload.productId)?.name,
  }),
};

export const reverseMovement = {
  completePayload,
  buildRequest: createRequestBuilder('post', '/movements/:movementId/reverse'),
  getReferencedIds: ({ payload }) => createReferences([payload.movementId]),
  applyPendingWrite(overlay, write) {
    const movement = overlay.get('movements', write.payload.movementId);
    if (!movement || movement.isReversed || movement.syncStatus === 'failed') {
      return;
    }
    overlay.update('movements', movement.id, { isReversed: true });
    postMovement(overlay, write, {
      id: write.payload.id,
      productId: movement.productId,
      warehouseId: movement.warehouseId,
      type: OPPOSITE_MOVEMENT_TYPES[movement.type],
      qty: negateQty(movement.qty),
      sourceType: movement.sourceType,
      reason: movement.reason,
      reversesId: movement.id,
    });
  },
  describeWrite({ payload }, { t, findRecord }) {
    const movement = findRecord('movements', payload.movementId);
    return {
      icon: 'undo-variant',
      tone: 'warning',
      title: t('writes.stock.reverse'),
      subtitle: findRecord('products', movement?.productId)?.name,
    };
  },
};
