import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, useColors } from '../../theme';
import { isNegative } from '../../utils/decimal';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Icon from '../Icon';
import ListRow from '../ListRow';

function DeliveryList({ deliveries }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatShortDate } = useFormat();
  return (
    <View style={[styles.deliveries, { backgroundColor: colors.tint.default }]}>
      {deliveries.map(({ id, date, amount }) => (
        <View key={id} accessible style={styles.delivery}>
          <Icon name="truck-outline" size={16} tone="secondary" />
          <AppText
            variant="secondary"
            tone="secondary"
            style={styles.deliveryLabel}
          >
            {t('statement.deliveredOn', { date: formatShortDate(date) })}
          </AppText>
          <AppText variant="secondary" tone="secondary">
            {formatMoney(amount)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One change of the balance. A row of type 'delivery' only lists an earlier order's deliveries. */
function StatementRow({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPaymentMethod, formatShortDate } = useFormat();
  const { type, orderId, orderNumber } = row;
  const amount =
    type !== 'delivery' && formatMoney(row.amount, { isSigned: true });
  const balance = t('statement.runningBalance', {
    amount: formatMoney(row.balance),
  });
  const subtitle = joinDetails([
    formatShortDate(row.date),
    formatPaymentMethod(row.method),
  ]);

  return (
    <>
      <ListRow
        title={row.label}
        subtitle={subtitle}
        trailing={
          <>
            {amount && (
              <AppText
                variant="bodyBold"
                tone={isNegative(row.amount) ? 'success' : 'default'}
              >
                {amount}
              </AppText>
            )}
            <AppText variant="secondary" tone="secondary">
              {balance}
            </AppText>
          </>
        }
        onPress={
          orderId && (() => navigation.navigate('OrderDetail', { orderId }))
        }
      >
        {orderNumber && (
          <AppText variant="secondary" tone="secondary">
            {orderNumber}
          </AppText>
        )}
        {Boolean(row.note) && (
          <AppText variant="secondary" numberOfLines={2}>
            {row.note}
          </AppText>
        )}
      </ListRow>
      {row.deliveries.length > 0 && (
        <DeliveryList deliveries={row.deliveries} />
      )}
    </>
  );
}

export default memo(StatementRow);

const styles = StyleSheet.create({
  deliveries: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.chip,
  },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deliveryLabel: { flex: 1 },
});
