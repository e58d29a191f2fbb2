import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/usePermissions';
import { selectProductCost } from '../../store/selectors/stock';
import { hasSize } from '../../utils/area';
import { isPositive } from '../../utils/decimal';
import { calculateGlassTotals } from '../../utils/glassTotals';
import DetailList from '../DetailList';

export default function ProductAttributes({ product }) {
  const { t } = useTranslation();
  const { canViewCosts, canViewPrices } = usePermissions();
  const {
    formatCost,
    formatGlassType,
    formatQtyWithUnit,
    formatSize,
    formatThickness,
    formatUnit,
    formatUnitCost,
    formatUnitPrice,
    formatWeight,
  } = useFormat();
  const stockValue = useSelector(
    state => selectProductCost(state, product.id).stockValue,
  );
  const sheet =
    hasSize(product) &&
    calculateGlassTotals([
      { product: { ...product, unit: 'sheet' }, qty: '1' },
    ]);

  const valuesByField = {
    name: product.name,
    sku: product.sku,
    barcode: product.barcode,
    category: product.category,
    glassType: formatGlassType(product.glassType),
    thicknessMm: formatThickness(product.thicknessMm),
    sizeMm: formatSize(product),
    sheetArea: sheet && formatQtyWithUnit(sheet.areaM2, 'm2'),
    sheetWeight: sheet && formatWeight(sheet.weightKg),
    unit: formatUnit(product.unit),
    lowStock:
      isPositive(product.lowStock) &&
      formatQtyWithUnit(product.lowStock, product.unit),
    salePrice:
      canViewPrices &&
      formatUnitPrice(product.salePrice, product.salePriceUnit),
    purchasePrice:
      canViewCosts &&
      formatUnitCost(product.purchasePrice, product.purchasePriceUnit),
    stockValue: canViewCosts && formatCost(stockValue),
  };
  const details = Object.entries(valuesByField).map(([field, value]) => ({
    label: t(`products.fields.${field}`),
    value,
  }));
  return <DetailList details={details} />;
}
