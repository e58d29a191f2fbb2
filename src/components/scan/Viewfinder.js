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

/** The aiming frame, with `children` below it. The frame shrinks to the available height. */
export default function Viewfinder({ isLocked, children }) {
  const colors = useColors();
  const borderColor = isLocked ? colors.scanSuccess : colors.text.onBrand;
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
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
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    maxHeight: '40%',
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
  },
});
