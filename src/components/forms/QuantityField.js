import { useTranslation } from 'react-i18next';

import QuantityInput from './QuantityInput';
import TextField from './TextField';

/** A quantity of `product`. The form value is always in the product's unit. */
export default function QuantityField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      Input={QuantityInput}
      label={t('forms.quantity')}
      {...fieldProps}
    />
  );
}
