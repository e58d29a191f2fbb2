import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { ErrorCode } from '../../api/apiError';
import { selectCachedTable, selectIsFirstLoad } from '../../store/cacheSlice';
import { selectIsOnline } from '../../store/connectionSlice';
import { useGetOrderQuery } from '../../store/endpoints/order';
import { selectLineProducts } from '../../store/selectors/orderDetail';
import { selectOrderById } from '../../store/selectors/orders';
import { selectUncachedRecords } from '../../store/selectors/records';
import { getRecord } from '../../store/table';
import { isOrderOpen } from '../../utils/orders';

function selectNeedsRequest(state, orderId) {
  // A draft whose deletion is queued is still in the cached table.
  return (
    !selectIsFirstLoad(state) &&
    !selectOrderById(state, orderId) &&
    !getRecord(selectCachedTable(state, 'orders'), orderId)
  );
}

/** Returns an order and its products by id, from the bounded cache or else from the server. */
export function useOrder(orderId) {
  const needsRequest = useSelector(state => selectNeedsRequest(state, orderId));
  const { currentData, error, isFetching, refetch } = useGetOrderQuery(
    orderId,
    { skip: !needsRequest },
  );
  const isOnline = useSelector(selectIsOnline);
  const shouldRetry = isOnline && error?.code === ErrorCode.NETWORK;
  useEffect(() => {
    if (shouldRetry) {
      refetch();
    }
  }, [shouldRetry, refetch]);

  const isDeleted = error?.status === 404;
  const fetchedOrders = useMemo(() => [currentData], [currentData]);
  const currentOrder = useSelector(state =>
    currentData && !isDeleted
      ? selectUncachedRecords(state, 'orders', fetchedOrders)[0]
      : selectOrderById(state, orderId),
  );

  // A sync can prune a settled order. Its last version keeps an open form mounted meanwhile.
  const [lastOrder, setLastOrder] = useState(currentOrder);
  if (currentOrder && currentOrder !== lastOrder) {
    setLastOrder(currentOrder);
  }
  const isPrunable = lastOrder?.id === orderId && !isOrderOpen(lastOrder);
  const order =
    currentOrder ?? (isPrunable && isFetching ? lastOrder : undefined);

  const products = useSelector(
    state => selectLineProducts(state, order?.lines),
    shallowEqual,
  );
  // The server's answer can precede the sync that delivers a new product.
  const hasProducts = Object.values(products).every(Boolean);

  return {
    order: hasProducts ? order : undefined,
    products,
    isLoading: isFetching || !hasProducts,
    error: isDeleted || isFetching ? undefined : error,
    refetch,
  };
}
