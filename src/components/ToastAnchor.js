import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { SetToastAnchorContext } from './ToastProvider';

/** While its screen has the focus, toasts appear below `children`. */
export default function ToastAnchor({ children }) {
  const setAnchor = use(SetToastAnchorContext);
  const viewRef = useRef(null);
  const [layout, setLayout] = useState(null);

  useFocusEffect(
    useCallback(() => {
      // Each layout makes a new anchor, which a visible toast measures again.
      const anchor = { viewRef, layout };
      setAnchor(anchor);
      return () => setAnchor(current => (current === anchor ? null : current));
    }, [layout, setAnchor]),
  );

  return (
    <View ref={viewRef} onLayout={event => setLayout(event.nativeEvent.layout)}>
      {children}
    </View>
  );
}
