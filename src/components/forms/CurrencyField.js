import { useTranslation } from 'react-i18next';

import SelectField from './SelectField';

export default function CurrencyField(fieldProps) {
  const { t } = useTranslation();
  const options = Object.entries(
    t('auth.currencies', { returnObjects: true }),
  ).map(([value, name]) => ({ value, label: `${name} (${value})` }));

  return (
    <SelectField
      name="currency"
      label={t('auth.setup.currency')}
      variant="box"
      options={options}
      {...fieldProps}
    />
  );
}
