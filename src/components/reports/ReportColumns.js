import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Aligns the table's header and rows. Figures that do not fit beside `label` wrap below it. */
export default function ReportColumns({ label, figure, percent, style }) {
  return (
    <View style={[styles.line, style]}>
      <View style={styles.label}>{label}</View>
      <View style={styles.figures}>
        {figure}
        {percent && <View style={styles.percent}>{percent}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  percent: { alignItems: 'flex-end', minWidth: 46 },
});
