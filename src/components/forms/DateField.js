import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import PickerButton from './PickerButton';

/** A date as 'YYYY-MM-DD'. Other props go to PickerButton. */
export default function DateField({
  name = 'date',
  minimumDate,
  maximumDate,
  onValueChange,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormat();
  const field = useFormField(name, onValueChange);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date) {
    setIsOpen(false);
    field.setValue(date);
  }

  return (
    <>
      <PickerButton
        field={field}
        label={t('forms.date')}
        text={formatDate(field.value)}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <DatePicker
          value={field.value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
