import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import NoResults from '../NoResults';
import SkeletonRows from '../SkeletonRows';

/** Explains why the order list has no rows. `paging` is the result of useOrderList. */
export default function OrderListEmptyState({
  kind,
  scope,
  query,
  paging,
  onAdd,
  onClearQuery,
  onClearScope,
}) {
  const { t } = useTranslation();

  if (paging.isLoadingMore) {
    return <SkeletonRows style={styles.skeleton} />;
  }
  if (paging.error) {
    return (
      <ErrorState
        message={t('common.olderRecordsError')}
        onRetry={paging.loadMore}
      />
    );
  }
  if (query.trim()) {
    return <NoResults query={query} onClear={onClearQuery} />;
  }
  if (scope !== 'all') {
    return (
      <EmptyState
        icon={scope === 'unpaid' ? 'check' : 'file-document-outline'}
        tone={scope === 'unpaid' ? 'success' : undefined}
        title={t(`orders.noOrders.${scope}`)}
        action={{
          variant: 'secondary',
          label: t('orders.showAll'),
          onPress: onClearScope,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={kind === 'sale' ? 'tag-outline' : 'cart-outline'}
      title={t(`orders.${kind}.emptyTitle`)}
      message={t(`orders.${kind}.emptyMessage`)}
      action={{
        icon: 'plus',
        label: t(`orders.${kind}.emptyAction`),
        onPress: onAdd,
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, margin: spacing.lg },
});
