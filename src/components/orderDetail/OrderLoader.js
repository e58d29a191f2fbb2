import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOrder } from '../../hooks/orderDetail/useOrder';
import { selectIsOnline } from '../../store/connectionSlice';
import EmptyState from '../EmptyState';
import FirstLoadGate from '../FirstLoadGate';
import Screen from '../Screen';
import ServerQueryFallback from '../ServerQueryFallback';

/** Renders <Content order products /> once the order has loaded, and its load state until then. */
export default function OrderLoader({ orderId, Content }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { order, products, isLoading, error, refetch } = useOrder(orderId);

  if (order) {
    return <Content key={orderId} order={order} products={products} />;
  }
  return (
    <Screen title={t('orderDetail.order')}>
      <FirstLoadGate>
        {isLoading || error ? (
          <ServerQueryFallback
            query={{ isOnline, error, refetch }}
            offlineMessage={t('orderDetail.offline')}
          />
        ) : (
          <EmptyState
            icon="help"
            title={t('orderDetail.missing.title')}
            message={t('orderDetail.missing.message')}
          />
        )}
      </FirstLoadGate>
    </Screen>
  );
}
