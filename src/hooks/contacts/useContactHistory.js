import { useSelector } from 'react-redux';

import { selectContactFinanceEntries } from '../../store/selectors/finance';
import { selectContactOrders } from '../../store/selectors/orders';
import { usePagedHistory } from '../usePagedHistory';

const SELECTORS_BY_RESOURCE = {
  orders: selectContactOrders,
  financeEntries: selectContactFinanceEntries,
};

/** usePagedHistory for a contact's 'orders' or 'financeEntries'. */
export function useContactHistory(contactId, resource) {
  const cachedRecords = useSelector(state =>
    SELECTORS_BY_RESOURCE[resource](state, contactId),
  );
  return usePagedHistory({ resource, filters: { contactId }, cachedRecords });
}
