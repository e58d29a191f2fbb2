import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/useFormField';
import FilterChip from '../FilterChip';
import BoxInput from './BoxInput';
import FieldFrame from './FieldFrame';
import PresetChips from './PresetChips';

/**
 * `presets` ({ value, label }) as chips, and an Other chip that shows an input for any value.
 * With `isOptional`, pressing the selected chip clears the field.
 */
export default function PresetField({
  name,
  label,
  presets,
  isOptional = false,
  onValueChange,
  Input = BoxInput,
  ...inputProps
}) {
  const { t } = useTranslation();
  const field = useFormField(name, onValueChange);
  const [isOtherSelected, setIsOtherSelected] = useState(false);
  const isPresetValue = presets.some(preset => preset.value === field.value);
  const hasInput = isOtherSelected || (Boolean(field.value) && !isPresetValue);
  const selectedValue = hasInput ? null : field.value;

  function selectPreset({ value }) {
    setIsOtherSelected(false);
    field.setValue(isOptional && value === selectedValue ? '' : value);
  }

  function selectOther() {
    setIsOtherSelected(true);
    if (!hasInput) {
      field.setValue('');
    }
  }

  return (
    <FieldFrame field={field} label={label}>
      <PresetChips
        label={t('forms.presets', { label })}
        presets={presets}
        value={selectedValue}
        onSelect={selectPreset}
      >
        <FilterChip
          label={t('forms.other')}
          isSelected={hasInput}
          onPress={selectOther}
        />
      </PresetChips>
      {hasInput && (
        <Input
          label={label}
          autoFocus={isOtherSelected}
          onFocus={selectOther}
          {...field.inputProps}
          {...inputProps}
        />
      )}
    </FieldFrame>
  );
}
