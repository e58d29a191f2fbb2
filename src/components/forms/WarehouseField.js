import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { preferenceChanged } from '../../store/preferencesSlice';
import { selectActiveWarehouses } from '../../store/selectors/warehouses';
import SelectField from './SelectField';

/**
 * With `isRemembered`, the selection becomes selectDefaultWarehouseId, which forms use as the
 * initial value. Other props go to SelectField.
 */
export default function WarehouseField({
  isRemembered = true,
  getSubtitle,
  onValueChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const warehouses = useSelector(selectActiveWarehouses);

  function handleValueChange(value) {
    if (isRemembered) {
      dispatch(preferenceChanged({ key: 'lastWarehouseId', value }));
    }
    onValueChange?.(value);
  }

  return (
    <SelectField
      name="warehouseId"
      label={t('forms.warehouse')}
      options={warehouses.map(warehouse => ({
        value: warehouse.id,
        label: warehouse.name,
        subtitle: getSubtitle?.(warehouse),
      }))}
      onValueChange={handleValueChange}
      {...fieldProps}
    />
  );
}
