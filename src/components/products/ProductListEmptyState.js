import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { hasFacetFilter } from '../../utils/productFilters';
import EmptyState from '../EmptyState';
import NoResults from '../NoResults';

/** Explains why the product list has no rows. */
export default function ProductListEmptyState({
  hasProducts,
  query,
  filters,
  onClearQuery,
  onClearFilters,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageCompany } = usePermissions();

  if (!hasProducts) {
    return (
      <EmptyState
        title={t('products.empty.title')}
        message={t('products.empty.message')}
        action={{
          icon: 'plus',
          label: t('products.empty.action'),
          onPress: () => navigation.navigate('ProductForm'),
        }}
        link={
          canManageCompany && {
            label: t('common.importSpreadsheet'),
            onPress: () => navigation.navigate('Import', { type: 'products' }),
          }
        }
      />
    );
  }
  if (query.trim()) {
    return <NoResults query={query} onClear={onClearQuery} />;
  }
  if (hasFacetFilter(filters) || filters.scope === 'archived') {
    return <NoResults onClear={onClearFilters} />;
  }
  if (filters.scope === 'lowStock') {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={t('products.noLowStock.title')}
        message={t('products.noLowStock.message')}
        action={{
          variant: 'secondary',
          label: t('products.noLowStock.action'),
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="archive-outline"
      title={t('products.allArchived.title')}
      message={t('products.allArchived.message')}
    />
  );
}
