import FinanceEntryFormScreen from '../../screens/finance/FinanceEntryFormScreen';
import FinanceScreen from '../../screens/finance/FinanceScreen';

const permissions = ['canManageSales', 'canManagePurchases'];

export const financeRoutes = [
  { name: 'Finance', component: FinanceScreen, permissions },
  { name: 'FinanceEntryForm', component: FinanceEntryFormScreen, permissions },
];
