import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateMember } from '../../store/companyThunks';
import { getMemberStatus } from '../../utils/members';
import { showToast } from '../../utils/toast';
import { useConfirm } from '../useConfirm';
import { useServerAction } from '../useServerAction';

const ACTION_BY_STATUS = {
  active: 'deactivate',
  invited: 'withdraw',
  deactivated: 'reactivate',
};

/** Returns the Button props that toggle `member.active`. */
export function useActivationButton(member) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const action = ACTION_BY_STATUS[getMemberStatus(member)];
  const { name } = member;

  const { isLoading, onPress: toggleActive } = useServerAction(async () => {
    await dispatch(updateMember(member.id, { active: !member.active }));
    showToast({ message: t(`team.${action}.done`, { name }) });
  });

  async function confirmDeactivation() {
    const isConfirmed = await confirm({
      title: t(`team.${action}.title`, { name }),
      message: t(`team.${action}.message`),
      confirmLabel: t(`team.${action}.label`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await toggleActive();
    }
  }

  return {
    label: t(`team.${action}.label`),
    isLoading,
    onPress: member.active ? confirmDeactivation : toggleActive,
  };
}
