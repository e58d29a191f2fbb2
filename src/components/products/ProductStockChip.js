import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsLowStock, selectOnHandQty } from '../../store/selectors/stock';
import { isPositive } from '../../utils/decimal';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';

/** The product's most urgent status, or nothing when it is synced and well stocked. */
export default function ProductStockChip({ product }) {
  const { t } = useTranslation();
  const onHandQty = useSelector(state => selectOnHandQty(state, product.id));
  const isLowStock = useSelector(state => selectIsLowStock(state, product.id));

  if (product.syncStatus) {
    return <SyncStatusChip status={product.syncStatus} />;
  }
  if (product.archived) {
    return <StatusChip label={t('common.archived')} tone="secondary" />;
  }
  if (!isPositive(onHandQty)) {
    return <StatusChip label={t('products.outOfStock')} tone="error" />;
  }
  return isLowStock ? (
    <StatusChip label={t('products.lowStock')} tone="warning" />
  ) : null;
}
