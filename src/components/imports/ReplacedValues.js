import { useTranslation } from 'react-i18next';

import { useImportValueFormat } from '../../hooks/imports/useImportValueFormat';
import AppText from '../AppText';

/** A line for each stored value that `row` changes. */
export default function ReplacedValues({ row }) {
  const { t } = useTranslation();
  const formatValue = useImportValueFormat();
  return Object.entries(row.replacedValues).map(([fieldName, oldValue]) => (
    <AppText key={fieldName} variant="secondaryBold" tone="info">
      {t('imports.replacedValue', {
        label: t(`imports.fields.${fieldName}`),
        oldValue: formatValue(fieldName, oldValue),
        newValue: formatValue(fieldName, row[fieldName]),
      })}
    </AppText>
  ));
}
