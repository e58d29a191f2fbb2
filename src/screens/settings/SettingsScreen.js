import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '../../components/Screen';
import AccountSection from '../../components/settings/AccountSection';
import CompanySection from '../../components/settings/CompanySection';
import DataSection from '../../components/settings/DataSection';
import DeviceSection from '../../components/settings/DeviceSection';
import ProfileSection from '../../components/settings/ProfileSection';
import { usePermissions } from '../../hooks/usePermissions';
import { selectMember } from '../../store/selectors/company';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const { canManageCompany } = usePermissions();

  return (
    <Screen title={t('common.routes.Settings')} isScrollable>
      <ProfileSection member={member} />
      <CompanySection member={member} />
      <DeviceSection />
      {canManageCompany && <DataSection />}
      <AccountSection member={member} />
    </Screen>
  );
}
