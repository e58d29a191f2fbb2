import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function StatusChip({ label, tone = 'brand', icon, style }) {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tint[tone] }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="chip" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
