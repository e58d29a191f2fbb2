import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectLineTotals } from '../../store/selectors/orders';
import { spacing } from '../../theme';
import { isPositive, isZero, negateMoney } from '../../utils/decimal';
import { isOrderPosted, isOrderUnpaid } from '../../utils/orders';
import AppText from '../AppText';
import DetailRow from '../DetailRow';

function listAmountRows(order) {
  const changes = [
    { name: 'adjustments', amount: order.adjustmentAmount, isSigned: true },
    { name: 'paid', amount: negateMoney(order.paid) },
    { name: 'roundOff', amount: negateMoney(order.discountAmount) },
  ];
  return [
    { name: 'total', amount: order.total },
    ...changes.filter(row => !isZero(row.amount)),
    isOrderPosted(order) && {
      name: 'outstanding',
      amount: order.outstandingAmount,
      tone: isOrderUnpaid(order) ? 'warning' : 'success',
    },
  ].filter(Boolean);
}

/** The order's glass, and the sum from its total down to what is outstanding. */
export default function OrderTotals({ order }) {
  const { t } = useTranslation();
  const { formatGlassTotals, formatMoney, formatWeightCases } = useFormat();
  const glassTotals = useSelector(state =>
    selectLineTotals(state, order.lines),
  );
  const rows = order.total === undefined ? [] : listAmountRows(order);

  return (
    <View style={styles.totals}>
      <View style={[styles.row, styles.glass]}>
        <AppText
          variant="secondaryBold"
          tone="secondary"
          style={styles.glassText}
        >
          {formatGlassTotals(glassTotals)}
        </AppText>
        {isPositive(glassTotals.weightKg) && (
          <AppText variant="secondary" tone="secondary">
            {formatWeightCases(glassTotals.weightKg)}
          </AppText>
        )}
      </View>
      {rows.map(({ name, amount, isSigned, tone }) => (
        <DetailRow
          key={name}
          label={t(`orderDetail.${name}`)}
          value={formatMoney(amount, { isSigned })}
          tone={tone}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  glass: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  glassText: { maxWidth: '100%' },
});
