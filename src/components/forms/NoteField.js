import { useTranslation } from 'react-i18next';

import TextField from './TextField';

/** The optional `note` at the end of a form. */
export default function NoteField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="note"
      label={t('common.note')}
      placeholder={t('forms.notePlaceholder')}
      isLabelHidden
      multiline
      {...fieldProps}
    />
  );
}
