import { v4 as createUuid } from 'uuid';

import { formatNumberInput } from '../utils/numberInput';
import { getCountStatus, parseCountText } from '../utils/stockCount';
import { addOneSheet, isCountableInSheets } from '../utils/stockOperations';
import { draftChanged, draftCleared } from './draftsSlice';
import { selectOnHandQty } from './selectors/stock';
import {
  getCountDraftKey,
  selectCountDraft,
  selectCountEntries,
  selectCountEntry,
} from './selectors/stockCounts';
import { removeRecords, upsertRecords } from './table';

function updateEntries(scope, getNextEntries) {
  return (dispatch, getState) => {
    const clientId =
      scope.failedClientId ??
      selectCountDraft(getState(), scope)?.clientId ??
      createUuid();
    const table = getNextEntries(selectCountEntries(getState(), scope));
    dispatch(draftChanged({ key: getCountDraftKey(scope), clientId, table }));
  };
}

function saveEntry(scope, entry) {
  return updateEntries(scope, entries => upsertRecords(entries, [entry]));
}

/** Blank `text` makes the product uncounted. */
export function enterCountText(scope, productId, text) {
  if (text.trim() === '') {
    return updateEntries(scope, entries => removeRecords(entries, [productId]));
  }
  return (dispatch, getState) => {
    const { countedQty } = parseCountText(text);
    const expectedQty =
      selectCountEntry(getState(), scope, productId)?.expectedQty ??
      selectOnHandQty(getState(), productId, scope.warehouseId);
    dispatch(
      saveEntry(scope, { id: productId, text, countedQty, expectedQty }),
    );
  };
}

/** Has no effect on a product without sheets, and never overwrites invalid text. */
export function countOneSheet(scope, product) {
  return (dispatch, getState) => {
    const entry = selectCountEntry(getState(), scope, product.id);
    if (isCountableInSheets(product) && getCountStatus(entry) !== 'invalid') {
      const text = formatNumberInput(addOneSheet(entry?.countedQty, product));
      dispatch(enterCountText(scope, product.id, text));
    }
  };
}

/** `line` is a stale line of selectCountReview. */
export function resolveStaleLine(scope, line, choice) {
  const resolution = { choice, currentQty: line.expectedQty };
  return saveEntry(scope, { ...line.entry, resolution });
}

export function clearCount(scope) {
  return draftCleared(getCountDraftKey(scope));
}
