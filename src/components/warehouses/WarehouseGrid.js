import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import WarehouseCard from './WarehouseCard';

/** One card per warehouse, in two columns where both fit. */
export default function WarehouseGrid({ warehouses, onPress }) {
  const { hasDetailPane: hasTwoColumns } = useLayout();
  return (
    <View style={styles.grid}>
      {warehouses.map(warehouse => (
        <View
          key={warehouse.id}
          style={[styles.cell, hasTwoColumns && styles.halfCell]}
        >
          <WarehouseCard
            warehouse={warehouse}
            onPress={() => onPress(warehouse)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '100%', padding: spacing.md / 2 },
  halfCell: { width: '50%' },
});
