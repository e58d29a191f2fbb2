import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { isPositive, subtractMoney } from '../../utils/decimal';
import { readNumberInput } from '../../utils/numberInput';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';

/** The glass of the order and its total. A counter sale adds its payment method and round-off. */
export default function OrderFormTotals({ summary, values }) {
  const { t } = useTranslation();
  const { formatGlassTotals, formatMoney, formatPaymentMethod } = useFormat();
  const discount = readNumberInput(values.discountAmount);
  const hasDiscount =
    values.isCounterSale && isPositive(discount) && discount.lt(summary.total);
  const amountText = formatMoney(
    hasDiscount ? subtractMoney(summary.total, discount) : summary.total,
  );

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <AppText variant="secondary" tone="secondary">
          {formatGlassTotals(summary.glassTotals) || t('common.total')}
        </AppText>
        {values.isCounterSale && (
          <AppText variant="secondary" tone="secondary">
            {joinDetails([
              formatPaymentMethod(values.method),
              hasDiscount &&
                t('orderForm.afterRoundOff', { amount: formatMoney(discount) }),
            ])}
          </AppText>
        )}
      </View>
      <AppText
        variant="title"
        aria-label={`${t('common.total')} ${amountText}`}
      >
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
