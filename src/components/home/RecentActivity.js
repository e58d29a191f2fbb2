import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { usePermissions } from '../../hooks/usePermissions';
import { selectFinanceEntryById } from '../../store/selectors/finance';
import { selectRecentActivity } from '../../store/selectors/home';
import { selectContactName } from '../../store/selectors/recordNames';
import { canOpenSourceOrder } from '../../utils/movementKinds';
import { getAdjustedTotal } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import DividedRows from '../DividedRows';
import EmptyState from '../EmptyState';
import FinanceEntryDetail from '../finance/FinanceEntryDetail';
import FinanceEntryRow from '../finance/FinanceEntryRow';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import OrderStatusChip from '../orders/OrderStatusChip';
import MovementRow from '../stock/MovementRow';
import SyncStatusChip from '../SyncStatusChip';

function OrderActivity({ record: order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canViewPrices } = usePermissions();
  const { formatMoneyOfKind, formatRelativeDate } = useFormat();
  const { isNarrow } = useLayout();
  const contactName = useSelector(state => selectContactName(state, order));
  const isSale = order.kind === 'sale';
  const number = order.number ?? t('orders.unnumbered');
  const date = formatRelativeDate(order.date);
  const total =
    canViewPrices && formatMoneyOfKind(order.kind, getAdjustedTotal(order));

  return (
    <ListRow
      leading={<IconBadge icon={isSale ? 'tag-outline' : 'cart-outline'} />}
      title={contactName}
      label={joinDetails([number, contactName])}
      accessibilityHint={joinDetails([
        t(`orders.status.${order.status}`),
        date,
        total,
      ])}
      subtitle={isNarrow ? `${number}\n${date}` : joinDetails([number, date])}
      trailing={
        <>
          {canViewPrices && <AppText variant="bodyBold">{total}</AppText>}
          <OrderStatusChip order={order} />
          <SyncStatusChip status={order.syncStatus} />
        </>
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}

function MovementActivity({ record: movement }) {
  const navigation = useNavigation();
  const permissions = usePermissions();
  const openProduct = ({ productId }) =>
    navigation.navigate('ProductDetail', { productId });
  return (
    <MovementRow
      hasProductName
      movement={movement}
      onPress={
        canOpenSourceOrder(movement, permissions) ? undefined : openProduct
      }
    />
  );
}

function EntryActivity({ record: entry, onEntryPress }) {
  return (
    <FinanceEntryRow
      hasContactName
      isBadgeRequired
      entry={entry}
      onPress={onEntryPress}
    />
  );
}

const ROWS_BY_TYPE = {
  order: OrderActivity,
  movement: MovementActivity,
  entry: EntryActivity,
};

export default function RecentActivity() {
  const { t } = useTranslation();
  const activities = useSelector(selectRecentActivity);
  // Held here, so that the sheet stays open when newer activity displaces its row.
  const [openEntryId, setOpenEntryId] = useState(null);
  const openEntry = useSelector(state =>
    selectFinanceEntryById(state, openEntryId),
  );

  if (activities.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="history"
        title={t('home.activity.emptyTitle')}
        message={t('home.activity.emptyMessage')}
      />
    );
  }
  return (
    <>
      <DividedRows>
        {activities.map(({ type, record }) => {
          const Row = ROWS_BY_TYPE[type];
          return (
            <Row
              key={`${type}:${record.id}`}
              record={record}
              onEntryPress={setOpenEntryId}
            />
          );
        })}
      </DividedRows>
      {openEntry && (
        <FinanceEntryDetail
          entry={openEntry}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </>
  );
}
