import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { spacing, useColors } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `tabs` holds `{ key, label }`; falsy entries are skipped. */
export default function TabStrip({ tabs, activeKey, onChange, style }) {
  const colors = useColors();
  // When wide, the header has the page's colour, and a strip below it continues it.
  const backgroundColor = useLayout().isWide ? undefined : colors.card;
  return (
    <View
      role="tablist"
      style={[
        styles.strip,
        { backgroundColor, borderColor: colors.border },
        style,
      ]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.filter(Boolean).map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            label={label}
            aria-selected={key === activeKey}
            onPress={() => onChange(key)}
            style={styles.tab}
          >
            <AppText
              variant="bodyBold"
              tone={key === activeKey ? 'brand' : 'inactive'}
            >
              {label}
            </AppText>
            {key === activeKey && (
              <View
                style={[
                  styles.underline,
                  { backgroundColor: colors.text.brand },
                ]}
              />
            )}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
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
