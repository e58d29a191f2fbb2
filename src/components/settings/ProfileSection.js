import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useForm } from '../../hooks/useForm';
import { updateMember } from '../../store/companyThunks';
import { buildTextRule } from '../../utils/validation';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';
import IconButton from '../IconButton';
import MemberCard from '../team/MemberCard';

const schema = { name: buildTextRule() };

function NameSheet({ member, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: { name: member.name },
    schema,
    onSubmit: values => dispatch(updateMember(member.id, values)),
    onCompleted: onClose,
  });

  return (
    <FormSheet form={form} title={t('settings.editName')} onClose={onClose}>
      <TextField
        name="name"
        label={t('auth.setup.memberName')}
        hint={t('auth.setup.memberNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
      />
    </FormSheet>
  );
}

export default function ProfileSection({ member }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <MemberCard
        member={member}
        trailing={
          <IconButton
            icon="pencil-outline"
            tone="info"
            label={t('settings.editName')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isEditing && (
        <NameSheet member={member} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
