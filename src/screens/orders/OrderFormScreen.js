import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CostScope from '../../components/CostScope';
import FirstLoadGate from '../../components/FirstLoadGate';
import OrderForm from '../../components/orderForm/OrderForm';
import OrderFallback from '../../components/orders/OrderFallback';
import Screen from '../../components/Screen';
import { useOrder } from '../../hooks/orders/useOrder';
import { selectIsFirstLoad } from '../../store/cacheSlice';
import { copyOrderFields } from '../../utils/orderForm';

function StoredOrderForm({ orderId, isDuplicate, isCounterSale }) {
  const { order, isLoading, error, refetch } = useOrder(orderId);
  // The order is read once, so that a later change or deletion keeps what was typed.
  const [source, setSource] = useState(null);
  if (!source && order) {
    setSource(
      isDuplicate ? copyOrderFields(order) : { ...order, isCounterSale },
    );
  }
  return source ? (
    <OrderForm source={source} />
  ) : (
    <OrderFallback isLoading={isLoading} error={error} refetch={refetch} />
  );
}

function OrderFormContent({ params }) {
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

export default function OrderFormScreen({ route: { params } }) {
  return (
    <CostScope kind={params.kind}>
      <OrderFormContent params={params} />
    </CostScope>
  );
}
