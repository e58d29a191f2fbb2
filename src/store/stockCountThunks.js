import { v4 as createUuid } from 'uuid';

import { formatNumberInput } from '../utils/numberInput';
import { getCountStatus, setCountText } from '../utils/stockCount';
import { addOneSheet, isCountableInSheets } from '../utils/stockOperations';
import { draftChanged, draftCleared } from './draftsSlice';
import { selectOnHandQty } from './selectors/stock';
import {
  getCountDraftKey,
  selectCountDraft,
  selectCountEntries,
} from './selectors/stockCounts';

function saveEntries(scope, entries) {
  return (dispatch, getState) => {
    const clientId =
      scope.failedClientId ??
      selectCountDraft(getState(), scope)?.clientId ??
      createUuid();
    dispatch(
      draftChanged({ key: getCountDraftKey(scope), clientId, value: entries }),
    );
  };
}

export function enterCountText(scope, productId, text) {
  return (dispatch, getState) => {
    const entries = selectCountEntries(getState(), scope);
    const bookQty = selectOnHandQty(getState(), productId, scope.warehouseId);
    dispatch(
      saveEntries(scope, setCountText(entries, { productId, text, bookQty })),
    );
  };
}

/** Has no effect on a product without sheets, and never overwrites invalid text. */
export function countOneSheet(scope, product) {
  return (dispatch, getState) => {
    const entry = selectCountEntries(getState(), scope)[product.id];
    if (isCountableInSheets(product) && getCountStatus(entry) !== 'invalid') {
      const text = formatNumberInput(addOneSheet(entry?.countedQty, product));
      dispatch(enterCountText(scope, product.id, text));
    }
  };
}

/** `line` is a stale line of selectCountReview. */
export function resolveStaleLine(scope, line, choice) {
  return (dispatch, getState) => {
    const resolution = { choice, currentQty: line.expectedQty };
    dispatch(
      saveEntries(scope, {
        ...selectCountEntries(getState(), scope),
        [line.product.id]: { ...line.entry, resolution },
      }),
    );
  };
}

export function clearCount(scope) {
  return draftCleared(getCountDraftKey(scope));
}
