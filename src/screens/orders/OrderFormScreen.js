import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import FirstLoadGate from '../../components/FirstLoadGate';
import OrderLoader from '../../components/orderDetail/OrderLoader';
import OrderForm from '../../components/orderForm/OrderForm';
import Screen from '../../components/Screen';
import { useOrder } from '../../hooks/orderDetail/useOrder';
import { selectIsFirstLoad } from '../../store/cacheSlice';
import { copyOrderFields } from '../../utils/orderForm';

function NotDraftScreen({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('orderForm.editDraft')} subtitle={order.number}>
      <EmptyState
        icon="lock-outline"
        title={t('orderForm.notDraft.title')}
        message={t('orderForm.notDraft.message')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

function StoredOrderForm({ orderId, isDuplicate, isCounterSale }) {
  const { order } = useOrder(orderId);
  // The order is read once, so that a later change or deletion keeps what was typed.
  const [source, setSource] = useState(null);
  if (!source && order && (isDuplicate || order.status === 'draft')) {
    setSource(
      isDuplicate ? copyOrderFields(order) : { ...order, isCounterSale },
    );
  }
  return source ? (
    <OrderForm source={source} />
  ) : (
    <OrderLoader orderId={orderId} Content={NotDraftScreen} />
  );
}

export default function OrderFormScreen({ route: { params } }) {
  const { kind, orderId, duplicateOrderId, failedClientId } = params;
  const { t } = useTranslation();
  const isFirstLoad = useSelector(selectIsFirstLoad);

  if (isFirstLoad) {
    return (
      <Screen title={t(`orders.${kind}.add`)}>
        <FirstLoadGate />
      </Screen>
    );
  }
  // A failed write brings its own values.
  if (failedClientId) {
    return <OrderForm source={{ kind, id: orderId }} />;
  }
  if (orderId || duplicateOrderId) {
    return (
      <StoredOrderForm
        orderId={orderId ?? duplicateOrderId}
        isDuplicate={!orderId}
        isCounterSale={params.isCounterSale}
      />
    );
  }
  return <OrderForm source={copyOrderFields(params)} />;
}
