import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import DetailLine from '../../components/DetailLine';
import FormScreen from '../../components/forms/FormScreen';
import ListRow from '../../components/ListRow';
import ProductGlassFields from '../../components/products/ProductGlassFields';
import ProductIdentityFields from '../../components/products/ProductIdentityFields';
import ProductPriceFields from '../../components/products/ProductPriceFields';
import ProductThumbnail from '../../components/ProductThumbnail';
import { useProductForm } from '../../hooks/products/useProductForm';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme';
import { convertSheetsToArea, hasSize } from '../../utils/area';
import { readGlassSpec } from '../../utils/productForm';

export default function ProductFormScreen() {
  const { t } = useTranslation();
  const { formatQtyWithUnit, formatSize } = useFormat();
  const { hasDetailPane: hasTwoColumns } = useLayout();
  const params = useRoute().params ?? {};
  const { form, priceNames, changeGlassSpec } = useProductForm(params);
  const { name, sku, barcode } = form.values;
  const spec = readGlassSpec(form.values);
  const sheetArea = formatQtyWithUnit(convertSheetsToArea(1, spec), 'm2');
  const isPreviewEmpty = !hasSize(spec) && !sku && !barcode;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];

  return (
    <FormScreen
      form={form}
      title={t(
        params.productId ? 'productForm.editTitle' : 'productForm.newTitle',
      )}
      maxWidth={hasTwoColumns ? sizes.pageMaxWidth : sizes.formMaxWidth}
    >
      <View style={[styles.column, hasTwoColumns && styles.row]}>
        <View style={columnStyle}>
          <Card>
            <ListRow
              leading={<ProductThumbnail product={spec} size={64} />}
              title={name || t('productForm.previewTitle')}
              subtitle={isPreviewEmpty && t('productForm.previewHint')}
            >
              {hasSize(spec) && (
                <DetailLine parts={[formatSize(spec), sheetArea]} />
              )}
              <DetailLine parts={[sku, barcode]} />
            </ListRow>
          </Card>
          <ProductGlassFields spec={spec} onChange={changeGlassSpec} />
        </View>
        <View style={columnStyle}>
          <ProductIdentityFields form={form} />
          <ProductPriceFields
            form={form}
            productId={params.productId}
            priceNames={priceNames}
          />
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  halfColumn: { flex: 1 },
});
