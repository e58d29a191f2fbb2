import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { isPositive, subtractMoney } from '../../utils/decimal';
import { readNumberInput } from '../../utils/numberInput';
import { joinDetails } from '../../utils/text';
import FooterSummary from '../FooterSummary';

/** The glass of the order and its total. A counter sale adds its payment method and round-off. */
export default function OrderFormTotals({ summary, values }) {
  const { t } = useTranslation();
  const { formatGlassTotals, formatMoney, formatPaymentMethod } = useFormat();
  const discount = readNumberInput(values.discountAmount);
  const hasDiscount =
    values.isCounterSale && isPositive(discount) && discount.lt(summary.total);
  const amountText = formatMoney(
    hasDiscount ? subtractMoney(summary.total, discount) : summary.total,
  );

  const paymentText = joinDetails([
    values.isCounterSale && formatPaymentMethod(values.method),
    hasDiscount &&
      t('orderForm.afterRoundOff', { amount: formatMoney(discount) }),
  ]);

  return (
    <FooterSummary
      captions={[
        formatGlassTotals(summary.glassTotals) || t('common.total'),
        paymentText,
      ]}
      figure={amountText}
      aria-label={`${t('common.total')} ${amountText}`}
    />
  );
}
