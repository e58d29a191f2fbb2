import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Card from '../../components/Card';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import RoleField from '../../components/team/RoleField';
import { useForm } from '../../hooks/useForm';
import { inviteMember } from '../../store/companyThunks';
import { showToast } from '../../utils/toast';
import { buildEmailRule, buildTextRule } from '../../utils/validation';

const schema = {
  email: buildEmailRule(),
  name: buildTextRule({ isRequired: false, emptyValue: '' }),
};

export default function InvitationScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function sendInvitation(values) {
    await dispatch(inviteMember(values));
    showToast({ message: t('team.invite.done', { email: values.email }) });
  }

  const form = useForm({
    initialValues: { email: '', name: '', role: 'sales' },
    schema,
    onSubmit: sendInvitation,
    onCompleted: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('team.invite.title')}
      offlineMessage={t('team.offline')}
      buttons={[{ label: t('team.invite.submit') }]}
    >
      <Card isPadded>
        <TextField
          name="email"
          label={t('auth.signIn.email')}
          hint={t('team.invite.emailHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        <TextField
          name="name"
          label={t('team.name')}
          placeholder={t('forms.optional')}
          autoCapitalize="words"
        />
      </Card>
      <RoleField />
    </FormScreen>
  );
}
