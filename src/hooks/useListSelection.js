import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLayout } from './useLayout';

/**
 * Selection for a list in a SplitView. `openRecord(id)` fills the detail pane where
 * there is one, and otherwise pushes `routeName` with `{ [paramName]: id }`.
 * `detailId` defaults to the first record; `highlightedId` is set only beside a pane.
 */
export function useListSelection({ records, routeName, paramName }) {
  const navigation = useNavigation();
  const { hasDetailPane } = useLayout();
  const [selectedId, setSelectedId] = useState(null);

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

  const isSelectionListed =
    selectedId !== null && records.some(record => record.id === selectedId);
  const detailId = isSelectionListed ? selectedId : records[0]?.id;
  return {
    detailId,
    highlightedId: hasDetailPane ? detailId : undefined,
    openRecord,
  };
}
