import { ZERO_MONEY, ZERO_QTY } from '../../utils/decimal';
import {
  defineCreateWrite,
  defineUpdateWrite,
  getUpdateAction,
} from './masterRecords';

function buildProduct(payload, { canViewCosts, canViewPrices }) {
  return {
    barcode: null,
    category: null,
    glassType: null,
    widthMm: null,
    heightMm: null,
    lowStock: ZERO_QTY,
    archived: false,
    ...(canViewCosts && {
      purchasePrice: ZERO_MONEY,
      purchasePriceUnit: payload.unit,
    }),
    ...(canViewPrices && {
      salePrice: ZERO_MONEY,
      salePriceUnit: payload.unit,
    }),
    ...payload,
  };
}

export const createProduct = {
  ...defineCreateWrite('products'),
  applyPendingWrite: (overlay, { payload }) =>
    overlay.insert('products', buildProduct(payload, overlay.permissions)),
  describeWrite: ({ payload }, { t }) => ({
    icon: 'layers-plus',
    tone: 'brand',
    title: t('writes.product.create'),
    subtitle: payload.name,
  }),
};

export const updateProduct = {
  ...defineUpdateWrite('products'),
  applyPendingWrite(overlay, { payload }) {
    const { id, unit } = payload;
    const isUnitChanged = unit && unit !== overlay.get('products', id)?.unit;
    overlay.update('products', id, {
      ...(isUnitChanged && { purchasePriceUnit: unit, salePriceUnit: unit }),
      ...payload,
    });
  },
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'layers-edit',
    tone: 'brand',
    title: t(`writes.product.${getUpdateAction(payload)}`),
    subtitle: findRecord('products', payload.id)?.name,
  }),
};
