import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import {
  selectActiveProducts,
  selectFacetValues,
  selectProductCount,
} from '../../store/selectors/products';
import { selectLowStockProducts } from '../../store/selectors/stock';
import {
  DEFAULT_PRODUCT_FILTERS,
  hasFacetFilter,
  PRODUCT_FACETS,
} from '../../utils/productFilters';
import FilterBar from '../FilterBar';
import FilterChip from '../FilterChip';
import OptionFilterChip from '../OptionFilterChip';

function FacetChip({ facet, value, onChange }) {
  const { t } = useTranslation();
  const { formatGlassType, formatThickness } = useFormat();
  const facetValues = useSelector(state => selectFacetValues(state, facet));
  const formatters = {
    thicknessMm: formatThickness,
    glassType: formatGlassType,
    category: String,
  };

  if (facetValues.length === 0) {
    return null;
  }
  const options = facetValues.map(facetValue => ({
    value: facetValue,
    label: formatters[facet](facetValue),
  }));
  return (
    <OptionFilterChip
      label={t(`products.fields.${facet}`)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function ProductFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const productCount = useSelector(selectProductCount);
  const activeCount = useSelector(state => selectActiveProducts(state).length);
  const lowStockCount = useSelector(
    state => selectLowStockProducts(state).length,
  );

  function toggleScope(scope) {
    onChange({ ...filters, scope: filters.scope === scope ? 'all' : scope });
  }

  return (
    <FilterBar>
      <FilterChip
        label={`${t('common.all')} ${formatNumber(activeCount)}`}
        isSelected={filters.scope === 'all' && !hasFacetFilter(filters)}
        onPress={() => onChange(DEFAULT_PRODUCT_FILTERS)}
      />
      <FilterChip
        label={`${t('products.lowStock')} ${formatNumber(lowStockCount)}`}
        isSelected={filters.scope === 'lowStock'}
        onPress={() => toggleScope('lowStock')}
      />
      {PRODUCT_FACETS.map(facet => (
        <FacetChip
          key={facet}
          facet={facet}
          value={filters[facet]}
          onChange={value => onChange({ ...filters, [facet]: value })}
        />
      ))}
      {productCount > activeCount && (
        <FilterChip
          label={t('common.archived')}
          isSelected={filters.scope === 'archived'}
          onPress={() => toggleScope('archived')}
        />
      )}
    </FilterBar>
  );
}

export default memo(ProductFilterBar);
