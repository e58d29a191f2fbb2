import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { FormContext } from '../../hooks/useFormField';
import { useLayout } from '../../hooks/useLayout';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { selectOnHandQty } from '../../store/selectors/stock';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ProductThumbnail from '../ProductThumbnail';
import LineMenu from './LineMenu';

// Separate from LineHeading, because a reader of FormContext renders on each keystroke.
function LineStockText({ item: { line, product }, warehouseId }) {
  const { t } = useTranslation();
  const { formatQty, formatQtyWithUnit, formatSize } = useFormat();
  const { form } = useContext(FormContext);
  const onHandQty = useValueBeforeWrite(
    form,
    useSelector(state => selectOnHandQty(state, line.productId, warehouseId)),
  );
  const formatStock = product.unit === 'm2' ? formatQtyWithUnit : formatQty;

  return joinDetails([
    !line.cutGroupId && formatSize(product),
    t('orderForm.inStock', { qty: formatStock(onHandQty, product.unit) }),
  ]);
}

/** The product of a line with its stock on hand, the line's `amount` and its menu. */
export default function LineHeading({ item, amount, warehouseId, actions }) {
  const { formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const { product } = item;
  const { name } = product;

  return (
    <View style={styles.heading}>
      {!isNarrow && <ProductThumbnail product={product} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyBold" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {amount && (
            <AppText variant="bodyBold">{formatMoney(amount)}</AppText>
          )}
        </View>
        <AppText variant="secondary" tone="secondary">
          <LineStockText item={item} warehouseId={warehouseId} />
        </AppText>
      </View>
      <LineMenu title={name} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // An amount that does not fit beside the name wraps below it.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
