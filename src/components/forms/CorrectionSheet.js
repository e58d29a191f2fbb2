import { useTranslation } from 'react-i18next';

import { useWriteForm } from '../../hooks/useWriteForm';
import { buildNoteRule } from '../../utils/validation';
import AppText from '../AppText';
import FormSheet from './FormSheet';
import NoteField from './NoteField';

/** Confirms `correction`, {title, message, reasonHint?, confirmLabel, write}, with a reason. */
export default function CorrectionSheet({ correction, onClose }) {
  const { t } = useTranslation();
  const { title, message, reasonHint, confirmLabel, write } = correction;
  const form = useWriteForm({
    initialValues: { note: '' },
    schema: { note: buildNoteRule() },
    buildWrite: ({ note }) => ({
      ...write,
      payload: { ...write.payload, note },
    }),
    onSaved: onClose,
    isReopenable: false,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      buttons={[
        { label: t('forms.correction.keep'), onPress: onClose },
        { label: confirmLabel, variant: 'danger' },
      ]}
      onClose={onClose}
    >
      <AppText tone="secondary">{message}</AppText>
      <NoteField
        label={t('forms.correction.reason')}
        placeholder={t('forms.correction.reasonPlaceholder')}
        hint={reasonHint}
      />
    </FormSheet>
  );
}
