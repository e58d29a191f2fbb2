import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import MemberCard from '../../components/team/MemberCard';
import RoleField from '../../components/team/RoleField';
import { useActivationButton } from '../../hooks/team/useActivationButton';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { updateMember } from '../../store/companyThunks';
import { selectMember } from '../../store/selectors/company';
import { selectMemberById } from '../../store/selectors/team';
import { buildTextRule } from '../../utils/validation';

const schema = { name: buildTextRule() };

export default function MemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const member = useSelector(state =>
    selectMemberById(state, route.params.memberId),
  );
  const activationButton = useActivationButton(member);
  const isSelf = useSelector(state => selectMember(state)?.id === member.id);

  function confirmOwnDemotion() {
    return confirm({
      title: t('team.demote.title'),
      message: t('team.demote.message'),
      confirmLabel: t('team.demote.label'),
      isDestructive: true,
    });
  }

  async function saveMember(values) {
    if (isSelf && values.role !== 'owner' && !(await confirmOwnDemotion())) {
      return { isIncomplete: true };
    }
    return dispatch(updateMember(member.id, values));
  }

  const form = useForm({
    initialValues: { name: member.name, role: member.role },
    schema,
    onSubmit: saveMember,
    onCompleted: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t('team.memberTitle')}
      offlineMessage={t('team.offline')}
    >
      <MemberCard member={member} />
      <Card isPadded>
        <TextField name="name" label={t('team.name')} autoCapitalize="words" />
      </Card>
      <RoleField />
      {!isSelf && <Button variant="secondary" {...activationButton} />}
    </FormScreen>
  );
}
