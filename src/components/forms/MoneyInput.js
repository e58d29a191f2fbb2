import { memo, useEffect, useState } from 'react';

import { useScopedCostMask } from '../../hooks/useCostMask';
import { MASKED_VALUE } from '../../utils/costMask';
import NumberInput from './NumberInput';

/** A NumberInput that shows a masked cost only while it has the focus. */
function MoneyInput({ value, placeholder, onBlur, ...inputProps }) {
  const { areCostsMasked } = useScopedCostMask();
  const [isFocused, setIsFocused] = useState(false);
  const isMasked = areCostsMasked && value !== '' && !isFocused;

  // selectTextOnFocus acts before the value appears. Only one render sets the selection, so that
  // the user can then move the caret.
  const [selection, setSelection] = useState();
  useEffect(() => setSelection(undefined), [selection]);

  function handleFocus() {
    setIsFocused(true);
    if (isMasked) {
      setSelection({ start: 0, end: value.length });
    }
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur(event);
  }

  return (
    <NumberInput
      {...inputProps}
      // As a placeholder, MASKED_VALUE cannot become part of the typed text.
      value={isMasked ? '' : value}
      placeholder={isMasked ? MASKED_VALUE : placeholder}
      selection={selection}
      onFocus={handleFocus}
      onBlur={handleBlur}
    />
  );
}

export default memo(MoneyInput);
