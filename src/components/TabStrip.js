import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHorizontalOverflow } from '../hooks/useHorizontalOverflow';
import { useLayout } from '../hooks/useLayout';
import { useRevealWhenSelected } from '../hooks/useScrollReveal';
import { spacing, useColors } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

function Tab({ label, isActive, revealItem, onPress }) {
  const colors = useColors();
  const measureTab = useRevealWhenSelected(isActive, revealItem);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      onLayout={measureTab}
      onPress={onPress}
      style={styles.tab}
    >
      <AppText variant="bodyBold" tone={isActive ? 'brand' : 'inactive'}>
        {label}
      </AppText>
      {isActive && (
        <View
          style={[styles.underline, { backgroundColor: colors.text.brand }]}
        />
      )}
    </Touchable>
  );
}

/** `tabs` holds `{ key, label }`; falsy entries are skipped. */
export default function TabStrip({ tabs, activeKey, onChange, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  const overflow = useHorizontalOverflow(spacing.lg);
  // When wide, the header has the page's colour, and a strip below it continues it.
  const backgroundColor = useLayout().isWide ? undefined : colors.card;
  return (
    <View
      onLayout={overflow.onContainerLayout}
      style={[
        styles.strip,
        { backgroundColor, borderColor: colors.border },
        style,
      ]}
    >
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
        {...overflow.scrollViewProps}
      >
        {tabs.filter(Boolean).map(({ key, label }) => (
          <Tab
            key={key}
            label={label}
            isActive={key === activeKey}
            revealItem={overflow.revealItem}
            onPress={() => onChange(key)}
          />
        ))}
      </ScrollView>
      {overflow.hasOverflow && (
        <IconButton
          icon={overflow.isAtEnd ? 'chevron-left' : 'chevron-right'}
          label={t('common.moreTabs')}
          onPress={overflow.scrollToOtherEnd}
          style={[styles.scrollButton, { borderColor: colors.border }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderBottomWidth: 1 },
  scrollButton: { borderLeftWidth: 1 },
  tabs: { gap: 20, paddingHorizontal: spacing.lg },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
});
