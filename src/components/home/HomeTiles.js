import { StyleSheet, View } from 'react-native';

import { useHomeTiles } from '../../hooks/home/useHomeTiles';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import StatRow from '../StatRow';
import DailyTotalTile from './DailyTotalTile';

// "¥999,999.99" is the longest figure that fits half of a phone's width.
const MAX_PAIRED_FIGURE_LENGTH = 11;

function StatList({ stats }) {
  return (
    <DividedRows>
      {stats.map(({ icon, label, value, tone, onPress }) => (
        <ListRow
          key={label}
          leading={<IconBadge icon={icon} tone={tone} />}
          title={label}
          label={`${label}, ${value}`}
          trailing={
            <AppText variant="heading" tone={tone}>
              {value}
            </AppText>
          }
          onPress={onPress}
          style={styles.statRow}
        />
      ))}
    </DividedRows>
  );
}

export default function HomeTiles() {
  const { hasDetailPane } = useLayout();
  const { dailyTiles, stats } = useHomeTiles();
  const hasLongFigure = dailyTiles.some(
    tile => tile.figure.length > MAX_PAIRED_FIGURE_LENGTH,
  );
  const isStacked = hasLongFigure && !hasDetailPane;
  const isOneRow = hasDetailPane && dailyTiles.length > 0 && !hasLongFigure;

  return (
    <>
      {dailyTiles.length > 0 && (
        <View style={[styles.tiles, !isStacked && styles.row]}>
          {dailyTiles.map(tile => (
            <View key={tile.label} style={!isStacked && styles.cell}>
              <DailyTotalTile {...tile} />
            </View>
          ))}
          {isOneRow && (
            <Card style={styles.cell}>
              <StatList stats={stats} />
            </Card>
          )}
        </View>
      )}
      {!isOneRow && (
        <Card>
          <StatRow stats={stats} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  statRow: { flexGrow: 1 },
});
