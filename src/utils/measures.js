// A measure is {qty, unit}: a portion of an order line in the unit that staff count it in.

import { isPositive, sumQty } from './decimal';
import { isCutLine } from './pricing';

const UNITS = ['sheet', 'piece', 'm2'];

/** A cut-size line is measured in pieces, and any other line in its product's unit. */
export function measurePortion(line, portion, product) {
  return isCutLine(line)
    ? { qty: portion.pieceCount, unit: 'piece' }
    : { qty: portion.qty, unit: product.unit };
}

/** Returns one measure per unit whose sum is above zero. */
export function sumMeasures(measures) {
  return UNITS.map(unit => ({
    unit,
    qty: sumQty(
      measures.filter(measure => measure.unit === unit).map(({ qty }) => qty),
    ),
  })).filter(measure => isPositive(measure.qty));
}

/** Sums getLinePortion(line) over the lines of `order`. `products` is keyed by id. */
export function measureOrder(order, products, getLinePortion) {
  return sumMeasures(
    order.lines.map(line =>
      measurePortion(line, getLinePortion(line), products[line.productId]),
    ),
  );
}

/** Returns text such as "20 sheets + 4 pieces". */
export function formatMeasures(
  measures,
  { formatCutPieces, formatQtyWithUnit },
) {
  return measures
    .map(({ qty, unit }) =>
      unit === 'piece' ? formatCutPieces(qty) : formatQtyWithUnit(qty, unit),
    )
    .join(' + ');
}
