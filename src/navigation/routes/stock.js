import CodeScanScreen from '../../screens/scan/CodeScanScreen';

export const stockRoutes = [{ name: 'CodeScan', component: CodeScanScreen }];
