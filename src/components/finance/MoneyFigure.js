import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import AppText from '../AppText';

/** The headline amount at the top of an unpadded Card. `children` are chips beside `label`. */
export default function MoneyFigure({ label, amount, tone, children }) {
  const { formatMoney } = useFormat();
  return (
    <View style={styles.figure}>
      <View style={styles.labelRow}>
        <AppText variant="secondary" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        {children}
      </View>
      <AppText variant="figure" tone={tone}>
        {formatMoney(amount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { padding: spacing.lg },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
