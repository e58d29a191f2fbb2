import { isPositive, roundMoney, sumMoney, sumQty, toDecimal } from './decimal';

// Quantities have 3 decimal places and are below 10⁹, so their thousandths are
// exact integers. Decimal is too slow to test every product at start.
function toThousandths(qty) {
  return Math.round(Number(qty) * 1000);
}

/** Low stock is an on-hand quantity at or below a threshold above zero. */
export function isLowStock(product, levels) {
  if (product.archived || !isPositive(product.lowStock)) {
    return false;
  }
  const onHandThousandths = levels.reduce(
    (sum, level) => sum + toThousandths(level.qty),
    0,
  );
  return onHandThousandths <= toThousandths(product.lowStock);
}

/** Returns {avgCost, stockValue} across `levels`. avgCost is null without stock. */
export function calculateStockCost(levels) {
  const qty = sumQty(levels.map(level => level.qty));
  const stockValue = sumMoney(levels.map(level => level.stockValue));
  return {
    avgCost: isPositive(qty)
      ? roundMoney(toDecimal(stockValue).dividedBy(qty))
      : null,
    stockValue,
  };
}
