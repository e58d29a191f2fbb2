import { useEffect } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { restoreVisibleToast } from '../utils/toast';
import ToastHost from './ToastHost';

/**
 * Renders `children` above the whole app. They are outside the app's native root
 * view, so the overlay has its own gesture root and toast host.
 */
export default function Overlay({ onClose, children }) {
  useEffect(() => restoreVisibleToast, []);

  const content = (
    <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
      {children}
      <ToastHost />
    </GestureHandlerRootView>
  );

  // A Modal on iOS is a view controller, and UIKit refuses to present one while a
  // sibling is presented or being dismissed. FullWindowOverlay is a plain view.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
