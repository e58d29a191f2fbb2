import { getSheetArea } from './area';
import { sumDecimals, sumQty, toDecimal } from './decimal';
import { memoizeByObject } from './textSearch';

const KG_PER_M2_PER_MM = '2.5';
const KG_PER_WEIGHT_CASE = 50;

// The order form sums up to 500 items on each keystroke, of which one has changed.
const getArea = memoizeByObject(({ product, qty }) =>
  product.unit === 'm2'
    ? toDecimal(qty)
    : toDecimal(qty).times(getSheetArea(product)),
);

const getWeight = memoizeByObject(item =>
  getArea(item)
    .times(toDecimal(item.product.thicknessMm))
    .times(KG_PER_M2_PER_MM),
);

/**
 * Sums `items` ({product, qty, pieceCount?}). sheetQty and m2Qty are the
 * quantities per stock unit; areaM2 and weightKg cover both units.
 */
export function calculateGlassTotals(items) {
  const sumUnit = unit =>
    sumQty(
      items.filter(item => item.product.unit === unit).map(item => item.qty),
    );
  const weightKg = sumDecimals(items.map(getWeight));
  return {
    sheetQty: sumUnit('sheet'),
    m2Qty: sumUnit('m2'),
    pieceCount: sumDecimals(items.map(item => item.pieceCount)).toNumber(),
    areaM2: sumQty(items.map(getArea)),
    weightKg: weightKg.toFixed(1),
    weightCaseCount: weightKg.dividedBy(KG_PER_WEIGHT_CASE).toFixed(2),
  };
}
