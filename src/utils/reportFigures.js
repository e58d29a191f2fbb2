import { isNegative, isPositive, isZero, toDecimal } from './decimal';

/** Returns the change in whole percent, or null unless `previousAmount` is positive. */
export function calculateChangePercent(amount, previousAmount) {
  if (!isPositive(previousAmount)) {
    return null;
  }
  const change = toDecimal(amount).minus(previousAmount);
  // Adding zero turns -0 into 0.
  return change.times(100).dividedBy(previousAmount).round().toNumber() + 0;
}

/** A row whose figure is zero can still have revenue or a qty, as a sale at cost does. */
export function hasFigures(report, figureName) {
  return [...report.rows, ...(report.excludedRows ?? [])].some(row =>
    [row[figureName], row.revenue, row.qty].some(
      value => value && !isZero(value),
    ),
  );
}

/**
 * Extends each row of `report` with its `figure`, its `barFraction` of the largest
 * figure and its `sharePercent` of the total, which is null if any row is negative.
 */
export function measureRows(report, figureName) {
  const figures = report.rows.map(row => Number(row[figureName]));
  const largestFigure = figures.reduce(
    (largest, figure) => Math.max(largest, Math.abs(figure)),
    0,
  );
  const total = Number(report.totals[figureName]);
  const hasShares = total > 0 && !figures.some(isNegative);
  return report.rows.map((row, index) => ({
    ...row,
    figure: row[figureName],
    barFraction: largestFigure && Math.abs(figures[index]) / largestFigure,
    sharePercent: hasShares ? (figures[index] * 100) / total : null,
  }));
}
