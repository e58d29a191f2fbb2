import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { useLayout } from './useLayout';

/**
 * Selection for a list in a SplitView. `openRecord(id)` fills the detail pane where
 * there is one, and otherwise pushes `routeName` with `{ [paramName]: id }`.
 * `detailId` starts as the first record if `isFirstSelected`. `highlightedId` is set only beside a
 * pane.
 *
 * An action or a sync can move the selected record out of `records`. It stays selected until
 * `filterKey` changes or `selectRecordById(state, id)` no longer finds it, so that a tap never
 * lands on a button of another record.
 */
export function useListSelection({
  records,
  filterKey,
  selectRecordById,
  routeName,
  paramName,
  isFirstSelected = true,
}) {
  const navigation = useNavigation();
  const { hasDetailPane } = useLayout();
  const [selectedId, setSelectedId] = useState();
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  const isSelectionStored = useSelector(state =>
    Boolean(selectRecordById(state, selectedId)),
  );

  const isSelectionKept =
    (isSelectionStored && filterKey === previousFilterKey) ||
    records.some(record => record.id === selectedId);
  const defaultId = isFirstSelected ? records[0]?.id : undefined;
  const detailId = isSelectionKept ? selectedId : defaultId;
  if (detailId !== selectedId || filterKey !== previousFilterKey) {
    setSelectedId(detailId);
    setPreviousFilterKey(filterKey);
  }

  const openRecord = useCallback(
    id => {
      if (hasDetailPane) {
        setSelectedId(id);
      } else {
        navigation.navigate(routeName, { [paramName]: id });
      }
    },
    [hasDetailPane, navigation, paramName, routeName],
  );

  return {
    detailId,
    highlightedId: hasDetailPane ? detailId : undefined,
    openRecord,
  };
}
