import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** Without a `query`, it refers to the active filters. */
export default function NoResults({ query = '', onClear, ...emptyStateProps }) {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResults.title')}
      message={
        trimmedQuery
          ? t('common.noResults.query', { query: trimmedQuery })
          : t('common.noResults.filters')
      }
      action={{
        variant: 'secondary',
        label: t(trimmedQuery ? 'common.clearSearch' : 'common.clearFilters'),
        onPress: onClear,
      }}
      {...emptyStateProps}
    />
  );
}
