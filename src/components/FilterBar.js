import { createContext, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { spacing } from '../theme';

// Leaves the edge of the next chip visible, which shows that the row scrolls.
const REVEAL_MARGIN = spacing.xl;

/** Holds a function that takes the layout of a chip and scrolls that chip into view. */
export const RevealChipContext = createContext(null);

/** A horizontally scrolling row of FilterChips that keeps the last selected one in view. */
export default function FilterBar({ children, style }) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const [barWidth, measureBar] = useMeasuredWidth();
  const [chipFrame, setChipFrame] = useState(null);

  useEffect(() => {
    if (chipFrame && barWidth > 0) {
      const minOffset =
        chipFrame.x + chipFrame.width + REVEAL_MARGIN - barWidth;
      const maxOffset = Math.max(0, chipFrame.x - REVEAL_MARGIN);
      scrollRef.current.scrollTo({
        x: Math.min(Math.max(offsetRef.current, minOffset), maxOffset),
      });
    }
  }, [chipFrame, barWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={measureBar}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.x;
      }}
      scrollEventThrottle={16}
      style={[styles.bar, style]}
      contentContainerStyle={styles.content}
    >
      <RevealChipContext value={setChipFrame}>{children}</RevealChipContext>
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
