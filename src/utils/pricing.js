import { convertSheetsToArea, getSheetArea, hasSize } from './area';
import {
  Decimal,
  isPositive,
  roundMoney,
  roundQty,
  sumMoney,
  toDecimal,
  ZERO_QTY,
} from './decimal';

const MM_PER_M = 1000;

export function isCutLine(line) {
  return hasSize(line) && isPositive(line.pieceCount);
}

function measureCutLine(line) {
  const pieceArea = getSheetArea(line);
  const minArea = toDecimal(line.minBillableAreaM2);
  const perimeterMm = toDecimal(line.widthMm).plus(line.heightMm).times(2);
  return {
    qty: convertSheetsToArea(line.pieceCount, line),
    billedQty: roundQty(Decimal.max(pieceArea, minArea).times(line.pieceCount)),
    priceUnit: 'm2',
    isMinAreaApplied: minArea.gt(pieceArea),
    edgingLengthM: roundQty(
      perimeterMm.times(line.pieceCount).dividedBy(MM_PER_M),
    ),
  };
}

function measureUncutLine(line, product) {
  const priceUnit = line.priceUnit ?? product.unit;
  const isSheetPricedPerM2 = product.unit === 'sheet' && priceUnit === 'm2';
  const qty = roundQty(line.qty);
  return {
    qty,
    billedQty: isSheetPricedPerM2 ? convertSheetsToArea(qty, product) : qty,
    priceUnit,
    isMinAreaApplied: false,
    edgingLengthM: ZERO_QTY,
  };
}

/**
 * Prices an order line as the server does:
 * amount = glassAmount + edgingAmount + extraAmount. Empty fields are zero.
 */
export function calculateLinePricing(line, product) {
  const measures = isCutLine(line)
    ? measureCutLine(line)
    : measureUncutLine(line, product);
  const glassAmount = roundMoney(
    toDecimal(line.unitPrice).times(measures.billedQty),
  );
  const edgingAmount = roundMoney(
    toDecimal(line.edgingPricePerM).times(measures.edgingLengthM),
  );
  const extraAmount = roundMoney(line.extraAmount);
  return {
    ...measures,
    glassAmount,
    edgingAmount,
    extraAmount,
    amount: sumMoney([glassAmount, edgingAmount, extraAmount]),
  };
}

/** Returns the price that a new line of an order of `kind` starts with. */
export function getDefaultPrice(product, kind) {
  return kind === 'sale'
    ? { unitPrice: product.salePrice, priceUnit: product.salePriceUnit }
    : {
        unitPrice: product.purchasePrice,
        priceUnit: product.purchasePriceUnit,
      };
}
