import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { fonts, sizes, spacing, typography } from '../../theme';
import { isNegative, isPositive, negateMoney } from '../../utils/decimal';
import {
  getEntryMode,
  getSuggestedDiscount,
} from '../../utils/financeEntryForm';
import Banner from '../Banner';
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
  const owed = { amount: formatMoney(preview.owedAmount) };
  const canPrepayAll =
    mode === 'prepayment' || (isSettlement && !preview.isExcessKept);
  const hintsByMode = {
    settlement: t('financeEntryForm.outstanding', owed),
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
        <SwitchField
          name="keepsExcess"
          label={t(`financeEntryForm.keepExcess.${values.type}`, {
            amount: formatMoney(negateMoney(preview.unpaidAmount)),
          })}
          hint={t('financeEntryForm.keepExcess.hint', owed)}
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
      {canPrepayAll && (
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
