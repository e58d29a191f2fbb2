import { Activity, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { tabFocused } from '../store/events';

/**
 * Mounts on first focus. While hidden, Activity keeps the tab's state and removes its
 * effects, store subscriptions included, so a sync does not re-render it.
 */
export default function TabScene({ isFocused, children }) {
  const dispatch = useDispatch();
  // React 19.2 restores the subscriptions without checking what changed in the meantime.
  useEffect(() => {
    if (isFocused) {
      dispatch(tabFocused());
    }
  }, [isFocused, dispatch]);

  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </Activity>
  );
}
