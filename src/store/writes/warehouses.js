import {
  defineCreateWrite,
  defineUpdateWrite,
  getUpdateAction,
} from './masterRecords';

export const createWarehouse = {
  ...defineCreateWrite('warehouses'),
  applyPendingWrite: (overlay, { payload }) =>
    overlay.insert('warehouses', { archived: false, ...payload }),
  describeWrite: ({ payload }, { t }) => ({
    icon: 'warehouse',
    tone: 'brand',
    title: t('writes.warehouse.create'),
    subtitle: payload.name,
  }),
};

export const updateWarehouse = {
  ...defineUpdateWrite('warehouses'),
  describeWrite: ({ payload }, { t, findRecord }) => ({
    icon: 'warehouse',
    tone: 'brand',
    title: t(`writes.warehouse.${getUpdateAction(payload)}`),
    subtitle: findRecord('warehouses', payload.id)?.name,
  }),
};
