import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

function Stat({ label, value, tone, onPress }) {
  const colors = useColors();
  const style = [styles.stat, { borderColor: colors.border }];
  const content = (
    <>
      <AppText variant="secondary" tone="secondary">
        {label}
      </AppText>
      <AppText variant="bodyBold" tone={tone}>
        {value}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/**
 * `stats` holds `{ label, value, tone, onPress }`; falsy entries are skipped. A stat
 * that does not fit wraps to the next line, so that no figure is truncated.
 */
export default function StatRow({ stats }) {
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {stats.filter(Boolean).map(stat => (
          <Stat key={stat.label} {...stat} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // The negative margin clips the left border of the first stat on each line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginLeft: -1,
    paddingVertical: spacing.md,
  },
  stat: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderLeftWidth: 1,
  },
});
