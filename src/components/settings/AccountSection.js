import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../hooks/useConfirm';
import { useServerAction } from '../../hooks/useServerAction';
import { selectUnsyncedCount } from '../../store/queueSlice';
import { signOut, signOutOnAllDevices } from '../../store/sessionThunks';
import SettingsSection from './SettingsSection';

export default function AccountSection({ member }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsyncedCount = useSelector(selectUnsyncedCount);

  const signOutAction = useServerAction(() => dispatch(signOut()));
  const signOutAllAction = useServerAction(() =>
    dispatch(signOutOnAllDevices()),
  );

  async function confirmSignOut(key, action) {
    const paragraphs = [t(`settings.${key}.message`)];
    if (unsyncedCount > 0) {
      paragraphs.push(
        t('settings.signOutUnsynced', {
          count: unsyncedCount,
          email: member.email,
        }),
      );
    }
    const isConfirmed = await confirm({
      title: t(`settings.${key}.title`),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.onPress();
    }
  }

  return (
    <SettingsSection
      title={t('settings.account')}
      rows={[
        {
          icon: 'logout',
          tone: 'error',
          title: t('settings.signOut.label'),
          isLoading: signOutAction.isLoading,
          onPress: () => confirmSignOut('signOut', signOutAction),
        },
        {
          icon: 'cellphone-remove',
          tone: 'error',
          title: t('settings.signOutAll.label'),
          subtitle: t('settings.signOutAll.hint'),
          isLoading: signOutAllAction.isLoading,
          onPress: () => confirmSignOut('signOutAll', signOutAllAction),
        },
      ]}
    />
  );
}
