import ImportScreen from '../../screens/imports/ImportScreen';

export const importsRoutes = [
  {
    name: 'Import',
    component: ImportScreen,
    permissions: ['canManageCompany'],
    initialParams: { type: 'products' },
  },
];
