import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/connectionSlice';
import { useGetLastPricesQuery } from '../../store/endpoints/lastPrices';
import { selectContactById } from '../../store/selectors/contacts';
import { selectContactOrders } from '../../store/selectors/orders';
import { mergeLastPrices } from '../../utils/lastPrices';

/** Returns the contact's last prices by product id: from the cache, and online from all history. */
export function useLastPrices(contactId) {
  const isOnline = useSelector(selectIsOnline);
  const contact = useSelector(state => selectContactById(state, contactId));
  const orders = useSelector(state => selectContactOrders(state, contactId));
  const { currentData } = useGetLastPricesQuery(contactId, {
    skip: !isOnline || !contact || contact.isLocal,
  });
  return useMemo(
    () => mergeLastPrices(orders, currentData?.results),
    [orders, currentData],
  );
}
