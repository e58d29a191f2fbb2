import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectToday } from '../store/selectors/company';
import { buildDateRange, CUSTOM_PRESET } from '../utils/dates';

/**
 * The state of a DateRangeFilter. A preset's dates follow the company's current date.
 * `initialDates`, {startDate, endDate}, apply to CUSTOM_PRESET.
 */
export function useDateRange(initialPreset, initialDates) {
  const today = useSelector(selectToday);
  const [selection, setSelection] = useState({
    ...initialDates,
    preset: initialPreset,
  });
  const dateRange = useMemo(
    () =>
      selection.preset === CUSTOM_PRESET
        ? selection
        : buildDateRange(selection.preset, today),
    [selection, today],
  );
  return [dateRange, setSelection];
}
