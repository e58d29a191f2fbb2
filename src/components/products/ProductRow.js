import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { selectOnHandQty } from '../../store/selectors/stock';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import QuantityText from '../QuantityText';
import ProductStockChip from './ProductStockChip';

function ProductRow({ product, isSelected, onPress }) {
  const { formatSize, formatThickness } = useFormat();
  const { isNarrow } = useLayout();
  const onHandQty = useSelector(state => selectOnHandQty(state, product.id));
  const dimensions = joinDetails([
    formatThickness(product.thicknessMm),
    // No-break spaces keep the size on one line beside a wide quantity.
    formatSize(product).replace(/ /g, '\u00a0'),
  ]);

  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={dimensions}
      trailing={
        <>
          <QuantityText
            qty={onHandQty}
            unit={product.unit}
            isStacked={isNarrow}
          />
          {!isNarrow && <ProductStockChip product={product} />}
        </>
      }
      isSelected={isSelected}
      onPress={() => onPress(product.id)}
    >
      <AppText variant="secondary" tone="secondary" numberOfLines={1}>
        {product.sku}
      </AppText>
      {isNarrow && (
        <View style={styles.chip}>
          <ProductStockChip product={product} />
        </View>
      )}
    </ListRow>
  );
}

export default memo(ProductRow);

const styles = StyleSheet.create({
  chip: { alignItems: 'flex-start', marginTop: 2 },
});
