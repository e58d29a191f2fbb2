import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import QueueList from '../../components/queue/QueueList';
import Screen from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectQueueRows } from '../../store/queueRows';

export default function QueueScreen() {
  const { t } = useTranslation();
  const rows = useSelector(selectQueueRows);
  const { isOnline, syncError, hasUnreadableWrites, refresh } = useSyncStatus();
  const { refreshing, onRefresh } = usePullToRefresh(refresh);
  const syncButton = {
    icon: 'sync',
    variant: 'secondary',
    label: t('queue.syncNow'),
    isLoading: refreshing,
    onPress: onRefresh,
  };

  if (rows.length === 0 && !hasUnreadableWrites) {
    return (
      <Screen title={t('queue.title')}>
        {isOnline && !syncError ? (
          <EmptyState
            icon="check"
            tone="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        ) : (
          <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            title={t('queue.offlineEmptyTitle')}
            message={t('queue.offlineEmptyMessage')}
            action={syncButton}
          />
        )}
      </Screen>
    );
  }

  const hasPendingRows = rows.some(({ section }) => section === 'pending');
  return (
    <Screen
      title={t('queue.title')}
      footerButtons={[hasPendingRows && syncButton]}
    >
      <QueueList
        rows={rows}
        header={
          hasUnreadableWrites && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={t('queue.unreadable')}
            />
          )
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
