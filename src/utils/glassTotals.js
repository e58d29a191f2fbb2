import { MM2_PER_M2 } from './area';
import { roundQty, toDecimal, toThousandths } from './decimal';

const KG_PER_M2_PER_MM = '2.5';
const KG_PER_WEIGHT_CASE = 50;

function getUnitAreaMm2({ unit, widthMm, heightMm }) {
  return unit === 'm2' ? MM2_PER_M2 : (widthMm ?? 0) * (heightMm ?? 0);
}

/**
 * Sums in thousandths of a quantity and of a thickness. BigInt is as exact as Decimal, and fast
 * enough for all of a warehouse's products.
 */
function sumItems(items) {
  const sums = { sheet: 0n, m2: 0n, area: 0n, volume: 0n, pieceCount: 0 };
  for (const { product, qty, pieceCount } of items) {
    const thousandths = BigInt(toThousandths(qty));
    const area = thousandths * BigInt(getUnitAreaMm2(product));
    sums[product.unit] += thousandths;
    sums.area += area;
    sums.volume += area * BigInt(toThousandths(product.thicknessMm));
    sums.pieceCount += Number(pieceCount ?? 0);
  }
  return sums;
}

function fromThousandths(value) {
  return toDecimal(value.toString()).dividedBy(1000);
}

/**
 * Sums `items` ({product, qty, pieceCount?}). sheetQty and m2Qty are the
 * quantities per stock unit; areaM2 and weightKg cover both units.
 */
export function calculateGlassTotals(items) {
  const { sheet, m2, area, volume, pieceCount } = sumItems(items);
  const weightKg = fromThousandths(fromThousandths(volume))
    .dividedBy(MM2_PER_M2)
    .times(KG_PER_M2_PER_MM);
  return {
    sheetQty: roundQty(fromThousandths(sheet)),
    m2Qty: roundQty(fromThousandths(m2)),
    pieceCount,
    areaM2: roundQty(fromThousandths(area).dividedBy(MM2_PER_M2)),
    weightKg: weightKg.toFixed(1),
  };
}

export function convertKgToWeightCases(weightKg) {
  return toDecimal(weightKg).dividedBy(KG_PER_WEIGHT_CASE);
}
