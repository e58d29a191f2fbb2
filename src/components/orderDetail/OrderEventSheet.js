import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { selectMemberById } from '../../store/selectors/team';
import { selectWarehouseById } from '../../store/selectors/warehouses';
import { spacing } from '../../theme';
import { describeReversal } from '../../utils/orderCorrections';
import {
  canReverseEvent,
  hasLaterReturn,
  isActiveFulfillment,
  listEventItems,
} from '../../utils/orderEvents';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import DetailList from '../DetailList';
import Divider from '../Divider';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import QuantityText from '../QuantityText';
import StatusChip from '../StatusChip';

function EventItemRow({ item: { line, product, qty, unit, isDamaged } }) {
  const { t } = useTranslation();
  const { formatSize } = useFormat();
  return (
    <ListRow
      isDense
      leading={<ProductThumbnail product={product} size={40} />}
      title={product.name}
      subtitle={formatSize(line) || formatSize(product)}
      trailing={
        <>
          <QuantityText variant="bodyBold" qty={qty} unit={unit} />
          {isDamaged && (
            <StatusChip tone="error" label={t('orderDetail.damaged')} />
          )}
        </>
      }
    />
  );
}

/** The goods of one event, with its delivery note and its reversal. */
export default function OrderEventSheet({ order, event, products, sheets }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const permissions = usePermissions();
  const memberName = useSelector(
    state => selectMemberById(state, event.memberId)?.name,
  );
  const warehouseName = useSelector(
    state => selectWarehouseById(state, event.warehouseId)?.name,
  );
  const isActive = isActiveFulfillment(event);

  const buttons = [
    canReverseEvent(order, event, permissions) && {
      label: t('orderDetail.reverse.action'),
      variant: 'secondary',
      tone: 'error',
      onPress: () =>
        sheets.openCorrection(format =>
          describeReversal(
            { order, products, t, format },
            event,
            warehouseName,
          ),
        ),
    },
    isActive &&
      order.kind === 'sale' && {
        label: t('orderDetail.deliveryNote'),
        onPress: () => sheets.openDeliveryNote(event),
      },
  ];
  const details = (
    <>
      <Divider isInset />
      <DetailList
        details={[
          { label: t('forms.date'), value: formatDate(event.date) },
          { label: t('forms.warehouse'), value: warehouseName },
          { label: t('orderDetail.handledBy'), value: memberName },
          { label: t('common.note'), value: event.note },
        ]}
      />
      {isActive && hasLaterReturn(order, event) && (
        <Banner
          message={t('orderDetail.reverse.hasReturn')}
          style={styles.banner}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t(`orderDetail.events.${event.type}`, { context: order.kind })}
      footerButtons={buttons.some(Boolean) && buttons}
      isPadded={false}
      isScrollable={false}
      onClose={sheets.closeSheet}
    >
      <FlatList
        data={listEventItems(order, event, products)}
        keyExtractor={item => item.line.id}
        renderItem={({ item }) => <EventItemRow item={item} />}
        ListFooterComponent={details}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
});
