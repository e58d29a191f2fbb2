import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/company';
import { getPresetRange } from '../../utils/dates';
import FilterBar from '../FilterBar';
import FilterChip from '../FilterChip';

/** Chooses the `date` at whose end stock is valued; null is the current value. */
export default function StockDateFilter({ date, onChange }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormat();
  const today = useSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const datesByPreset = {
    now: null,
    lastMonth: getPresetRange('lastMonth', today).endDate,
  };
  const isCustom = !Object.values(datesByPreset).includes(date);

  function selectDate(pickedDate) {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <FilterBar>
        <FilterChip
          hasMenu
          label={isCustom ? formatDate(date) : t('glass.dateRange.custom')}
          isSelected={isCustom}
          onPress={() => setIsPickerOpen(true)}
        />
        {Object.entries(datesByPreset).map(([preset, presetDate]) => (
          <FilterChip
            key={preset}
            label={t(`reports.stockDates.${preset}`)}
            isSelected={presetDate === date}
            onPress={() => onChange(presetDate)}
          />
        ))}
      </FilterBar>
      {isPickerOpen && (
        <DatePicker
          value={date ?? today}
          maximumDate={today}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
