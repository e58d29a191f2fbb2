import { useEffect, useLayoutEffect, useState } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useLayout } from '../hooks/useLayout';
import { radius, spacing, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

// The toast is placed below the header so that the back button stays reachable.
const HEADER_CLEARANCE = 68;

const ICONS_BY_TONE = {
  success: 'check-circle',
  info: 'information',
  warning: 'alert',
  error: 'alert-circle',
};

/** Returns the window coordinate of the bottom edge of `anchor`, or 0 without one. */
function useAnchorBottom(anchor, message) {
  const [bottom, setBottom] = useState(0);
  // An anchor can scroll, so each message measures it again.
  useLayoutEffect(() => {
    anchor?.viewRef.current?.measureInWindow((x, y, width, height) =>
      setBottom(y + height),
    );
  }, [anchor, message]);
  return anchor ? bottom : 0;
}

function ToastMessage({ tone, message, isProgress, anchor, topOffset }) {
  const colors = useColors();
  const { isWide } = useLayout();
  const anchorBottom = useAnchorBottom(anchor, message);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  // Toast reads its topOffset only in show(), which can precede the change of screen.
  const marginTop = Math.max(0, anchorBottom + spacing.sm - topOffset);
  const colorStyle = {
    backgroundColor: colors.tint[tone],
    borderColor: colors.text[tone],
    boxShadow: `0 6px 20px ${colors.strongShadow}`,
  };
  return (
    <View
      accessible
      role="alert"
      style={[
        styles.toast,
        isWide ? styles.contentWidth : styles.fullWidth,
        colorStyle,
        { marginTop },
      ]}
    >
      {isProgress ? (
        <ActivityIndicator color={colors.text[tone]} />
      ) : (
        <Icon name={ICONS_BY_TONE[tone]} tone={tone} />
      )}
      <AppText variant="bodyBold" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** `anchor` is the state of ToastProvider. */
export default function ToastHost({ anchor }) {
  const topOffset = useSafeAreaInsets().top + HEADER_CLEARANCE;
  const renderMessage = ({ isVisible, props }) =>
    isVisible && (
      <ToastMessage {...props} anchor={anchor} topOffset={topOffset} />
    );
  return (
    <Toast
      type="message"
      config={{ message: renderMessage }}
      topOffset={topOffset}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  contentWidth: { maxWidth: 480 },
  fullWidth: { alignSelf: 'stretch' },
  message: { flexShrink: 1 },
});
