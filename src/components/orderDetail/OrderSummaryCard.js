import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import {
  selectContactName,
  selectWarehouseName,
} from '../../store/selectors/recordNames';
import { spacing } from '../../theme';
import { getAdjustedTotal, isOrderPosted } from '../../utils/orders';
import { canManageOrderKind } from '../../utils/permissions';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import CostMaskToggle from '../CostMaskToggle';
import Divider from '../Divider';
import Icon from '../Icon';
import ListRow from '../ListRow';
import OrderStatusChip from '../orders/OrderStatusChip';
import SyncStatusChip from '../SyncStatusChip';
import OrderProgress from './OrderProgress';

function Remark({ icon, text }) {
  if (!text) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.remark}>
        <Icon name={icon} size={18} tone="inactive" />
        <AppText selectable variant="secondary" style={styles.remarkText}>
          {text}
        </AppText>
      </View>
    </>
  );
}

function OrderSummaryCard({ order, products, contact }) {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const canManage = canManageOrderKind(usePermissions(), order.kind);
  const contactName = useSelector(state => selectContactName(state, order));
  const warehouseName = useSelector(state => selectWarehouseName(state, order));
  const isCancelled = order.status === 'cancelled';
  const isAwaitingShipment =
    order.kind === 'sale' && order.status === 'confirmed';

  function openContact() {
    navigation.navigate('ContactDetail', { contactId: order.contactId });
  }

  return (
    <Card>
      <ListRow
        title={contactName}
        subtitle={joinDetails([formatDate(order.date), warehouseName])}
        trailing={
          <>
            <OrderStatusChip order={order} />
            <SyncStatusChip status={order.syncStatus} />
          </>
        }
        onPress={canManage && contact ? openContact : undefined}
        style={styles.contact}
      />
      <View style={styles.figures}>
        {order.total !== undefined && (
          <View style={styles.total}>
            <AppText
              variant="figure"
              tone={isCancelled ? 'inactive' : 'default'}
              style={isCancelled && styles.cancelledTotal}
            >
              {formatMoney(getAdjustedTotal(order))}
            </AppText>
            {order.kind === 'purchase' && <CostMaskToggle />}
          </View>
        )}
        {isOrderPosted(order) && (
          <OrderProgress order={order} products={products} />
        )}
      </View>
      {isAwaitingShipment && (
        <Remark icon="map-marker-outline" text={contact?.address} />
      )}
      <Remark icon="note-text-outline" text={order.note} />
    </Card>
  );
}

export default memo(OrderSummaryCard);

const styles = StyleSheet.create({
  contact: { paddingBottom: spacing.sm },
  figures: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cancelledTotal: { textDecorationLine: 'line-through' },
  remark: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  remarkText: { flex: 1 },
});
