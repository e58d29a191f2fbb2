import { useFormField } from '../../hooks/useFormField';
import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';

export default function SwitchField({ name, onValueChange, ...rowProps }) {
  const field = useFormField(name, onValueChange);
  return (
    <FieldFrame field={field}>
      <SwitchRow value={field.value} onChange={field.setValue} {...rowProps} />
    </FieldFrame>
  );
}
