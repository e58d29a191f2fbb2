import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../hooks/useFormat';
import { selectToday } from '../store/selectors/company';
import { buildDateRange, CUSTOM_PRESET, DATE_PRESETS } from '../utils/dates';
import DateRangeSheet from './DateRangeSheet';
import FilterBar from './FilterBar';
import FilterChip from './FilterChip';

/**
 * A row of chips that chooses `value`, which is {preset, startDate, endDate} from
 * useDateRange. `presets` may include 'allTime'. `children` are leading chips.
 */
export default function DateRangeFilter({
  value,
  onChange,
  presets = DATE_PRESETS,
  children,
}) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const today = useSelector(selectToday);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCustom = value.preset === CUSTOM_PRESET;

  return (
    <>
      <FilterBar>
        {children}
        <FilterChip
          hasMenu
          label={
            isCustom ? formatDateRange(value) : t('glass.dateRange.custom')
          }
          isSelected={isCustom}
          onPress={() => setIsSheetVisible(true)}
        />
        {presets.map(preset => (
          <FilterChip
            key={preset}
            label={t(`glass.datePresets.${preset}`)}
            isSelected={preset === value.preset}
            onPress={() => onChange(buildDateRange(preset, today))}
          />
        ))}
      </FilterBar>
      {isSheetVisible && (
        <DateRangeSheet
          startDate={value.startDate ?? today}
          endDate={value.endDate ?? today}
          onApply={dates => onChange({ preset: CUSTOM_PRESET, ...dates })}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
