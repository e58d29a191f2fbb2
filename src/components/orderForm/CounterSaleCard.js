import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/company';
import { selectDiscountLimit } from '../../store/selectors/finance';
import { spacing } from '../../theme';
import { subtractMoney } from '../../utils/decimal';
import { formatMoneyInput } from '../../utils/numberInput';
import { listRoundOffAmounts } from '../../utils/orderForm';
import Card from '../Card';
import MoneyField from '../forms/MoneyField';
import PaymentMethodField from '../forms/PaymentMethodField';
import PresetChips from '../forms/PresetChips';
import SwitchField from '../forms/SwitchField';
import { DONE_KEY_PROPS } from './lineFields';

/** Turns a sale into one that is confirmed, shipped and paid in one step. */
export default function CounterSaleCard({ form, total, isQuotation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const discountLimit = useSelector(selectDiscountLimit);
  const today = useSelector(selectToday);
  const { isCounterSale, discountAmount } = form.values;

  // The shipment and the receipt take the order's date, and a quotation can be weeks old.
  function updateQuotationDate(isSelected) {
    if (isQuotation && isSelected) {
      form.setFieldValue('date', today);
    }
  }

  function toggleRoundOff({ value }) {
    form.setFieldValue('discountAmount', value === discountAmount ? '' : value);
  }

  return (
    <Card isPadded style={styles.card}>
      <SwitchField
        name="isCounterSale"
        label={t('orderForm.counterSale')}
        hint={t('orderForm.counterSaleHint')}
        onValueChange={updateQuotationDate}
      />
      {isCounterSale && (
        <>
          <PaymentMethodField />
          <View style={styles.roundOff}>
            <MoneyField
              name="discountAmount"
              label={t('orderForm.roundOff')}
              {...DONE_KEY_PROPS}
            />
            <PresetChips
              label={t('forms.presets', { label: t('orderForm.roundOff') })}
              presets={listRoundOffAmounts(total, discountLimit).map(
                amount => ({
                  value: formatMoneyInput(amount),
                  label: t('orderForm.roundTo', {
                    amount: formatMoney(subtractMoney(total, amount)),
                  }),
                }),
              )}
              value={discountAmount}
              onSelect={toggleRoundOff}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  roundOff: { gap: spacing.xs },
});
