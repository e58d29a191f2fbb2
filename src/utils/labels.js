import { buildIntegerRule, validateValues } from './validation';

export const MAX_LABEL_COUNT = 2000;

/** By the `format` parameter of the labels export. */
export const LABEL_FORMATS = {
  a4: { widthMm: 63.5, heightMm: 38.1, labelsPerPage: 21 },
  '60x40': { widthMm: 60, heightMm: 40, labelsPerPage: 1 },
};

/**
 * @typedef {object} LabelLine
 * @property {string} productId
 * @property {string} copyText The copy count as typed.
 * @property {number} copyCount 0 while copyText is invalid.
 * @property {string} [error]
 */

/** @returns {LabelLine} */
export function createLabelLine(productId) {
  return { productId, copyText: '1', copyCount: 1 };
}

/** Returns `lines` with the copies of `productId` parsed from `copyText`. */
export function setCopyText(lines, productId, copyText) {
  const { convertedValues, errors } = validateValues(
    { copyCount: buildIntegerRule() },
    { copyCount: copyText },
  );
  const error = errors.copyCount;
  const copyCount = error ? 0 : convertedValues.copyCount;
  return lines.map(line =>
    line.productId === productId
      ? { productId, copyText, copyCount, error }
      : line,
  );
}

/** Returns `lines` with a new first line for `productId`, or one more copy on its line. */
export function addLabel(lines, productId) {
  const existingLine = lines.find(line => line.productId === productId);
  return existingLine
    ? setCopyText(lines, productId, String(existingLine.copyCount + 1))
    : [createLabelLine(productId), ...lines];
}

export function countLabels(lines) {
  return lines.reduce((sum, line) => sum + line.copyCount, 0);
}
