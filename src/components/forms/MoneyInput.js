import { memo, useState } from 'react';

import { useScopedCostMask } from '../../hooks/useCostMask';
import { MASKED_VALUE } from '../../utils/costMask';
import NumberInput from './NumberInput';

/** A NumberInput that shows a masked cost only while it has the focus. */
function MoneyInput({ value, placeholder, onBlur, ...inputProps }) {
  const { areCostsMasked } = useScopedCostMask();
  const [isFocused, setIsFocused] = useState(false);
  const isMasked = areCostsMasked && value !== '' && !isFocused;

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
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
    />
  );
}

export default memo(MoneyInput);
