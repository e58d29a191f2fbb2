import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/connectionSlice';
import EmptyState from '../EmptyState';
import FirstLoadGate from '../FirstLoadGate';
import Screen from '../Screen';
import ServerQueryFallback from '../ServerQueryFallback';

/** The loading, offline, error or not-found screen of a useOrder result that has no order. */
export default function OrderFallback({ isLoading, error, refetch }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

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
