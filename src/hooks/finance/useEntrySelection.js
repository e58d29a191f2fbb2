import { useCallback, useState } from 'react';

import { useLayout } from '../useLayout';

/**
 * `selectedEntry` starts as the first of `entries` and stays selected when a sync adds newer ones,
 * so that Void never lands on another entry. Without a detail pane, `openEntry(id)` opens a sheet.
 */
export function useEntrySelection(entries) {
  const { hasDetailPane } = useLayout();
  const [selectedId, setSelectedId] = useState();
  const [sheetEntryId, setSheetEntryId] = useState(null);

  const selectedEntry =
    entries.find(({ id }) => id === selectedId) ?? entries[0];
  if (selectedEntry?.id !== selectedId) {
    setSelectedId(selectedEntry?.id);
  }

  const openEntry = useCallback(
    id => {
      setSelectedId(id);
      setSheetEntryId(hasDetailPane ? null : id);
    },
    [hasDetailPane],
  );

  return {
    selectedEntry,
    highlightedId: hasDetailPane ? selectedId : undefined,
    isSheetVisible: sheetEntryId === selectedEntry?.id,
    openEntry,
    closeSheet: () => setSheetEntryId(null),
  };
}
