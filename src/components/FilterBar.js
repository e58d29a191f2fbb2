import { createContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useScrollReveal } from '../hooks/useScrollReveal';
import { spacing } from '../theme';

/** Holds a function that takes the layout of a chip and scrolls that chip into view. */
export const RevealChipContext = createContext(null);

/** A horizontally scrolling row of FilterChips that keeps the last selected one in view. */
export default function FilterBar({ children, style }) {
  const { revealItem, scrollViewProps } = useScrollReveal();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      <RevealChipContext value={revealItem}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
