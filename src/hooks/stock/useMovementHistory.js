import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectMovements } from '../../store/selectors/stock';
import {
  buildMovementQuery,
  filterMovements,
  sortMovementsByDay,
} from '../../utils/movementFilters';
import { usePagedHistory } from '../usePagedHistory';

/** Returns the result of usePagedHistory for `filters`, with its records ordered by day. */
export function useMovementHistory(filters) {
  const cachedMovements = useSelector(selectMovements);
  const cachedRecords = useMemo(
    () => filterMovements(cachedMovements, filters),
    [cachedMovements, filters],
  );
  const history = usePagedHistory({
    resource: 'movements',
    filters: buildMovementQuery(filters),
    cachedRecords,
  });
  const records = useMemo(
    () => sortMovementsByDay(history.records, filters),
    [history.records, filters],
  );
  return { ...history, records };
}
