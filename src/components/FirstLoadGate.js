import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import ServerQueryFallback from './ServerQueryFallback';

/** Shows skeleton rows, or the sync error, in place of `children` until the cache is filled. */
export default function FirstLoadGate({ skeletonStyle, children }) {
  const { t } = useTranslation();
  const { isFirstLoad, isOnline, syncError, refresh } = useSyncStatus();

  if (!isFirstLoad) {
    return children;
  }
  return (
    <ServerQueryFallback
      query={{ isOnline, error: syncError, refetch: refresh }}
      offlineMessage={t('common.sync.firstLoadOffline')}
      skeletonStyle={skeletonStyle}
    />
  );
}
