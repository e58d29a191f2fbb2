import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { fonts, sizes, spacing, typography } from '../../theme';
import { isNegative, isPositive } from '../../utils/decimal';
import {
  getEntryMode,
  getSuggestedDiscount,
} from '../../utils/financeEntryForm';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import MoneyField from '../forms/MoneyField';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import RoundOffField from './RoundOffField';

/** `preview` is the result of previewSettlement; `onChange` receives the changed values. */
export default function EntryAmountCard({
  values,
  contact,
  preview,
  discountLimit,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const mode = getEntryMode(values);
  const isSettlement = mode === 'settlement' && Boolean(contact);
  const isOverpaid = isSettlement && isNegative(preview.unpaidAmount);
  const credit = { amount: formatMoney(contact?.availableCredit) };
  const hintsByMode = {
    settlement: t('financeEntryForm.outstanding', {
      amount: formatMoney(preview.owedAmount),
    }),
    refund: t('financeEntryForm.refundable', credit),
  };

  return (
    <Card isPadded>
      <MoneyField
        name="amount"
        label={t('financeEntryForm.amount')}
        hint={contact && hintsByMode[mode]}
        autoFocus={mode === 'other' || mode === 'prepayment'}
        inputStyle={styles.amountInput}
        onValueChange={amount => onChange({ amount, isAmountEdited: true })}
      />
      {isOverpaid && (
        <Button
          variant="secondary"
          icon="cash-plus"
          label={t(`financeEntryForm.recordAsPrepayment.${values.type}`)}
          onPress={() => onChange({ isPrepayment: true, isAmountEdited: true })}
        />
      )}
      {isSettlement && (values.hasRoundOff || !isOverpaid) && (
        <RoundOffField
          isExpanded={values.hasRoundOff}
          suggestedAmount={getSuggestedDiscount(preview)}
          discountLimit={discountLimit}
          onChange={onChange}
        />
      )}
      {isSettlement && isPositive(contact.availableCredit) && (
        <Banner message={t('financeEntryForm.unusedCredit', credit)} />
      )}
      {(isSettlement || mode === 'prepayment') && (
        <>
          <Divider />
          <SwitchField
            name="isPrepayment"
            label={t(`finance.prepayment.${values.type}`)}
            hint={
              isPositive(contact?.openingOutstandingAmount)
                ? t('financeEntryForm.prepaymentOpeningHint')
                : t('financeEntryForm.prepaymentHint')
            }
            onValueChange={isPrepayment => onChange({ isPrepayment })}
          />
        </>
      )}
      {mode === 'other' && (
        <TextField
          name="note"
          label={t('financeEntryForm.purpose.label')}
          placeholder={t(`financeEntryForm.purpose.${values.type}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  amountInput: {
    minHeight: sizes.button + spacing.sm,
    fontFamily: fonts.extraBold,
    fontSize: typography.title.fontSize,
  },
});
