import StepperInput from './StepperInput';
import TextField from './TextField';

export default function Stepper(fieldProps) {
  return <TextField Input={StepperInput} {...fieldProps} />;
}
