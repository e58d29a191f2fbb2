import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useScreenPlacement } from '../../hooks/useScreenPlacement';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectMember, selectToday } from '../../store/selectors/company';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Avatar from '../Avatar';
import CostMaskToggle from '../CostMaskToggle';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Logo from '../Logo';
import PanePattern from '../PanePattern';
import Touchable from '../Touchable';

const ICONS_BY_SYNC_STATE = {
  offline: 'cloud-off-outline',
  notSynced: 'cloud-alert-outline',
  syncing: 'cloud-sync-outline',
  upToDate: 'cloud-check-outline',
};

function getSyncState(status) {
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.syncError || status.failedCount > 0) {
    return 'notSynced';
  }
  return status.isFirstLoad || status.pendingCount > 0 ? 'syncing' : 'upToDate';
}

function StatusLine() {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const today = useSelector(selectToday);
  const syncState = getSyncState(useSyncStatus());
  return (
    <View style={styles.statusLine}>
      <Icon
        name={ICONS_BY_SYNC_STATE[syncState]}
        size={14}
        tone="onBrandSecondary"
      />
      <AppText variant="secondary" tone="onBrandSecondary" style={styles.fill}>
        {joinDetails([t(`home.sync.${syncState}`), formatWeekdayDate(today)])}
      </AppText>
    </View>
  );
}

/** When wide, the sidebar has the logo, the member and the menu. */
export default function HomeHeader({ columnStyle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isNarrow, isWide } = useLayout();
  const { openMenu } = useScreenPlacement();
  const member = useSelector(selectMember);

  if (!member) {
    return null;
  }
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <PanePattern height={170} style={styles.pattern} />
      <View style={[columnStyle, styles.bar]}>
        {!isWide && <Logo />}
        <View style={styles.fill}>
          <AppText
            role="heading"
            variant={isWide ? 'title' : 'heading'}
            tone="onBrand"
            numberOfLines={1}
          >
            {member.companyName}
          </AppText>
          <StatusLine />
        </View>
        <View style={styles.actions}>
          <CostMaskToggle tone="onBrand" />
          {!isWide && !isNarrow && (
            <Touchable
              label={t('home.account')}
              onPress={() => navigation.navigate('Settings')}
              style={styles.avatar}
            >
              <Avatar name={member.name || member.email} size={34} />
            </Touchable>
          )}
          {!isWide && (
            <IconButton
              icon="menu"
              tone="onBrand"
              label={t('common.menu')}
              onPress={openMenu}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { overflow: 'hidden' },
  pattern: { right: spacing.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', marginRight: -10 },
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
