import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { spacing } from '../theme';
import Banner from './Banner';
import ToastAnchor from './ToastAnchor';

// Every online write is pending briefly; the delay keeps the banner from flashing.
const PENDING_DELAY_MS = 3000;

function useIsQueueDelayed(hasPendingWrites) {
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    if (!hasPendingWrites) {
      setIsDelayed(false);
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsDelayed(true), PENDING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasPendingWrites]);
  return hasPendingWrites && isDelayed;
}

function getFailureNotice({ failedCount, hasUnreadableWrites }, t) {
  if (failedCount === 0 && !hasUnreadableWrites) {
    return null;
  }
  const message =
    failedCount > 0
      ? t('common.sync.failedCount', { count: failedCount })
      : t('common.sync.unreadable');
  return { tone: 'error', icon: 'alert-circle-outline', message };
}

function getConnectionNotice(
  { isOnline, syncError, pendingCount },
  t,
  offlineMessage,
) {
  if (!isOnline) {
    const message =
      pendingCount > 0
        ? t('common.sync.offlinePending', { count: pendingCount })
        : t('common.sync.offline');
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      message: offlineMessage ?? message,
    };
  }
  if (syncError) {
    return {
      tone: 'warning',
      icon: 'cloud-alert-outline',
      message: offlineMessage ?? t('common.sync.unreachable'),
    };
  }
  return null;
}

function getPendingNotice({ pendingCount }, t) {
  return {
    tone: 'info',
    icon: 'cloud-sync-outline',
    message: t('common.sync.pendingCount', { count: pendingCount }),
  };
}

/**
 * Reports offline, pending and failed work, and opens the queue. A screen whose changes are not
 * queued passes `offlineMessage` in place of "Your work is saved on this device".
 */
export default function SyncBanner({ offlineMessage, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isQueueScreen = useRoute().name === 'Queue';
  const { isWide } = useLayout();
  const syncStatus = useSyncStatus();
  const isQueueDelayed = useIsQueueDelayed(syncStatus.pendingCount > 0);

  const connectionNotice = getConnectionNotice(syncStatus, t, offlineMessage);
  const notices = isQueueScreen
    ? [connectionNotice]
    : [
        getFailureNotice(syncStatus, t),
        connectionNotice,
        isQueueDelayed && getPendingNotice(syncStatus, t),
      ];
  const notice = notices.find(Boolean);
  // FirstLoadGate reports a connection problem before the first sync.
  if (!notice || (syncStatus.isFirstLoad && notice === connectionNotice)) {
    return null;
  }
  return (
    <ToastAnchor>
      <Banner
        {...notice}
        onPress={isQueueScreen ? undefined : () => navigation.navigate('Queue')}
        style={style ?? (isWide ? styles.inset : styles.fullWidth)}
      />
    </ToastAnchor>
  );
}

const styles = StyleSheet.create({
  fullWidth: { borderRadius: 0 },
  inset: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
