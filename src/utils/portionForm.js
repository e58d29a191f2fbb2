// The rules of the forms that add portions of order lines to a stage: 'fulfilled' for a shipment
// or goods receipt, 'returned' for a return. A form row is {lineId, qty, isDamaged?, excessQty?},
// where qty is typed text in the line's measure. `context` is {order, products, stage}.

import { weakMapMemoize } from '@reduxjs/toolkit';

import { snapToRemainder } from './area';
import {
  Decimal,
  isPositive,
  roundQty,
  subtractQty,
  sumQty,
  toDecimal,
} from './decimal';
import { measurePortion } from './measures';
import { formatNumberInput, readNumberInput } from './numberInput';
import {
  calculateNextPortion,
  getRemainingPortion,
  isWholeSheetRequest,
} from './portions';
import { isCutLine } from './pricing';
import {
  addCheck,
  buildChoiceRule,
  buildLinesRule,
  buildNoteRule,
  buildQtyRule,
} from './validation';

const indexLines = weakMapMemoize(
  order => new Map(order.lines.map(line => [line.id, line])),
);

function readRowQty(row) {
  return roundQty(Decimal.max(0, readNumberInput(row.qty)));
}

const measureRemainder = weakMapMemoize((line, product, stage) => {
  const { qty, unit } = measurePortion(
    line,
    getRemainingPortion(line, stage),
    product,
  );
  return { line, product, unit, remainingQty: qty };
});

const resolveQty = weakMapMemoize((line, product, stage, qty) => {
  const request = isCutLine(line) ? { pieceCount: Number(qty) } : { qty };
  const portion = calculateNextPortion(line, stage, request, product);
  return {
    ...measureRemainder(line, product, stage),
    request,
    qty,
    portion,
    isWholeSheets: isWholeSheetRequest(line, request, product, stage),
  };
});

/** Returns the item of a line for `qty`. Its `portion` is null if qty exceeds remainingQty. */
function getItem({ order, products, stage }, lineId, qty) {
  const line = indexLines(order).get(lineId);
  return resolveQty(line, products[line.productId], stage, qty);
}

/** Lists {line, product, unit, remainingQty} for each line that is open in `stage`. */
export function listOpenItems({ order, products, stage }) {
  return order.lines
    .map(line => measureRemainder(line, products[line.productId], stage))
    .filter(item => isPositive(item.remainingQty));
}

export function buildRow({ line }, qty) {
  return {
    lineId: line.id,
    qty: isPositive(qty) ? formatNumberInput(qty) : '',
    isDamaged: false,
  };
}

/** Returns the stored row, or else a blank one, for the line of each of `openRows`. */
export function restoreRows(storedRows, openRows) {
  return openRows.map(
    row =>
      storedRows.find(({ lineId }) => lineId === row.lineId) ?? {
        ...row,
        qty: '',
      },
  );
}

function calculateStockAfter({ order, stage }, item, stockBefore) {
  const { portion, product, isDamaged, isWholeSheets } = item;
  const isStockOut = (order.kind === 'sale') === (stage === 'fulfilled');
  if (isStockOut) {
    return subtractQty(
      stockBefore,
      snapToRemainder(portion?.qty, stockBefore, product, isWholeSheets),
    );
  }
  return isDamaged ? stockBefore : sumQty([stockBefore, portion?.qty]);
}

// Memoized because each keystroke previews all rows, of which there can be 500.
const previewRow = weakMapMemoize((context, row, stockBefore) => {
  const item = { ...row, ...getItem(context, row.lineId, readRowQty(row)) };
  const stockAfter = calculateStockAfter(context, item, stockBefore);
  return { ...item, stockBefore, stockAfter };
});

/** Returns an item per row, with stockBefore and stockAfter. Rows of one product accumulate. */
export function previewRows(context, rows, stockByProductId) {
  const runningStock = { ...stockByProductId };
  return rows.map(row => {
    const { productId } = indexLines(context.order).get(row.lineId);
    const item = previewRow(context, row, runningStock[productId]);
    runningStock[productId] = item.stockAfter;
    return item;
  });
}

export function buildPortionSchema(context, t, { formatQtyWithUnit }) {
  function findQtyMessage(qty, { lineId }) {
    const { unit, remainingQty, portion } = getItem(context, lineId, qty);
    if (unit === 'piece' && !toDecimal(qty).isInteger()) {
      return t('forms.errors.notInteger');
    }
    return (
      !portion &&
      t(`fulfillment.${context.stage}.exceeded`, {
        qty: formatQtyWithUnit(remainingQty, unit),
      })
    );
  }

  const qtyRule = buildQtyRule({ isRequired: false, sign: 'nonNegative' });
  return {
    warehouseId: buildChoiceRule(),
    date: buildChoiceRule(),
    note: buildNoteRule(),
    rows: addCheck(
      buildLinesRule({ qty: addCheck(qtyRule, findQtyMessage) }),
      rows =>
        rows.every(row => Number(row.qty) === 0) && t('fulfillment.noQty'),
    ),
  };
}

/** Converts validated rows to the `lines` of a request. */
export function buildRequestLines(context, rows) {
  return rows
    .filter(row => isPositive(row.qty))
    .map(({ lineId, qty, isDamaged }) => ({
      lineId,
      ...getItem(context, lineId, qty).request,
      ...(isDamaged && { isDamaged }),
    }));
}

/** Returns the qty field of the line, or the product, that the server's `error` names. */
export function findRefusedFieldName(context, { details = {} }, rows) {
  const index = rows.findIndex(row => {
    const item = getItem(context, row.lineId, readRowQty(row));
    const isNamed =
      row.lineId === details.lineId || item.product.id === details.productId;
    return isNamed && isPositive(item.qty);
  });
  return index >= 0 ? `rows.${index}.qty` : undefined;
}
