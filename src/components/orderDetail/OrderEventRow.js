import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { selectFinanceEntryById } from '../../store/selectors/finance';
import { selectMemberById } from '../../store/selectors/team';
import { isZero, sumMoney } from '../../utils/decimal';
import { sumMeasures } from '../../utils/measures';
import { listEventItems } from '../../utils/orderEvents';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import QuantityText from '../QuantityText';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';

const BADGES_BY_TYPE = {
  creation: { icon: 'file-plus-outline', tone: 'brand' },
  confirmation: { icon: 'check', tone: 'brand' },
  cancellation: { icon: 'cancel', tone: 'error' },
  fulfillment: { icon: 'truck-outline', tone: 'info' },
  reversal: { icon: 'undo-variant', tone: 'warning' },
  return: { icon: 'keyboard-return', tone: 'warning' },
  closing: { icon: 'flag-checkered', tone: 'warning' },
  price_adjustment: { icon: 'tag-edit-outline', tone: 'warning' },
  payment: { icon: 'cash', tone: 'success' },
  allocation: { icon: 'cash-check', tone: 'success' },
  release: { icon: 'wallet-outline', tone: 'brand' },
  refund: { icon: 'cash-refund', tone: 'warning' },
  void: { icon: 'cash-remove', tone: 'error' },
};

// Chinese has one unit word for sheets and cut pieces, so a mixed event qualifies the pieces.
function MeasureText({ qty, unit, isMixed, ...textProps }) {
  const { formatCutPieces } = useFormat();
  return isMixed && unit === 'piece' ? (
    <AppText variant="secondary" tone="secondary">
      {formatCutPieces(qty)}
    </AppText>
  ) : (
    <QuantityText qty={qty} unit={unit} {...textProps} />
  );
}

function EventFigures({ event, measures }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // An event changes either what the order bills or what is paid, never both.
  const amount = sumMoney([event.adjustmentAmount, event.paidAmount]);
  const isSettlement = event.type === 'payment' || event.type === 'allocation';
  const isMoneyTransfer = isSettlement || event.type === 'refund';
  const activeTone = isSettlement ? 'success' : 'default';
  const tone = event.isReversed ? 'inactive' : activeTone;

  return (
    <>
      {!isZero(amount) && (
        <AppText variant="bodyBold" tone={tone}>
          {formatMoney(amount, { isSigned: !isMoneyTransfer })}
        </AppText>
      )}
      {measures.map(measure => (
        <MeasureText
          key={measure.unit}
          variant={isZero(amount) ? 'bodyBold' : 'secondary'}
          tone={isZero(amount) ? tone : 'secondary'}
          isMixed={measures.length > 1}
          {...measure}
        />
      ))}
      {!isZero(event.discountAmount ?? 0) && (
        <AppText variant="secondary" tone="secondary">
          {t('orderDetail.roundOff')} {formatMoney(event.discountAmount)}
        </AppText>
      )}
      {event.isReversed && (
        <StatusChip
          tone="warning"
          label={t(isMoneyTransfer ? 'orderDetail.void' : 'movements.reversed')}
        />
      )}
      <SyncStatusChip status={event.syncStatus} />
    </>
  );
}

/** An event that has goods or a cached finance entry calls onPress(event). */
function OrderEventRow({ order, event, products, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useLayout();
  const memberName = useSelector(
    state => selectMemberById(state, event.memberId)?.name,
  );
  const entry = useSelector(state =>
    selectFinanceEntryById(state, event.financeEntryId),
  );
  const measures = sumMeasures(listEventItems(order, event, products));
  const hasSheet = measures.length > 0 || Boolean(entry);
  const entryDate = format.formatRelativeDate(event.createdAt);
  const isBackdated = format.formatRelativeDate(event.date) !== entryDate;
  const subtitle = joinDetails([
    memberName,
    `${entryDate} ${format.formatTime(event.createdAt)}`,
  ]);
  const details = joinDetails([
    format.formatPaymentMethod(entry?.method),
    isBackdated &&
      t('orderDetail.dated', { date: format.formatDate(event.date) }),
    event.note,
  ]);

  return (
    <ListRow
      leading={!isNarrow && <IconBadge {...BADGES_BY_TYPE[event.type]} />}
      title={t(`orderDetail.events.${event.type}`, { context: order.kind })}
      subtitle={subtitle}
      trailing={<EventFigures event={event} measures={measures} />}
      hasChevron={hasSheet}
      onPress={hasSheet ? () => onPress(event) : undefined}
    >
      {details !== '' && (
        <AppText variant="secondary" tone="secondary">
          {details}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(OrderEventRow);
