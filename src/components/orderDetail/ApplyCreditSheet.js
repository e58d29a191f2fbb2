import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useWriteForm } from '../../hooks/useWriteForm';
import { getMinMoney, toDecimal } from '../../utils/decimal';
import { formatMoneyInput } from '../../utils/numberInput';
import { addCheck, buildAmountRule } from '../../utils/validation';
import Card from '../Card';
import FormSheet from '../forms/FormSheet';
import MoneyField from '../forms/MoneyField';
import StatRow from '../StatRow';

export default function ApplyCreditSheet({ order, contact, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // Kept from the opening, because both records include the write as soon as it is queued.
  const [availableCredit] = useState(contact.availableCredit);
  const [outstandingAmount] = useState(order.outstandingAmount);
  const maxAmount = getMinMoney(availableCredit, outstandingAmount);
  const form = useWriteForm({
    initialValues: { amount: formatMoneyInput(maxAmount) },
    schema: {
      amount: addCheck(
        buildAmountRule(),
        amount =>
          toDecimal(amount).gt(maxAmount) &&
          t('orderDetail.credit.tooLarge', { amount: formatMoney(maxAmount) }),
      ),
    },
    buildWrite: ({ amount }) => ({
      type: 'allocateCredit',
      payload: { orderId: order.id, amount },
    }),
    onSaved: onClose,
    isReopenable: false,
  });
  const title = t('writes.order.allocateCredit');

  return (
    <FormSheet
      form={form}
      title={title}
      buttons={[{ label: title }]}
      onClose={onClose}
    >
      <Card>
        <StatRow
          stats={[
            {
              label: t('orderDetail.credit.available'),
              value: formatMoney(availableCredit),
              tone: 'success',
            },
            {
              label: t('orderDetail.outstanding'),
              value: formatMoney(outstandingAmount),
            },
          ]}
        />
      </Card>
      <MoneyField name="amount" label={t('orderDetail.credit.amount')} />
    </FormSheet>
  );
}
