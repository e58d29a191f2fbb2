import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProductById } from '../../store/selectors/products';
import { selectWarehouses } from '../../store/selectors/warehouses';
import { MOVEMENT_CATEGORIES } from '../../utils/movementFilters';
import FilterBar from '../FilterBar';
import FilterChip from '../FilterChip';
import ProductPickerSheet from '../forms/ProductPickerSheet';
import OptionFilterChip from '../OptionFilterChip';

export default function MovementFilterBar({ filters, onChange, style }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const warehouses = useSelector(selectWarehouses);
  const product = useSelector(state =>
    selectProductById(state, filters.productId),
  );
  const changeFilters = changes => onChange({ ...filters, ...changes });

  return (
    <>
      <FilterBar style={style}>
        {warehouses.length > 1 && (
          <OptionFilterChip
            label={t('forms.warehouse')}
            options={warehouses.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={filters.warehouseId}
            onChange={warehouseId => changeFilters({ warehouseId })}
          />
        )}
        <OptionFilterChip
          label={t('stock.filters.type')}
          options={MOVEMENT_CATEGORIES.map(value => ({
            value,
            label: t(`stock.categories.${value}`),
          }))}
          value={filters.category}
          onChange={category => changeFilters({ category })}
        />
        {product ? (
          <FilterChip
            isSelected
            isRemovable
            label={product.name}
            onPress={() => changeFilters({ productId: null })}
          />
        ) : (
          <FilterChip
            hasMenu
            label={t('stock.filters.product')}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </FilterBar>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        canAdd={false}
        warehouseId={filters.warehouseId}
        onSelect={({ id }) => changeFilters({ productId: id })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
