import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectActiveWarehouses } from '../../store/selectors/warehouses';
import FilterBar from '../FilterBar';
import FilterChip from '../FilterChip';
import OptionSheet from '../forms/OptionSheet';

const FILTER_NAMES = ['all', 'uncounted', 'different'];

function WarehouseChip({ warehouses, warehouseId, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FilterChip
        hasMenu
        label={
          warehouses.find(({ id }) => id === warehouseId)?.name ??
          t('forms.warehouse')
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('forms.warehouse')}
        options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
        value={warehouseId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export default function CountFilterBar({
  scope,
  filterName,
  onFilterChange,
  onWarehouseChange,
}) {
  const { t } = useTranslation();
  const warehouses = useSelector(selectActiveWarehouses);
  const filterNames =
    filterName === 'invalid' ? ['all', 'invalid'] : FILTER_NAMES;

  return (
    <FilterBar>
      {warehouses.length > 1 && !scope.failedClientId && (
        <WarehouseChip
          warehouses={warehouses}
          warehouseId={scope.warehouseId}
          onChange={onWarehouseChange}
        />
      )}
      {!scope.productId &&
        filterNames.map(name => (
          <FilterChip
            key={name}
            label={t(`stockCount.filters.${name}`)}
            isSelected={name === filterName}
            onPress={() => onFilterChange(name)}
          />
        ))}
    </FilterBar>
  );
}
