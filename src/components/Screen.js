import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { useScreenPlacement } from '../hooks/useScreenPlacement';
import { sizes, spacing, useColors } from '../theme';
import ButtonRow from './ButtonRow';
import KeyboardInsetView from './KeyboardInsetView';
import KeyboardScrollView from './KeyboardScrollView';
import RoundButton from './RoundButton';
import ScreenHeader from './ScreenHeader';
import SyncBanner from './SyncBanner';

/**
 * The frame of every screen: header, sync banner, content column and footer.
 *
 * `headerActions` holds IconButton props, `menuActions` ActionSheet actions and
 * `footerButtons` Button props; each skips falsy entries. With `isScrollable`, the
 * children are padded and spaced; without it they fill the content area.
 */
export default function Screen({
  title,
  subtitle,
  headerActions,
  menuActions,
  headerContent,
  offlineMessage,
  primaryAction,
  footerButtons = [],
  footerContent,
  isScrollable = false,
  scrollViewRef,
  maxWidth = sizes.formMaxWidth,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide, hasDetailPane } = useLayout();
  const { isTab, isDetailPane } = useScreenPlacement();

  const hasFooterButtons = footerButtons.some(Boolean);
  const hasFooter = hasFooterButtons || Boolean(footerContent);
  const hasTabBar = isTab && !isWide;
  const isFullWidth = hasDetailPane && maxWidth > sizes.formMaxWidth;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const columnStyle = [styles.column, { maxWidth }];
  const footerStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(bottomInset, spacing.md),
  };

  return (
    <KeyboardInsetView
      bottomInset={
        hasFooter ? footerStyle.paddingBottom - spacing.md : bottomInset
      }
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={headerActions}
        menuActions={menuActions}
        columnStyle={columnStyle}
        trailing={isWide && primaryAction && <RoundButton {...primaryAction} />}
      >
        {headerContent}
      </ScreenHeader>
      {!isDetailPane && (
        <View style={columnStyle}>
          <SyncBanner offlineMessage={offlineMessage} />
        </View>
      )}
      <View style={[styles.fill, !hasFooter && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <KeyboardScrollView
            ref={scrollViewRef}
            contentContainerStyle={[columnStyle, styles.scrollContent]}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {!isWide && primaryAction && (
          <RoundButton isFloating {...primaryAction} />
        )}
      </View>
      {hasFooter && (
        <View style={[styles.footer, footerStyle]}>
          <View style={[columnStyle, styles.footerContent]}>
            {footerContent}
            {hasFooterButtons && (
              <ButtonRow
                buttons={footerButtons}
                style={isFullWidth && styles.trailingButtons}
              />
            )}
          </View>
        </View>
      )}
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
  footerContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  trailingButtons: {
    alignSelf: 'flex-end',
    width: '50%',
    paddingLeft: spacing.md / 2,
  },
});
