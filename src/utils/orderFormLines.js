import { v4 as createUuid } from 'uuid';

import { getSheetArea } from './area';
import { isPositive, roundMoney } from './decimal';
import {
  formatMoneyInput,
  formatNumberInput,
  readNumberInput,
} from './numberInput';
import { getDefaultPrice, isCutLine } from './pricing';

// A form line holds its numbers as typed text. Adjacent cut sizes with the same cutGroupId are the
// rows of one table, and share its product, price and edging price.

const BLANK_CUT_ROW = {
  widthMm: '',
  heightMm: '',
  pieceCount: '',
  extraAmount: '',
  note: '',
};

function formatChargeInput(amount) {
  return isPositive(amount) ? formatMoneyInput(amount) : '';
}

/** `source` has any fields of an order line; the rest default from `product`. */
export function createFormLine(source, { product, kind, minBillableAreaM2 }) {
  const defaultPrice = getDefaultPrice(product, kind);
  const id = source.id ?? createUuid();
  const isCut = isCutLine(source);
  return {
    id,
    productId: source.productId,
    cutGroupId: isCut ? id : null,
    qty: formatNumberInput(source.qty ?? 1),
    unitPrice: formatMoneyInput(source.unitPrice ?? defaultPrice.unitPrice),
    priceUnit: source.priceUnit ?? defaultPrice.priceUnit,
    widthMm: formatNumberInput(source.widthMm),
    heightMm: formatNumberInput(source.heightMm),
    pieceCount: formatNumberInput(source.pieceCount),
    minBillableAreaM2: (isCut && source.minBillableAreaM2) || minBillableAreaM2,
    edgingPricePerM: formatChargeInput(source.edgingPricePerM),
    hasExtras: isPositive(source.extraAmount) || Boolean(source.note),
    extraAmount: formatChargeInput(source.extraAmount),
    note: source.note ?? '',
  };
}

function canShareCutGroup(line, previousLine) {
  return (
    Boolean(line.cutGroupId && previousLine?.cutGroupId) &&
    ['productId', 'unitPrice', 'edgingPricePerM'].every(
      fieldName => line[fieldName] === previousLine[fieldName],
    )
  );
}

/** Merges adjacent cut sizes with the same product and prices into one group. */
export function groupCutLines(lines) {
  const groupedLines = [];
  for (const line of lines) {
    const previousLine = groupedLines[groupedLines.length - 1];
    groupedLines.push(
      canShareCutGroup(line, previousLine)
        ? { ...line, cutGroupId: previousLine.cutGroupId }
        : line,
    );
  }
  return groupedLines;
}

export function isSameCutGroup(line, otherLine) {
  return line.cutGroupId !== null && line.cutGroupId === otherLine?.cutGroupId;
}

export function isBlankCutRow(line) {
  return Object.keys(BLANK_CUT_ROW).every(name => line[name].trim() === '');
}

/** Returns a blank row for the group of `line`. */
export function createNextCutRow(line) {
  return { ...line, ...BLANK_CUT_ROW, id: createUuid(), hasExtras: false };
}

/** Returns the field that holds how much of its product `line` takes. */
export function getQtyFieldName(line) {
  return line.cutGroupId ? 'pieceCount' : 'qty';
}

/**
 * Switches a sheet product between a price per sheet and per m². Returning to the product's own
 * price unit restores its exact price if the conversion was not edited.
 */
export function togglePriceUnit(line, product, kind) {
  const sheetArea = getSheetArea(product);
  const convertPrice = (text, toUnit) => {
    const price = readNumberInput(text);
    return formatMoneyInput(
      roundMoney(
        toUnit === 'm2' ? price.dividedBy(sheetArea) : price.times(sheetArea),
      ),
    );
  };
  const priceUnit = line.priceUnit === 'm2' ? 'sheet' : 'm2';
  const defaultText = formatMoneyInput(
    getDefaultPrice(product, kind).unitPrice,
  );
  const isConvertedDefault =
    convertPrice(defaultText, line.priceUnit) === line.unitPrice;
  return {
    priceUnit,
    unitPrice: isConvertedDefault
      ? defaultText
      : convertPrice(line.unitPrice, priceUnit),
  };
}
