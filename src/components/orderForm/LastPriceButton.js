import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { formatMoneyInput } from '../../utils/numberInput';
import StatusChip from '../StatusChip';
import Touchable from '../Touchable';

/** Offers `lastPrice` while the line has another. onSelect receives the line's changed fields. */
export default function LastPriceButton({ item, lastPrice, onSelect }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatUnitPrice } = useFormat();
  if (!lastPrice) {
    return null;
  }
  const { unitPrice, priceUnit, date } = lastPrice;
  const { payloadLine } = item;
  if (
    payloadLine.unitPrice === unitPrice &&
    payloadLine.priceUnit === priceUnit
  ) {
    return null;
  }
  const label = t('orderForm.useLastPrice', {
    price: formatUnitPrice(unitPrice, priceUnit),
    date: formatRelativeDate(date),
  });
  return (
    <Touchable
      label={label}
      onPress={() =>
        onSelect({ unitPrice: formatMoneyInput(unitPrice), priceUnit })
      }
      style={styles.target}
    >
      <StatusChip icon="history" tone="info" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the 44-point target use the gaps around the chip.
  target: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -spacing.sm,
  },
});
