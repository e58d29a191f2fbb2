import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { getEntryOutcome } from '../../utils/financeEntryForm';
import AppText from '../AppText';
import DetailRow from '../DetailRow';

/** The debt or credit that is left once the entry is saved. */
export default function EntryOutcome({ values, contact, preview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { kind, amount } = getEntryOutcome(values, contact, preview);
  const orderCount = values.orderIds.length;
  const label =
    kind === 'debt' && orderCount > 0
      ? t('financeEntryForm.outcome.orderDebt', { count: orderCount })
      : t(`financeEntryForm.outcome.${kind}`);
  return (
    <DetailRow
      label={label}
      value={
        <AppText
          variant="heading"
          tone={kind === 'excess' ? 'error' : 'default'}
        >
          {formatMoney(amount)}
        </AppText>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
