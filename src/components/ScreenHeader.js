import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { useScreenPlacement } from '../hooks/useScreenPlacement';
import { sizes, spacing, useColors } from '../theme';
import ActionSheet from './ActionSheet';
import AppText from './AppText';
import IconButton from './IconButton';

// Aligns the glyph of a 44-point icon button with the page margin.
const ICON_OVERHANG = -10;

/** Navy on a phone and light when wide. Rendered by Screen. */
export default function ScreenHeader({
  title,
  subtitle,
  actions = [],
  menuActions = [],
  trailing,
  columnStyle,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const { isWide } = useLayout();
  const { isTab, isDetailPane, sidebarRouteKey, openMenu } =
    useScreenPlacement();
  const [isActionSheetVisible, setIsActionSheetVisible] = useState(false);

  const iconTone = isWide ? 'brand' : 'onBrand';
  const isTopLevel = isTab || route.key === sidebarRouteKey;
  const hasBackButton = !isTopLevel && !isDetailPane && navigation.canGoBack();
  const iconActions = [
    ...actions,
    menuActions.some(Boolean) && {
      icon: 'dots-vertical',
      label: t('common.moreActions'),
      onPress: () => setIsActionSheetVisible(true),
    },
    isTab &&
      !isWide && { icon: 'menu', label: t('common.menu'), onPress: openMenu },
  ].filter(Boolean);

  return (
    <View
      style={{
        paddingTop: insets.top,
        backgroundColor: isWide ? colors.page : colors.header,
      }}
    >
      <View style={columnStyle}>
        <View style={[styles.bar, isWide && styles.wideBar]}>
          {hasBackButton && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              tone={iconTone}
              onPress={navigation.goBack}
              style={styles.backButton}
            />
          )}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={isTab || isWide ? 'title' : 'heading'}
              tone={isWide ? 'default' : 'onBrand'}
              numberOfLines={2}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="secondary"
                tone={isWide ? 'secondary' : 'onBrandSecondary'}
                numberOfLines={2}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={[styles.actions, !trailing && styles.lastActions]}>
            {iconActions.map(action => (
              <IconButton key={action.label} tone={iconTone} {...action} />
            ))}
          </View>
          {trailing}
        </View>
        {children && (
          <View style={[styles.content, isWide && styles.wideContent]}>
            {children}
          </View>
        )}
      </View>
      <ActionSheet
        isVisible={isActionSheetVisible}
        title={title}
        actions={menuActions}
        onClose={() => setIsActionSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.button + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wideBar: { paddingTop: spacing.lg, paddingBottom: 0 },
  backButton: { marginLeft: ICON_OVERHANG },
  titles: { flex: 1 },
  actions: { flexDirection: 'row' },
  lastActions: { marginRight: ICON_OVERHANG },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  wideContent: { paddingTop: spacing.md, paddingBottom: 0 },
});
