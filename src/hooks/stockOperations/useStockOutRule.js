import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectIsOnline } from '../../store/connectionSlice';
import { selectProductById } from '../../store/selectors/products';
import { selectOnHandQty } from '../../store/selectors/stock';
import { exceedsRemainder } from '../../utils/area';
import { addCheck } from '../../utils/validation';
import { useFormat } from '../useFormat';

/**
 * Returns limitToStock(qtyRule, warehouseId), which extends qtyRule to refuse more than the stock
 * of the product in the sibling field `productId`. Offline, the cached stock may be outdated, so
 * the write is queued and the server decides.
 */
export function useStockOutRule() {
  const { t } = useTranslation();
  const { formatQty } = useFormat();
  const store = useStore();

  return function limitToStock(qtyRule, warehouseId) {
    return addCheck(qtyRule, (qty, { productId }) => {
      const product = selectProductById(store.getState(), productId);
      if (!product || !selectIsOnline(store.getState())) {
        return null;
      }
      const onHandQty = selectOnHandQty(
        store.getState(),
        productId,
        warehouseId,
      );
      return (
        exceedsRemainder(qty, onHandQty, product) &&
        t('stockOperations.onlyInStock', {
          qty: formatQty(onHandQty, product.unit),
        })
      );
    });
  };
}
