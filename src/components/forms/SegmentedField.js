import { useFormField } from '../../hooks/useFormField';
import FieldFrame from './FieldFrame';
import SegmentedControl from './SegmentedControl';

export default function SegmentedField({
  name,
  label,
  isLabelHidden = false,
  hint,
  onValueChange,
  ...controlProps
}) {
  const field = useFormField(name, onValueChange);
  return (
    <FieldFrame field={field} label={!isLabelHidden && label} hint={hint}>
      <SegmentedControl
        label={label}
        value={field.value}
        onChange={field.setValue}
        {...controlProps}
      />
    </FieldFrame>
  );
}
