import { StyleSheet, Switch, View } from 'react-native';

import { sizes, spacing, useColors } from '../../theme';
import AppText from '../AppText';

export default function SwitchRow({ label, hint, value, onChange, style }) {
  const colors = useColors();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="secondary" tone="secondary">
            {hint}
          </AppText>
        )}
      </View>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.md}
        thumbColor={colors.text.onBrand}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
