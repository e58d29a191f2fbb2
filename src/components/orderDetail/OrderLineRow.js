import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { isPositive } from '../../utils/decimal';
import { measurePortion } from '../../utils/measures';
import { getPortion, getRemainingPortion } from '../../utils/portions';
import { isCutLine } from '../../utils/pricing';
import AppText from '../AppText';
import ListRow from '../ListRow';
import OrderLineSummary from '../orders/OrderLineSummary';
import ProductThumbnail from '../ProductThumbnail';
import StatusChip from '../StatusChip';

function OrderLineRow({ line, product, kind, isConfirmed }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const navigation = useNavigation();
  const { formatMoney, formatNumber, formatQtyWithUnit } = useFormat();

  function buildChip(labelKey, tone, portion) {
    const { qty, unit } = measurePortion(line, portion, product);
    const qtyText =
      unit === 'm2' ? formatQtyWithUnit(qty, unit) : formatNumber(qty);
    return (
      isPositive(qty) && {
        tone,
        label: t(labelKey, { qty: qtyText }),
      }
    );
  }

  function openProduct() {
    navigation.navigate('ProductDetail', { productId: product.id });
  }

  const chips = [
    isConfirmed &&
      buildChip(
        `orderDetail.${kind}.remaining`,
        'info',
        getRemainingPortion(line),
      ),
    buildChip(
      'orderDetail.returnedQty',
      'warning',
      getPortion(line, 'returned'),
    ),
    buildChip(
      'orderDetail.cancelledQty',
      'brand',
      getPortion(line, 'cancelled'),
    ),
  ]
    .filter(Boolean)
    .map(chip => <StatusChip key={chip.tone} {...chip} />);
  // A chip with an area is too wide for the trailing column.
  const areChipsBelowText = product.unit === 'm2' && !isCutLine(line);
  const amount = line.amount !== undefined && formatMoney(line.amount);

  return (
    <ListRow
      leading={!isNarrow && <ProductThumbnail product={product} size={44} />}
      title={product.name}
      subtitle={<OrderLineSummary line={line} product={product} />}
      trailing={
        <>
          {amount && <AppText variant="bodyBold">{amount}</AppText>}
          {!areChipsBelowText && chips}
        </>
      }
      onPress={product.id ? openProduct : undefined}
    >
      {areChipsBelowText && chips.length > 0 && (
        <View style={styles.chips}>{chips}</View>
      )}
    </ListRow>
  );
}

export default memo(OrderLineRow);

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
