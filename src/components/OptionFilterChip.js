import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FilterChip from './FilterChip';
import OptionSheet from './forms/OptionSheet';

/** A FilterChip that chooses one of `options` ({ value, label }); a `value` of null means all. */
export default function OptionFilterChip({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <FilterChip
        hasMenu
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={[{ value: null, label: t('common.all') }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
