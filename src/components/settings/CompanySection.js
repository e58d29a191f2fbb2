import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../hooks/useConfirm';
import { usePermissions } from '../../hooks/usePermissions';
import { useServerAction } from '../../hooks/useServerAction';
import { selectUnsyncedCount } from '../../store/queueSlice';
import { selectCompany } from '../../store/selectors/company';
import { refreshMemberships, switchCompany } from '../../store/sessionThunks';
import OptionSheet from '../forms/OptionSheet';
import SettingsSection from './SettingsSection';

export default function CompanySection({ member }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { canManageCompany } = usePermissions();
  const company = useSelector(selectCompany);
  const memberships = useSelector(state => state.session.members);
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [isChoosingCompany, setIsChoosingCompany] = useState(false);

  // Accepts invitations sent since sign-in. After a failure, the stored memberships remain.
  useEffect(() => {
    dispatch(refreshMemberships()).catch(() => {});
  }, [dispatch]);

  function confirmUnsyncedSwitch() {
    return confirm({
      title: t('settings.switchCompany'),
      message: t('settings.switchUnsynced', {
        count: unsyncedCount,
        company: member.companyName,
      }),
      confirmLabel: t('common.continue'),
    });
  }

  const switchAction = useServerAction(memberId =>
    dispatch(switchCompany(memberId)),
  );

  async function selectMembership(memberId) {
    const needsConfirmation = memberId !== member.id && unsyncedCount > 0;
    if (!needsConfirmation || (await confirmUnsyncedSwitch())) {
      await switchAction.onPress(memberId);
    }
  }

  const companyRow = { icon: 'storefront-outline', title: member.companyName };
  const editableCompanyRow = {
    ...companyRow,
    label: t('settings.companyForm.title'),
    subtitle: t('settings.companyHint'),
    onPress: () => navigation.navigate('CompanyForm'),
  };

  return (
    <>
      <SettingsSection
        title={t('settings.company')}
        rows={[
          canManageCompany && company ? editableCompanyRow : companyRow,
          memberships.length > 1 && {
            icon: 'swap-horizontal',
            title: t('settings.switchCompany'),
            isLoading: switchAction.isLoading,
            onPress: () => setIsChoosingCompany(true),
          },
        ]}
      />
      <OptionSheet
        isVisible={isChoosingCompany}
        title={t('settings.switchCompany')}
        options={memberships.map(({ id, companyName, role }) => ({
          value: id,
          label: companyName,
          subtitle: t(`common.roles.${role}`),
        }))}
        value={member.id}
        onSelect={selectMembership}
        onClose={() => setIsChoosingCompany(false)}
      />
    </>
  );
}
