import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { toDecimal } from '../../utils/decimal';
import { measureOrder } from '../../utils/measures';
import { getAdjustedTotal, isOrderUnpaid } from '../../utils/orders';
import { getMaxPortion, getPortion } from '../../utils/portions';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

/** Returns {unit, value, progress} for each unit of `order`, because units cannot be summed. */
function describeFulfillment(order, products, t, format) {
  const measureStage = getStagePortion =>
    measureOrder(order, products, line => getStagePortion(line, 'fulfilled'));
  const totals = measureStage(getMaxPortion);
  const fulfilledMeasures = measureStage(getPortion);
  return totals.map(({ qty, unit }) => {
    const fulfilledQty =
      fulfilledMeasures.find(measure => measure.unit === unit)?.qty ?? 0;
    const formatTotal =
      totals.length > 1 || unit === 'm2'
        ? format.formatQtyWithUnit
        : format.formatQty;
    const text = t('orderDetail.progress', {
      done: format.formatQty(fulfilledQty, unit),
      total: formatTotal(qty, unit),
    });
    return {
      unit,
      value:
        totals.length > 1 && unit === 'piece'
          ? t('orderDetail.cutProgress', { progress: text })
          : text,
      progress: toDecimal(fulfilledQty).dividedBy(qty).toNumber(),
    };
  });
}

function Meter({ label, value, style, ...barProps }) {
  return (
    <View style={[styles.meter, style]}>
      <View style={styles.caption}>
        <AppText variant="secondary" tone="secondary">
          {label}
        </AppText>
        <AppText variant="secondaryBold">{value}</AppText>
      </View>
      <ProgressBar label={label} {...barProps} />
    </View>
  );
}

function PaymentMeter({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  if (!isOrderUnpaid(order)) {
    return (
      <Meter label={t('orderDetail.settled')} progress={1} tone="success" />
    );
  }
  const owedFraction = toDecimal(order.outstandingAmount).dividedBy(
    getAdjustedTotal(order),
  );
  return (
    <Meter
      label={t('orderDetail.stillOwed')}
      value={formatMoney(order.outstandingAmount)}
      progress={1 - owedFraction.toNumber()}
      tone="success"
    />
  );
}

/** How much of a posted order is delivered and, for a role with prices, paid. */
export default function OrderProgress({ order, products }) {
  const { t } = useTranslation();
  const meters = describeFulfillment(order, products, t, useFormat());

  return (
    <View style={styles.meters}>
      {meters.map(({ unit, ...meterProps }) => (
        <Meter
          key={unit}
          label={t(`orderDetail.${order.kind}.fulfilled`)}
          style={meters.length > 1 && styles.fullWidthMeter}
          {...meterProps}
        />
      ))}
      {order.total !== undefined && <PaymentMeter order={order} />}
    </View>
  );
}

const styles = StyleSheet.create({
  meters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  meter: { flexGrow: 1, flexBasis: 140, gap: spacing.xs },
  fullWidthMeter: { flexBasis: '100%' },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
