import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { isNegative } from '../../utils/decimal';
import AppText from '../AppText';

/** A stock level before and after a write, such as "55 → 50", above `caption` or its unit. */
export default function StockChange({ qtyBefore, qtyAfter, unit, caption }) {
  const { t } = useTranslation();
  const { formatQty, formatQtyWithUnit, formatUnit } = useFormat();
  const label = t('stock.change', {
    before: formatQtyWithUnit(qtyBefore, unit),
    after: formatQtyWithUnit(qtyAfter, unit),
  });
  return (
    <View accessible aria-label={label} style={styles.stack}>
      <AppText
        variant="heading"
        tone={isNegative(qtyAfter) ? 'error' : 'default'}
        style={styles.figures}
      >
        {`${formatQty(qtyBefore, unit)} → ${formatQty(qtyAfter, unit)}`}
      </AppText>
      <AppText variant="secondary" tone="secondary">
        {caption ?? formatUnit(unit, qtyAfter)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-end', maxWidth: '100%' },
  figures: { textAlign: 'right' },
});
