import { useTranslation } from 'react-i18next';

import FieldRow from '../forms/FieldRow';
import MoneyField from '../forms/MoneyField';
import TextField from '../forms/TextField';
import { DONE_KEY_PROPS, getLineLabelProps } from './lineFields';

export default function LineExtraFields({ index }) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <MoneyField
        name={`lines.${index}.extraAmount`}
        {...getLineLabelProps(t('orderForm.extraAmount'), index, t)}
      />
      <TextField
        name={`lines.${index}.note`}
        placeholder={t('forms.optional')}
        {...getLineLabelProps(t('common.note'), index, t)}
        {...DONE_KEY_PROPS}
      />
    </FieldRow>
  );
}
