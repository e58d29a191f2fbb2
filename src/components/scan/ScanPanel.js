import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { radius, sizes, spacing, useColors } from '../../theme';
import ButtonRow from '../ButtonRow';
import KeyboardScrollView from '../KeyboardScrollView';

/**
 * The result of a scan, at the bottom of the scanner. Unlike a BottomSheet, it leaves the
 * scanner's controls usable. `onCancel` adds a Cancel button before `buttons`.
 */
export default function ScanPanel({
  buttons = [],
  footerContent,
  onCancel,
  scrollRef,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [sizes.button, 0],
  });
  const panelStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    transform: [{ translateY }],
  };
  const cancelButton = onCancel && {
    variant: 'secondary',
    label: t('common.cancel'),
    disabled: buttons.some(button => button?.isLoading),
    onPress: onCancel,
    ...(buttons.length > 0 && { style: styles.cancelButton }),
  };

  return (
    <Animated.View style={[styles.panel, panelStyle]}>
      <KeyboardScrollView
        ref={scrollRef}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardScrollView>
      <View style={styles.footer}>
        {footerContent}
        <ButtonRow buttons={[cancelButton, ...buttons]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    paddingTop: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
  },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  cancelButton: { minWidth: 88 },
});
