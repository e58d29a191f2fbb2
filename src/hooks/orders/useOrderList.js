import { useSelector } from 'react-redux';

import {
  selectListedOrders,
  selectOrderSearchTextGetter,
} from '../../store/selectors/orderList';
import { getFoldedTextGetter } from '../../utils/textSearch';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedHistory } from '../usePagedHistory';
import { useSearchPreload } from '../useSearchPreload';

const SERVER_SEARCH_DELAY_MS = 350;

// The cache holds every draft, confirmed and unpaid order, so only these scopes have older pages.
const SERVER_FILTERS_BY_SCOPE = {
  all: {},
  completed: { status: 'completed' },
  cancelled: { status: 'cancelled' },
};

/** Returns the usePagedHistory result for the orders of `kind` in `scope` that match `query`. */
export function useOrderList({ kind, scope, query }) {
  const search = query.trim();
  const debouncedSearch = useDebouncedValue(search, SERVER_SEARCH_DELAY_MS);
  const cachedRecords = useSelector(state =>
    selectListedOrders(state, kind, scope, search),
  );
  const getSearchText = useSelector(selectOrderSearchTextGetter);
  useSearchPreload(cachedRecords, getFoldedTextGetter(getSearchText));
  const scopeFilters = SERVER_FILTERS_BY_SCOPE[scope];
  return usePagedHistory({
    resource: 'orders',
    filters: { kind, ...scopeFilters, ...(search && { search }) },
    cachedRecords,
    isEnabled: Boolean(scopeFilters) && search === debouncedSearch,
  });
}
