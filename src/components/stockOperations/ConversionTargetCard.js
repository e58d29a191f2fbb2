import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { convertSheetsToArea } from '../../utils/area';
import { readNumberInput } from '../../utils/numberInput';
import { isSameGlass } from '../../utils/stockOperations';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import ProductField from './ProductField';
import StockChangeRow from './StockChangeRow';

/** The field toProductId: the m² product that receives the area of the opened sheets. */
export default function ConversionTargetCard({
  form,
  sheetProduct,
  areaProduct,
  onAdd,
}) {
  const { t } = useTranslation();
  const { qty, warehouseId } = form.values;

  return (
    <Card>
      <ProductField
        name="toProductId"
        label={t('stockOperations.conversion.chooseTarget')}
        warehouseId={warehouseId}
        filterProduct={product => product.unit === 'm2'}
        filterHint={t('stockOperations.filterHints.area')}
      />
      {areaProduct && (
        <View style={styles.content}>
          <StockChangeRow
            form={form}
            label={t('stockOperations.inStock')}
            product={areaProduct}
            qty={convertSheetsToArea(readNumberInput(qty), sheetProduct)}
            toWarehouseId={warehouseId}
          />
          {!isSameGlass(sheetProduct, areaProduct) && (
            <Banner
              tone="warning"
              icon="alert-outline"
              message={t('stockOperations.conversion.differentGlass')}
            />
          )}
        </View>
      )}
      <Divider />
      <Button
        variant="link"
        icon="plus-circle-outline"
        label={t('stockOperations.conversion.addTarget')}
        onPress={onAdd}
        style={styles.addButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  addButton: { margin: spacing.xs },
});
