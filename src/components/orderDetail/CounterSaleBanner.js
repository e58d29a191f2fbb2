import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/usePermissions';
import { getOrderActions } from '../../utils/orders';
import Banner from '../Banner';

/** Offers to confirm, ship and pay a quotation in one step. */
export default function CounterSaleBanner({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canSellAtCounter } = getOrderActions(order, usePermissions());

  if (!canSellAtCounter || order.syncStatus === 'failed') {
    return null;
  }
  return (
    <Banner
      icon="cash-register"
      message={t('orderDetail.counterSaleOffer')}
      onPress={() =>
        navigation.navigate('OrderForm', {
          kind: order.kind,
          orderId: order.id,
          isCounterSale: true,
        })
      }
    />
  );
}
