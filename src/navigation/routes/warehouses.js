import WarehousesScreen from '../../screens/warehouses/WarehousesScreen';

export const warehousesRoutes = [
  {
    name: 'Warehouses',
    component: WarehousesScreen,
    permissions: ['canManageCompany'],
  },
];
