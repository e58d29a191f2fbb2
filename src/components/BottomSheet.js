import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { useLayout } from '../hooks/useLayout';
import { radius, sizes, spacing, useColors } from '../theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import ButtonRow from './ButtonRow';
import IconButton from './IconButton';
import KeyboardInsetView from './KeyboardInsetView';
import KeyboardScrollView from './KeyboardScrollView';
import Overlay from './Overlay';

function SheetPanel({
  title,
  headerAction,
  onClose,
  footerButtons,
  isScrollable = true,
  isPadded = true,
  isTall = false,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const progress = useEntranceProgress();

  // An open keyboard belongs to a field that the sheet now covers.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isWide ? spacing.xl : 320, 0],
  });
  const panelStyle = {
    backgroundColor: colors.card,
    marginTop: insets.top + spacing.xl,
    paddingBottom: isWide ? spacing.lg : Math.max(insets.bottom, spacing.lg),
    transform: [{ translateY }],
  };
  const bodyStyle = isTall ? styles.tallBody : styles.body;

  return (
    <KeyboardInsetView
      bottomInset={panelStyle.paddingBottom - spacing.lg}
      style={[styles.container, isWide && styles.centered]}
    >
      <Backdrop opacity={progress} onPress={onClose} />
      <Animated.View
        style={[
          styles.panel,
          isWide && styles.dialog,
          isTall && styles.tallPanel,
          panelStyle,
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerAction && (
            <IconButton size={22} tone="inactive" {...headerAction} />
          )}
          <IconButton
            icon="close"
            size={22}
            tone="inactive"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {isScrollable ? (
          <KeyboardScrollView
            style={bodyStyle}
            contentContainerStyle={isPadded && styles.padded}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={[bodyStyle, isPadded && styles.padded]}>{children}</View>
        )}
        {footerButtons && (
          <ButtonRow buttons={footerButtons} style={styles.footer} />
        )}
      </Animated.View>
    </KeyboardInsetView>
  );
}

// An overlay would otherwise cover a screen pushed from inside the sheet.
function ScreenFocusGate({ children }) {
  return useIsFocused() ? children : null;
}

/**
 * A sheet on a phone and a centred dialog when wide. Its children are mounted only
 * while `isVisible`. For a virtualized list pass `isTall` and `isScrollable={false}`.
 */
export default function BottomSheet({ isVisible, ...panelProps }) {
  const isInsideScreen = Boolean(useContext(NavigationContext));
  if (!isVisible) {
    return null;
  }
  const sheet = (
    <Overlay onClose={() => panelProps.onClose()}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
  return isInsideScreen ? <ScreenFocusGate>{sheet}</ScreenFocusGate> : sheet;
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
    overflow: 'hidden',
  },
  dialog: { marginBottom: spacing.xl, borderRadius: radius.button },
  tallPanel: { height: 680 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  tallBody: { flex: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
