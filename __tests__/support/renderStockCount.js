import StockCountReviewScreen from '../../src/screens/stockCount/StockCountReviewScreen';
import StockCountScanScreen from '../../src/screens/stockCount/StockCountScanScreen';
import StockCountScreen from '../../src/screens/stockCount/StockCountScreen';
import { renderScreen } from './renderScreen';
import { warehouseRecords } from './warehouseRecords';

export const SHEET_QTY_LABEL = 'Counted quantity of Clear float 6 mm';
export const AREA_QTY_LABEL = 'Counted quantity of Clear cut 6 mm';

const screens = {
  StockCount: StockCountScreen,
  StockCountScan: StockCountScanScreen,
  StockCountReview: StockCountReviewScreen,
};

/** Renders the three screens of a count of warehouseRecords, starting at `routeName`. */
export function renderStockCount({
  routeName = 'StockCount',
  ...options
} = {}) {
  const { [routeName]: InitialScreen, ...destinations } = screens;
  return renderScreen(<InitialScreen />, {
    role: 'warehouse',
    records: warehouseRecords,
    routeName,
    destinations,
    ...options,
  });
}
