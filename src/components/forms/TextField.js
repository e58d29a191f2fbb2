import { useFormField } from '../../hooks/useFormField';
import BoxInput from './BoxInput';
import FieldFrame from './FieldFrame';

const MULTILINE_PROPS = {
  returnKeyType: 'default',
  submitBehavior: 'newline',
};

/** With `isLabelHidden`, `label` is only the accessibility label. Other props go to `Input`. */
export default function TextField({
  name,
  label,
  isLabelHidden = false,
  hint,
  onValueChange,
  Input = BoxInput,
  style,
  ...inputProps
}) {
  const field = useFormField(name, onValueChange);
  return (
    <FieldFrame
      field={field}
      label={!isLabelHidden && label}
      hint={hint}
      style={style}
    >
      <Input
        label={label}
        {...field.inputProps}
        {...(inputProps.multiline && MULTILINE_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
