import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { isPositive, isZero } from '../../utils/decimal';
import AppText from '../AppText';
import Button from '../Button';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import { ORDER_NUMBER_WIDTH } from '../orders/orderNumberWidth';
import StatusChip from '../StatusChip';

const PAGE_SIZE = 20;

function SettlementRow({ settlement, onOrderPress }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const { order, paidAmount, discountAmount, remainingAmount } = settlement;
  return (
    <ListRow
      title={
        order
          ? order.number ?? t('orders.unnumbered')
          : t('contactForm.openingBalance')
      }
      subtitle={order && formatDate(order.date)}
      trailing={
        <>
          <AppText variant="bodyBold">{formatMoney(paidAmount)}</AppText>
          {isZero(remainingAmount) && (
            <StatusChip label={t('finance.settled')} tone="success" />
          )}
          {isPositive(remainingAmount) && (
            <AppText variant="secondary" tone="warning">
              {t('finance.amountLeft', {
                amount: formatMoney(remainingAmount),
              })}
            </AppText>
          )}
        </>
      }
      minTextWidth={ORDER_NUMBER_WIDTH}
      hasChevron={Boolean(onOrderPress) && !isNarrow}
      onPress={onOrderPress && (() => onOrderPress(order.id))}
    >
      {isPositive(discountAmount) && (
        <AppText variant="secondary" tone="secondary">
          {t('finance.roundedOff', { amount: formatMoney(discountAmount) })}
        </AppText>
      )}
    </ListRow>
  );
}

/** The rows of a Card. `settlements` holds {order?, paidAmount, discountAmount, remainingAmount?}. */
export default function SettlementList({ settlements, onOrderPress }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = settlements.length - visibleCount;
  return (
    <>
      <DividedRows>
        {settlements.slice(0, visibleCount).map(settlement => (
          <SettlementRow
            key={settlement.order?.id ?? 'opening'}
            settlement={settlement}
            onOrderPress={onOrderPress}
          />
        ))}
      </DividedRows>
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('finance.moreOrders', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
