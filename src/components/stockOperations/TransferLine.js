import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  DELETED_PRODUCT,
  selectProductById,
} from '../../store/selectors/products';
import { spacing } from '../../theme';
import { readNumberInput } from '../../utils/numberInput';
import QuantityField from '../forms/QuantityField';
import SwipeToRemove from '../forms/SwipeToRemove';
import ProductHeading from '../products/ProductHeading';
import StockChangeRow from './StockChangeRow';

export default function TransferLine({ form, index, onRemove }) {
  const { t } = useTranslation();
  const { productId, qty } = form.values.lines[index];
  const product = useSelector(state => selectProductById(state, productId)) ?? {
    ...DELETED_PRODUCT,
    id: productId,
  };
  const { name } = product;

  return (
    <SwipeToRemove
      label={t('stockOperations.transfer.remove', { name })}
      onRemove={onRemove}
    >
      {removeButton => (
        <>
          <ProductHeading product={product} trailing={removeButton} />
          <View style={styles.content}>
            <QuantityField
              name={`lines.${index}.qty`}
              label={t('stockOperations.transfer.lineQty', { name })}
              isLabelHidden
              product={product}
            />
            <StockChangeRow
              form={form}
              label={t('stockOperations.inStock')}
              product={product}
              qty={readNumberInput(qty)}
              fromWarehouseId={form.values.fromWarehouseId}
            />
          </View>
        </>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
