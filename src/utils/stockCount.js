import { isNegative, subtractQty, sumQty } from './decimal';
import { formatNumberInput } from './numberInput';
import { buildQtyRule, validateValues } from './validation';

/**
 * A count in progress is a table of CountEntry records. Quantities have 3 decimal places, so
 * equal quantities are equal strings.
 *
 * @typedef {object} CountEntry
 * @property {string} id The product's id.
 * @property {string} text The quantity as typed.
 * @property {string | null} countedQty null while `text` is invalid.
 * @property {string} expectedQty The book quantity when the product was first counted.
 * @property {{choice: 'counted' | 'difference', currentQty: string}} [resolution] The user's
 *   answer to a change of the book quantity. It holds while that quantity is `currentQty`.
 */

const COUNT_SCHEMA = { qty: buildQtyRule({ sign: 'nonNegative' }) };

export const REVIEW_GROUPS = ['stale', 'different', 'matching'];

/** Returns { countedQty, error }; countedQty is null if `text` is invalid. */
export function parseCountText(text) {
  const { convertedValues, errors } = validateValues(COUNT_SCHEMA, {
    qty: text,
  });
  return {
    countedQty: errors.qty ? null : convertedValues.qty,
    error: errors.qty,
  };
}

/** Converts a line of a createStockCount payload back to a CountEntry. */
export function convertLineToEntry({ productId, countedQty, expectedQty }) {
  const text = formatNumberInput(countedQty);
  return { id: productId, text, countedQty, expectedQty };
}

/** Returns 'uncounted', 'invalid', 'match', 'gain' or 'loss'. */
export function getCountStatus(entry) {
  if (!entry) {
    return 'uncounted';
  }
  if (entry.countedQty === null) {
    return 'invalid';
  }
  if (entry.countedQty === entry.expectedQty) {
    return 'match';
  }
  return Number(entry.countedQty) > Number(entry.expectedQty) ? 'gain' : 'loss';
}

/** Returns the number of `entryList` items in each status of getCountStatus. */
export function countByStatus(entryList) {
  const counts = { invalid: 0, match: 0, gain: 0, loss: 0 };
  entryList.forEach(entry => {
    counts[getCountStatus(entry)] += 1;
  });
  return counts;
}

/**
 * Returns the stock that each choice leads to, now that the book quantity is `currentQty`.
 * `difference` is null if it would be negative.
 */
export function getResolvedQuantities({ countedQty, expectedQty }, currentQty) {
  const adjustedQty = sumQty([
    currentQty,
    subtractQty(countedQty, expectedQty),
  ]);
  return {
    counted: countedQty,
    difference: isNegative(adjustedQty) ? null : adjustedQty,
  };
}

/**
 * Returns the line to post for `entry`, with its group of REVIEW_GROUPS. A stale line has a
 * countedQty of null until the user has made a `choice`.
 */
export function buildReviewLine(product, entry, currentQty) {
  const line = { product, entry, expectedQty: currentQty };
  if (entry.expectedQty === currentQty) {
    const group = entry.countedQty === currentQty ? 'matching' : 'different';
    return { ...line, group, countedQty: entry.countedQty };
  }
  const choice =
    entry.resolution?.currentQty === currentQty
      ? entry.resolution.choice
      : null;
  const countedQty = choice && getResolvedQuantities(entry, currentQty)[choice];
  return { ...line, group: 'stale', choice, countedQty };
}
