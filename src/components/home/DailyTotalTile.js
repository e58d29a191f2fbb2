import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Sparkline from '../charts/Sparkline';
import Touchable from '../Touchable';

/** Today's `figure` above the bars of `dailyValues`, which end today. */
export default function DailyTotalTile({
  label,
  figure,
  dailyValues,
  tone,
  onPress,
}) {
  const { isNarrow, isWide: isLarge } = useLayout();
  const phoneVariant = isNarrow ? 'heading' : 'title';
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${label}, ${figure}`}
        onPress={() => onPress()}
        style={[styles.content, isLarge && styles.largeContent]}
      >
        <View>
          <AppText variant="secondary" tone="secondary">
            {label}
          </AppText>
          <AppText
            adjustsFontSizeToFit
            numberOfLines={1}
            variant={isLarge ? 'figure' : phoneVariant}
          >
            {figure}
          </AppText>
        </View>
        <Sparkline
          bars={dailyValues.map(value => ({ value }))}
          tone={tone}
          height={isLarge ? 64 : 30}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  largeContent: { padding: spacing.lg },
});
