import CodeScanScreen from '../../screens/scan/CodeScanScreen';
import ScanScreen from '../../screens/scan/ScanScreen';
import StockScreen from '../../screens/stock/StockScreen';

export const stockRoutes = [
  { name: 'Stock', component: StockScreen, permissions: ['canManageStock'] },
  { name: 'Scan', component: ScanScreen, permissions: ['canManageStock'] },
  { name: 'CodeScan', component: CodeScanScreen },
];
