import { useState } from 'react';

import { useFormField } from '../../hooks/useFormField';
import OptionSheet from './OptionSheet';
import PickerButton from './PickerButton';

/** One of `options`, as in OptionSheet. Other props go to PickerButton. */
export default function SelectField({
  name,
  label,
  options,
  onValueChange,
  ...buttonProps
}) {
  const field = useFormField(name, onValueChange);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        field={field}
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
