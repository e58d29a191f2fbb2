import ReportScreen from '../../screens/reports/ReportScreen';
import ReportsScreen from '../../screens/reports/ReportsScreen';

const permissions = ['canManageSales', 'canManagePurchases'];

export const reportsRoutes = [
  { name: 'Reports', component: ReportsScreen, permissions },
  { name: 'Report', component: ReportScreen, permissions },
];
