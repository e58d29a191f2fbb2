import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectStockedProductIds } from '../../store/selectors/warehouseStock';
import { spacing } from '../../theme';
import Card from '../Card';
import Divider from '../Divider';
import WarehouseField from '../forms/WarehouseField';
import ProductField from './ProductField';

/** The fields warehouseId and productId of `form`, above `children`. Offers products with stock. */
export default function StockLevelCard({
  form,
  productLabel,
  filterProduct = () => true,
  filterHint,
  onProductChange,
  children,
}) {
  const { t } = useTranslation();
  const { warehouseId } = form.values;
  const stockedIds = useSelector(state =>
    selectStockedProductIds(state, warehouseId),
  );

  return (
    <Card>
      <WarehouseField />
      <Divider isInset />
      <ProductField
        name="productId"
        label={productLabel ?? t('forms.product.title')}
        warehouseId={warehouseId}
        filterProduct={product =>
          stockedIds.has(product.id) && filterProduct(product)
        }
        filterHint={filterHint ?? t('stockOperations.filterHints.stocked')}
        onValueChange={onProductChange}
      />
      {children && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
