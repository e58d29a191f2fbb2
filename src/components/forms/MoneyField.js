import { useFormat } from '../../hooks/useFormat';
import { formatMoneyInput } from '../../utils/numberInput';
import MoneyInput from './MoneyInput';
import TextField from './TextField';

/** An amount in the company's currency. `unit` ('sheet' or 'm2') makes it a unit price. */
export default function MoneyField({ unit, ...fieldProps }) {
  const { currencySymbol, formatUnit } = useFormat();
  return (
    <TextField
      Input={MoneyInput}
      prefix={currencySymbol}
      suffix={unit && `/ ${formatUnit(unit, 1)}`}
      placeholder={formatMoneyInput(0)}
      {...fieldProps}
    />
  );
}
