import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errorMessage';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { spacing } from '../theme';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

/** Shows skeleton rows, or the sync error, in place of `children` until the cache is filled. */
export default function FirstLoadGate({ skeletonStyle, children }) {
  const { t } = useTranslation();
  const { isFirstLoad, isOnline, syncError, refresh } = useSyncStatus();

  if (!isFirstLoad) {
    return children;
  }
  if (!isOnline) {
    return (
      <ErrorState
        icon="cloud-off-outline"
        tone="warning"
        message={t('common.sync.firstLoadOffline')}
        onRetry={refresh}
      />
    );
  }
  if (syncError) {
    return (
      <ErrorState message={getErrorMessage(syncError, t)} onRetry={refresh} />
    );
  }
  return <SkeletonRows style={[styles.skeleton, skeletonStyle]} />;
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, margin: spacing.lg },
});
