import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { NO_ROUND_OFF } from '../../utils/financeEntryForm';
import { formatMoneyInput } from '../../utils/numberInput';
import Button from '../Button';
import MoneyField from '../forms/MoneyField';
import IconButton from '../IconButton';

/** A link that expands to the round-off input, prefilled with `suggestedAmount`. */
export default function RoundOffField({
  isExpanded,
  suggestedAmount,
  discountLimit,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  if (!isExpanded) {
    const discountAmount = formatMoneyInput(suggestedAmount);
    return (
      <Button
        variant="link"
        icon="content-cut"
        label={
          suggestedAmount
            ? t('financeEntryForm.roundOff.addAmount', {
                amount: formatMoney(suggestedAmount),
              })
            : t('financeEntryForm.roundOff.add')
        }
        onPress={() => onChange({ hasRoundOff: true, discountAmount })}
        style={styles.link}
      />
    );
  }
  return (
    <MoneyField
      name="discountAmount"
      label={t('finance.kinds.round_off')}
      hint={
        discountLimit === null
          ? t('financeEntryForm.roundOff.hint')
          : t('financeEntryForm.roundOff.limitHint', {
              amount: formatMoney(discountLimit),
            })
      }
      autoFocus
      trailing={
        <IconButton
          icon="close"
          size={20}
          tone="inactive"
          label={t('financeEntryForm.roundOff.remove')}
          onPress={() => onChange(NO_ROUND_OFF)}
        />
      }
      onValueChange={discountAmount => onChange({ discountAmount })}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
