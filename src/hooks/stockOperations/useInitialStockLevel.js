import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectProductById } from '../../store/selectors/products';
import { selectInitialWarehouseId } from '../../store/selectors/warehouseStock';

/** Returns the { product, productId, warehouseId } that the route's params preselect. */
export function useInitialStockLevel() {
  const params = useRoute().params ?? {};
  const product = useSelector(state =>
    selectProductById(state, params.productId),
  );
  const warehouseId = useSelector(state =>
    selectInitialWarehouseId(state, params),
  );
  return { product, productId: product?.id ?? null, warehouseId };
}
