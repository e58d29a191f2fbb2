import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useActivationButton } from '../../hooks/team/useActivationButton';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { useLeaveForm } from '../../hooks/useLeaveForm';
import { updateMember } from '../../store/companyThunks';
import { selectMember } from '../../store/selectors/company';
import { selectMemberById } from '../../store/selectors/team';
import { showToast } from '../../utils/toast';
import { buildTextRule } from '../../utils/validation';
import Button from '../Button';
import Card from '../Card';
import FormScreen from '../forms/FormScreen';
import TextField from '../forms/TextField';
import MemberCard from './MemberCard';
import RoleField from './RoleField';

const schema = { name: buildTextRule() };

/** `ref` receives { leaveForm }, for a list that replaces the form without navigating. */
export default function MemberForm({ ref, memberId, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const member = useSelector(state => selectMemberById(state, memberId));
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
    // An unchanged field would undo what another owner saved meanwhile.
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => value !== form.formik.initialValues[name],
    );
    await dispatch(updateMember(member.id, Object.fromEntries(changedEntries)));
    showToast({ message: t('team.saved', { name: values.name }) });
  }

  const form = useForm({
    initialValues: { name: member.name, role: member.role },
    schema,
    onSubmit: saveMember,
    onCompleted: onSaved,
  });
  const leaveForm = useLeaveForm(form);
  useImperativeHandle(ref, () => ({ leaveForm }));

  // A detail pane stays mounted while another screen or device edits its member.
  const resetUnchangedForm = useEffectEvent(() => {
    if (!form.isDirty) {
      form.reset();
    }
  });
  useEffect(() => resetUnchangedForm(), [member.name, member.role]);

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
