import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../theme';

export default function Divider({ isInset = false }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.line,
        isInset && styles.inset,
        { backgroundColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
  inset: { marginHorizontal: spacing.lg },
});
