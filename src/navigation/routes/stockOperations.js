import StockCountReviewScreen from '../../screens/stockCount/StockCountReviewScreen';
import StockCountScanScreen from '../../screens/stockCount/StockCountScanScreen';
import StockCountScreen from '../../screens/stockCount/StockCountScreen';
import BreakageScreen from '../../screens/stockOperations/BreakageScreen';
import ConversionScreen from '../../screens/stockOperations/ConversionScreen';
import RevaluationScreen from '../../screens/stockOperations/RevaluationScreen';
import TransferScreen from '../../screens/stockOperations/TransferScreen';

const permissions = ['canManageStock'];

export const stockOperationsRoutes = [
  { name: 'Transfer', component: TransferScreen, permissions },
  { name: 'StockCount', component: StockCountScreen, permissions },
  { name: 'StockCountScan', component: StockCountScanScreen, permissions },
  { name: 'StockCountReview', component: StockCountReviewScreen, permissions },
  { name: 'Breakage', component: BreakageScreen, permissions },
  { name: 'Conversion', component: ConversionScreen, permissions },
  {
    name: 'Revaluation',
    component: RevaluationScreen,
    permissions: ['canManageCompany'],
  },
];
