import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import CostScope from '../../components/CostScope';
import FooterSummary from '../../components/FooterSummary';
import SwitchField from '../../components/forms/SwitchField';
import PortionFormGate from '../../components/fulfillment/PortionFormGate';
import PortionFormScreen from '../../components/fulfillment/PortionFormScreen';
import OrderLoader from '../../components/orders/OrderLoader';
import { usePortionForm } from '../../hooks/fulfillment/usePortionForm';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { isPositive, sumMoney } from '../../utils/decimal';
import { buildRefundParams, previewCredit } from '../../utils/orderEvents';
import { buildRow } from '../../utils/portionForm';

function ReturnForm({ context, rows }) {
  const { order } = context;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { formatMoney } = useFormat();
  const { form, items } = usePortionForm({
    context,
    rows,
    onSaved: leaveScreen,
  });
  const { creditAmount, releasedAmount } = previewCredit(
    order,
    sumMoney(items.map(item => item.portion?.amount)),
  );

  function offerRefund() {
    return confirm({
      title: t('fulfillment.refund.title', {
        amount: formatMoney(releasedAmount),
      }),
      message: t(`fulfillment.refund.message.${order.kind}`),
      confirmLabel: t('fulfillment.refund.accept'),
      cancelLabel: t('fulfillment.refund.decline'),
    });
  }

  async function leaveScreen() {
    if (isPositive(releasedAmount) && (await offerRefund())) {
      navigation.replace(
        'FinanceEntryForm',
        buildRefundParams(order, releasedAmount),
      );
    } else {
      navigation.goBack();
    }
  }

  const renderRowFooter = useCallback(
    (item, rowName) =>
      isPositive(item.qty) && (
        <SwitchField
          name={`${rowName}.isDamaged`}
          label={t('orderDetail.damaged')}
          hint={t(`fulfillment.returned.damagedHint.${order.kind}`)}
        />
      ),
    [order.kind, t],
  );

  return (
    <PortionFormScreen
      context={context}
      form={form}
      items={items}
      renderRowFooter={renderRowFooter}
      noteHint={t('documents.printedOnStatement')}
      footerContent={
        <FooterSummary
          captions={[t('fulfillment.returned.credit')]}
          figure={formatMoney(creditAmount)}
        />
      }
    />
  );
}

function ReturnContent(orderProps) {
  return (
    <CostScope kind={orderProps.order.kind}>
      <PortionFormGate
        {...orderProps}
        stage="returned"
        buildRows={items => items.map(item => buildRow(item, 0))}
        Form={ReturnForm}
      />
    </CostScope>
  );
}

export default function OrderReturnScreen({ route }) {
  return <OrderLoader orderId={route.params.orderId} Content={ReturnContent} />;
}
