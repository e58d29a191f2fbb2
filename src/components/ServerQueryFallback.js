import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errorMessage';
import { spacing } from '../theme';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

/** The offline, error or loading state of a useServerQuery result that has no data. */
export default function ServerQueryFallback({
  query,
  offlineMessage,
  isCompact,
  skeletonStyle,
}) {
  const { t } = useTranslation();
  const { isOnline, error, refetch } = query;

  if (!isOnline) {
    return (
      <ErrorState
        isCompact={isCompact}
        icon="cloud-off-outline"
        tone="warning"
        message={offlineMessage}
        onRetry={refetch}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        isCompact={isCompact}
        message={getErrorMessage(error, t)}
        onRetry={refetch}
      />
    );
  }
  return <SkeletonRows style={[styles.skeleton, skeletonStyle]} />;
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, margin: spacing.lg },
});
