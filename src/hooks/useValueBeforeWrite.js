import { useState } from 'react';

/**
 * Returns `value`, but keeps the value from before the submission once `form` has queued its
 * write. Selectors include queued writes, so a preview would otherwise apply the write twice.
 * `value` must keep its identity between renders.
 */
export function useValueBeforeWrite(form, value) {
  const [previousValue, setPreviousValue] = useState(value);
  if (form.isSubmitting || form.isLocked || form.hasCompleted) {
    return previousValue;
  }
  if (value !== previousValue) {
    setPreviousValue(value);
  }
  return value;
}
