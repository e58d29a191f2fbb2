import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import AppText from './AppText';

/** A bold figure with its unit beside it, or below it with `isStacked`. */
export default function QuantityText({
  qty,
  unit,
  variant = 'heading',
  tone,
  isSigned = false,
  isStacked = false,
}) {
  const { formatQty, formatUnit } = useFormat();
  const figure = formatQty(qty, unit, { isSigned });
  const unitLabel = formatUnit(unit, qty);

  if (isStacked) {
    return (
      <View style={styles.stack}>
        <AppText variant={variant} tone={tone}>
          {figure}
        </AppText>
        <AppText variant="secondary" tone="secondary">
          {unitLabel}
        </AppText>
      </View>
    );
  }
  return (
    <AppText variant={variant} tone={tone}>
      {figure}
      <AppText
        variant="secondary"
        tone="secondary"
        style={styles.inlineUnit}
      >{` ${unitLabel}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-end' },
  // A nested lineHeight applies to the whole line on Android and clips the figure.
  inlineUnit: { lineHeight: undefined },
});
