import NumberInput from './NumberInput';
import TextField from './TextField';

export default function NumberField(fieldProps) {
  return <TextField Input={NumberInput} {...fieldProps} />;
}
