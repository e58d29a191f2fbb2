import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Icon from '../Icon';
import ListRow from '../ListRow';
import { ORDER_NUMBER_WIDTH } from '../orders/orderNumberWidth';
import VirtualList from '../VirtualList';

/** Selects which of the unpaid `orders` an entry settles. */
export default function OrderChoiceSheet({
  orders,
  orderIds,
  onChange,
  isVisible,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();

  function clearSelection() {
    onChange([]);
    onClose();
  }

  function renderItem({ item: order }) {
    const isChecked = orderIds.includes(order.id);
    const otherIds = orderIds.filter(id => id !== order.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isChecked ? 'info' : 'inactive'}
          />
        }
        title={order.number ?? t('orders.unnumbered')}
        subtitle={formatDate(order.date)}
        trailing={
          <AppText variant="bodyBold">
            {formatMoney(order.outstandingAmount)}
          </AppText>
        }
        minTextWidth={ORDER_NUMBER_WIDTH}
        onPress={() => onChange(isChecked ? otherIds : [...otherIds, order.id])}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('financeEntryForm.orders.choose')}
      isTall
      isPadded={false}
      isScrollable={false}
      footerButtons={[
        { label: t('financeEntryForm.orders.all'), onPress: clearSelection },
        { label: t('common.done'), onPress: onClose },
      ]}
      onClose={onClose}
    >
      <VirtualList
        data={orders}
        renderItem={renderItem}
        keyExtractor={order => order.id}
      />
    </BottomSheet>
  );
}
