import {
  convertSheetsToArea,
  getSheetArea,
  getWholeSheetCount,
  hasSize,
} from './area';
import { roundMoney, roundQty, toDecimal } from './decimal';
import { calculateLinePricing, getDefaultPrice } from './pricing';

/** An m² product without a size has no sheet to count in. */
export function isCountableInSheets(product) {
  return product.unit === 'sheet' || hasSize(product);
}

/** Returns `qty` plus one sheet, in the product's unit. Whole sheets accumulate no rounding error. */
export function addOneSheet(qty, product) {
  if (product.unit === 'sheet') {
    return roundQty(toDecimal(qty).plus(1));
  }
  const sheetCount = getWholeSheetCount(qty, product);
  return sheetCount === null
    ? roundQty(getSheetArea(product).plus(toDecimal(qty)))
    : convertSheetsToArea(sheetCount + 1, product);
}

export function isCuttable(product) {
  return product.unit === 'sheet' && hasSize(product);
}

export function isSameGlass(firstProduct, secondProduct) {
  return (
    firstProduct.glassType === secondProduct.glassType &&
    Number(firstProduct.thicknessMm) === Number(secondProduct.thicknessMm)
  );
}

/** Returns the m² product of the same glass, preferably of the same sheet size, or undefined. */
export function findConversionTarget(sheetProduct, products) {
  if (!sheetProduct?.glassType) {
    return undefined;
  }
  const matches = products.filter(
    product => product.unit === 'm2' && isSameGlass(product, sheetProduct),
  );
  const hasSameSize = ({ widthMm, heightMm }) =>
    widthMm === sheetProduct.widthMm && heightMm === sheetProduct.heightMm;
  return matches.find(hasSameSize) ?? matches[0];
}

/** Returns the purchase price of one stock unit, also for a sheet that is priced per m². */
export function getPurchaseUnitCost(product) {
  const line = { qty: 1, ...getDefaultPrice(product, 'purchase') };
  return calculateLinePricing(line, product).amount;
}

export function calculateStockValue(qty, avgCost) {
  return roundMoney(toDecimal(qty).times(avgCost));
}
