import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { getSignedAmount } from '../../utils/financeEntries';
import AppText from '../AppText';

/** The signed cash of `entry`, struck through if the entry is void. */
export default function EntryAmount({ entry, variant = 'bodyBold' }) {
  const { formatMoney } = useFormat();
  const tone = entry.direction === 'in' ? 'success' : 'default';
  return (
    <AppText
      variant={variant}
      tone={entry.isVoid ? 'inactive' : tone}
      style={entry.isVoid && styles.void}
    >
      {formatMoney(getSignedAmount(entry), { isSigned: true })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  void: { textDecorationLine: 'line-through' },
});
