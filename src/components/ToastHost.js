import { useEffect } from 'react';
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

function ToastMessage({ tone, message, isProgress }) {
  const colors = useColors();
  const { isWide } = useLayout();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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

const toastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={toastConfig}
      topOffset={insets.top + HEADER_CLEARANCE}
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
