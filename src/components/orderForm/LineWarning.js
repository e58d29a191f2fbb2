import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { isPositive } from '../../utils/decimal';
import StatusChip from '../StatusChip';

/** `shortStockQty` is the stock on hand if the order needs more, and undefined otherwise. */
export default function LineWarning({ product, shortStockQty, isCounterSale }) {
  const { t } = useTranslation();
  const { formatQty } = useFormat();

  if (product.archived) {
    return (
      <StatusChip
        icon="alert-circle-outline"
        tone="error"
        label={t('orderForm.removeUnavailable')}
        style={styles.chip}
      />
    );
  }
  if (shortStockQty === undefined) {
    return null;
  }
  const backorderLabel = isPositive(shortStockQty)
    ? t('orderForm.shortStock', { qty: formatQty(shortStockQty, product.unit) })
    : t('orderForm.outOfStock');
  return (
    <StatusChip
      icon="alert-outline"
      tone="warning"
      label={
        isCounterSale ? t('orderForm.shortForCounterSale') : backorderLabel
      }
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
