import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** `value` is a string or an element; it wraps below `label` when both do not fit. */
export default function DetailRow({ label, value, tone, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText tone="secondary" style={styles.text}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText selectable variant="bodyBold" tone={tone} style={styles.text}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%' },
});
