import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectInitialCountWarehouseId } from '../../store/selectors/stockCounts';
import { selectWarehouseById } from '../../store/selectors/warehouses';

/** Returns the route's CountScope, which is also the params of the other count routes. */
export function useCountScope() {
  const params = useRoute().params ?? {};
  const { productId, failedClientId } = params;
  const suggestedId = useSelector(state =>
    selectInitialCountWarehouseId(state, params),
  );
  // The suggestion follows the stock, but an open count must not change its warehouse.
  const [initialId, setInitialId] = useState(suggestedId);
  if (!initialId && suggestedId) {
    setInitialId(suggestedId);
  }
  const warehouseId = params.warehouseId ?? initialId;

  const warehouseName = useSelector(
    state => selectWarehouseById(state, warehouseId)?.name,
  );
  const scope = useMemo(
    () => ({ warehouseId, productId, failedClientId }),
    [warehouseId, productId, failedClientId],
  );
  return { scope, warehouseName };
}
