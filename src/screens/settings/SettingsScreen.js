import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Screen from '../../components/Screen';
import AccountSection from '../../components/settings/AccountSection';
import CompanySection from '../../components/settings/CompanySection';
import DataSection from '../../components/settings/DataSection';
import DeviceSection from '../../components/settings/DeviceSection';
import ProfileSection from '../../components/settings/ProfileSection';
import { useLayout } from '../../hooks/useLayout';
import { usePermissions } from '../../hooks/usePermissions';
import { selectMember } from '../../store/selectors/company';
import { sizes, spacing } from '../../theme';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const { canManageCompany } = usePermissions();
  const { hasDetailPane: hasColumns } = useLayout();
  const groupStyle = [styles.group, hasColumns && styles.column];

  return (
    <Screen
      title={t('common.routes.Settings')}
      isScrollable
      maxWidth={sizes.pageMaxWidth}
    >
      <View style={[styles.group, hasColumns && styles.columns]}>
        <View style={groupStyle}>
          <ProfileSection member={member} />
          <CompanySection member={member} />
          <DeviceSection />
        </View>
        <View style={groupStyle}>
          {canManageCompany && <DataSection />}
          <AccountSection member={member} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
