import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { isPositive } from '../../utils/decimal';
import {
  buildRefundParams,
  getRefundableAmount,
} from '../../utils/orderEvents';
import { getOrderActions } from '../../utils/orders';
import Banner from '../Banner';

/** Offers to pay the order from the contact's credit, or to refund the credit that it left. */
export default function CreditBanner({ order, contact, refunds, onApply }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permissions = usePermissions();
  const { formatMoney } = useFormat();
  const refundableAmount = getRefundableAmount(order, contact, refunds);

  if (getOrderActions(order, permissions, contact).canAllocateCredit) {
    return (
      <Banner
        tone="success"
        icon="cash-check"
        message={t('orderDetail.credit.offer', {
          amount: formatMoney(contact.availableCredit),
        })}
        onPress={onApply}
      />
    );
  }
  if (isPositive(refundableAmount)) {
    return (
      <Banner
        icon="cash-refund"
        message={t('orderDetail.credit.refundOffer', {
          amount: formatMoney(refundableAmount),
        })}
        onPress={() =>
          navigation.navigate(
            'FinanceEntryForm',
            buildRefundParams(order, refundableAmount),
          )
        }
      />
    );
  }
  return null;
}
