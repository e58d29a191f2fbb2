import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

// FlashList's default keeps the previous first row in view, which hides a new record.
const SCROLL_ANCHORING = { disabled: true };

// Layout events are asynchronous, and FlashList 2.3 throws if `index` was removed meanwhile.
function Cell({ index, onLayout, ...viewProps }) {
  const { getRef } = useFlashListContext();

  function handleLayout(event) {
    if (getRef()?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/**
 * Returns a key that changes when `rowCount` changes inside a hidden Activity, such as an inactive
 * tab. FlashList 2.3 counts as disposed there, and would render the indexes of its previous data.
 */
function useRemountKey(rowCount) {
  const isHiddenRef = useRef(false);
  const [previous, setPrevious] = useState({ rowCount, key: 0 });

  useEffect(() => {
    isHiddenRef.current = false;
    return () => {
      isHiddenRef.current = true;
    };
  }, []);

  if (rowCount !== previous.rowCount) {
    const key = isHiddenRef.current ? previous.key + 1 : previous.key;
    setPrevious({ rowCount, key });
  }
  return previous.key;
}

/** The app's only FlashList. It takes the same props, and its data may change at any time. */
export default function VirtualList(listProps) {
  const key = useRemountKey(listProps.data.length);
  return (
    <FlashList
      key={key}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
