import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../theme';

const CORNER_SIZE = 36;

// Each corner is the top-left one, mirrored.
const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ scaleX: -1 }] },
  { bottom: 0, left: 0, transform: [{ scaleY: -1 }] },
  { bottom: 0, right: 0, transform: [{ scale: -1 }] },
];

/**
 * The aiming frame, with `children` below it. The frame shrinks to the available height,
 * and is hidden where its corners would meet.
 */
export default function Viewfinder({ isLocked, children }) {
  const colors = useColors();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const borderColor = isLocked ? colors.scanSuccess : colors.text.onBrand;
  return (
    <View style={styles.container}>
      <View
        style={[styles.frame, isCollapsed && styles.hidden]}
        onLayout={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.layout.height <= 2 * CORNER_SIZE)
        }
      >
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View
            key={index}
            style={[styles.corner, cornerStyle, { borderColor }]}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  frame: { flexShrink: 1, width: '72%', maxWidth: 340, height: 150 },
  hidden: { opacity: 0 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
  },
});
