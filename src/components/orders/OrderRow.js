import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectContactName } from '../../store/selectors/recordNames';
import { spacing } from '../../theme';
import { isPositive } from '../../utils/decimal';
import { getAdjustedTotal, isOrderUnpaid } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ListRow from '../ListRow';
import SyncStatusChip from '../SyncStatusChip';
import { ORDER_NUMBER_WIDTH } from './orderNumberWidth';
import OrderStatusChip from './OrderStatusChip';

function describeAmounts(order, t, { formatMoney }, isPaymentHidden) {
  const total = formatMoney(getAdjustedTotal(order));
  if (isPaymentHidden) {
    return { total };
  }
  if (isOrderUnpaid(order)) {
    const amount = formatMoney(order.outstandingAmount);
    return { total, payment: t('orders.owed', { amount }), tone: 'warning' };
  }
  const isPaid = order.status !== 'cancelled' && isPositive(order.paid);
  return { total, payment: isPaid && t('orders.paid'), tone: 'secondary' };
}

/** Calls onPress(order.id). `isContactHidden` suits a list of one contact's orders. */
function OrderRow({
  order,
  isContactHidden = false,
  isPaymentHidden = false,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const contactName = useSelector(state => selectContactName(state, order));
  const number = order.number ?? t('orders.unnumbered');
  // The warehouse role receives orders without amounts.
  const amounts =
    order.total && describeAmounts(order, t, format, isPaymentHidden);
  const date = format.formatRelativeDate(order.date);

  return (
    <ListRow
      title={isContactHidden ? number : contactName}
      subtitle={isContactHidden ? '' : number}
      label={joinDetails([number, !isContactHidden && contactName])}
      accessibilityHint={joinDetails([
        t(`orders.status.${order.status}`),
        date,
        amounts?.total,
        amounts?.payment,
      ])}
      trailing={
        amounts && (
          <>
            <AppText variant="bodyBold">{amounts.total}</AppText>
            {amounts.payment && (
              <AppText variant="secondary" tone={amounts.tone}>
                {amounts.payment}
              </AppText>
            )}
          </>
        )
      }
      minTextWidth={ORDER_NUMBER_WIDTH}
      isSelected={isSelected}
      onPress={() => onPress(order.id)}
    >
      <View style={styles.statusLine}>
        <OrderStatusChip order={order} />
        <SyncStatusChip status={order.syncStatus} />
        <AppText variant="secondary" tone="secondary">
          {date}
        </AppText>
      </View>
    </ListRow>
  );
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
