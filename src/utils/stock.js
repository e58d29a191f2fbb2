import {
  isPositive,
  roundMoney,
  sumMoney,
  sumQty,
  toDecimal,
  toThousandths,
} from './decimal';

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
