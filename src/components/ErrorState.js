import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

export default function ErrorState({ onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadError')}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
