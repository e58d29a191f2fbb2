import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectWarehouseById } from '../../store/selectors/warehouses';
import { isPositive } from '../../utils/decimal';
import Banner from '../Banner';

/**
 * Warns that a stock-out exceeds `onHandQty`, and names the warehouse of `otherLevel`, if any.
 * The cached stock can be out of date, so only the server refuses the stock-out.
 */
export default function ShortageNotice({ onHandQty, otherLevel, unit }) {
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();
  const otherWarehouse = useSelector(state =>
    selectWarehouseById(state, otherLevel?.warehouseId),
  );
  const sentences = [
    t(isPositive(onHandQty) ? 'scan.shortage.some' : 'scan.shortage.none', {
      qty: formatQtyWithUnit(onHandQty, unit),
    }),
    otherWarehouse &&
      t('scan.shortage.elsewhere', {
        name: otherWarehouse.name,
        qty: formatQtyWithUnit(otherLevel.qty, unit),
      }),
  ];

  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
