import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import AppText from '../AppText';
import OrderLineSummary from '../orders/OrderLineSummary';

/** How the amount of a valid line arises. */
export default function LineBreakdown({ item, hasAmount = false }) {
  const { formatMoney } = useFormat();
  if (item.errors) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.terms}>
        <OrderLineSummary
          line={item.payloadLine}
          product={item.product}
          isCalculationOnly
        />
      </View>
      {hasAmount && (
        <AppText variant="bodyBold">{formatMoney(item.amount)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  terms: { flex: 1 },
});
