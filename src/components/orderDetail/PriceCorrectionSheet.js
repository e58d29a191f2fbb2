import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useWriteForm } from '../../hooks/useWriteForm';
import { subtractMoney } from '../../utils/decimal';
import { formatMoneyInput, parseNumberInput } from '../../utils/numberInput';
import { getAdjustedTotal } from '../../utils/orders';
import {
  addCheck,
  buildAmountRule,
  buildNoteRule,
} from '../../utils/validation';
import Card from '../Card';
import FormSheet from '../forms/FormSheet';
import MoneyField from '../forms/MoneyField';
import TextField from '../forms/TextField';
import StatRow from '../StatRow';

/** Takes the agreed total and posts its signed difference from the current one. */
export default function PriceCorrectionSheet({ order, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // Kept from the opening, because `order` includes the write as soon as it is queued.
  const [currentTotal] = useState(getAdjustedTotal(order));
  const form = useWriteForm({
    initialValues: { total: formatMoneyInput(currentTotal), note: '' },
    schema: {
      total: addCheck(
        buildAmountRule({ sign: 'nonNegative' }),
        total => total === currentTotal && t('orderDetail.price.unchanged'),
      ),
      note: buildNoteRule({ isRequired: true }),
    },
    buildWrite: ({ total, note }) => ({
      type: 'adjustOrderPrice',
      payload: {
        orderId: order.id,
        amount: subtractMoney(total, currentTotal),
        note,
      },
      successMessage: t('orderDetail.price.saved'),
    }),
    onSaved: onClose,
    isReopenable: false,
  });
  const agreedTotal = parseNumberInput(form.values.total).value;
  const difference = agreedTotal && subtractMoney(agreedTotal, currentTotal);

  return (
    <FormSheet
      form={form}
      title={t('orderDetail.price.title')}
      onClose={onClose}
    >
      <Card>
        <StatRow
          stats={[
            {
              label: t('orderDetail.price.currentTotal'),
              value: formatMoney(currentTotal),
            },
            {
              label: t('orderDetail.price.difference'),
              value: formatMoney(difference, { isSigned: true }),
            },
          ]}
        />
      </Card>
      <MoneyField name="total" label={t('orderDetail.price.agreedTotal')} />
      <TextField
        name="note"
        label={t('forms.correction.reason')}
        placeholder={t('orderDetail.price.reasonPlaceholder')}
        hint={t('documents.printedOnStatement')}
      />
    </FormSheet>
  );
}
