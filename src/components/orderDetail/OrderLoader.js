import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessage';
import { useOrder } from '../../hooks/orderDetail/useOrder';
import { spacing } from '../../theme';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import FirstLoadGate from '../FirstLoadGate';
import Screen from '../Screen';
import SkeletonRows from '../SkeletonRows';

function LoadState({ isLoading, error, refetch }) {
  const { t } = useTranslation();

  if (isLoading) {
    return <SkeletonRows style={styles.skeleton} />;
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error, t)} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon="help"
      title={t('orderDetail.missing.title')}
      message={t('orderDetail.missing.message')}
    />
  );
}

/** Renders <Content order products /> once the order has loaded, and its load state until then. */
export default function OrderLoader({ orderId, Content }) {
  const { t } = useTranslation();
  const { order, products, ...loadState } = useOrder(orderId);

  if (order) {
    return <Content key={orderId} order={order} products={products} />;
  }
  return (
    <Screen title={t('orderDetail.order')}>
      <FirstLoadGate>
        <LoadState {...loadState} />
      </FirstLoadGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { margin: spacing.lg },
});
