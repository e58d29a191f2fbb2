import CompanyFormScreen from '../../screens/settings/CompanyFormScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  {
    name: 'CompanyForm',
    component: CompanyFormScreen,
    permissions: ['canManageCompany'],
  },
];
