import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';

/** Rows bring their own padding; pass `isPadded` for any other content. */
export default function Card({ isPadded = false, style, ...viewProps }) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  return (
    <View
      style={[styles.card, colorStyle, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
