import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { usePermissions } from '../../hooks/usePermissions';
import {
  selectOnHandQty,
  selectProductCost,
} from '../../store/selectors/stock';
import { spacing } from '../../theme';
import { convertAreaToSheets, hasSize } from '../../utils/area';
import { isPositive } from '../../utils/decimal';
import { calculateGlassTotals } from '../../utils/glassTotals';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import CostMaskToggle from '../CostMaskToggle';
import Divider from '../Divider';
import ProductThumbnail from '../ProductThumbnail';
import QuantityText from '../QuantityText';
import StatRow from '../StatRow';
import ProductStockChip from './ProductStockChip';

/** `qty` in the product's other unit, and its weight. */
function QtyEquivalents({ product, qty }) {
  const {
    formatNumber,
    formatQtyWithUnit,
    formatUnit,
    formatWeight,
    formatWeightCases,
  } = useFormat();
  const { areaM2, weightKg } = calculateGlassTotals([{ product, qty }]);

  function formatSheetCount() {
    const sheetCount = convertAreaToSheets(qty, product);
    return `≈ ${formatNumber(sheetCount, { decimalPlaces: 1 })} ${formatUnit(
      'sheet',
    )}`;
  }

  if (!isPositive(areaM2)) {
    return null;
  }
  const otherUnitText =
    product.unit === 'sheet'
      ? formatQtyWithUnit(areaM2, 'm2')
      : hasSize(product) && formatSheetCount();
  return (
    <>
      <AppText variant="secondary" tone="secondary">
        {joinDetails([otherUnitText, formatWeight(weightKg)])}
      </AppText>
      <AppText variant="secondary" tone="secondary">
        {formatWeightCases(weightKg)}
      </AppText>
    </>
  );
}

function ProductStats({ product }) {
  const { t } = useTranslation();
  const { canViewCosts, canViewPrices } = usePermissions();
  const {
    formatCost,
    formatMoney,
    formatSize,
    formatThickness,
    formatUnitPrice,
  } = useFormat();
  const avgCost = useSelector(
    state => selectProductCost(state, product.id).avgCost,
  );
  const salePrice =
    product.salePriceUnit === 'm2'
      ? formatUnitPrice(product.salePrice, 'm2')
      : formatMoney(product.salePrice);
  const hasRoomForThickness = !hasSize(product) || !canViewCosts;

  return (
    <StatRow
      stats={[
        hasRoomForThickness && {
          label: t('products.fields.thicknessMm'),
          value: formatThickness(product.thicknessMm),
        },
        hasSize(product) && {
          label: t('products.fields.sizeMm'),
          value: formatSize(product),
        },
        canViewPrices && {
          label: t('products.fields.salePrice'),
          value: salePrice,
        },
        canViewCosts && {
          label: t('products.fields.avgCost'),
          value: formatCost(avgCost),
        },
      ]}
    />
  );
}

export default function ProductSummaryCard({ product }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const onHandQty = useSelector(state => selectOnHandQty(state, product.id));

  return (
    <Card>
      <View style={styles.summary}>
        <ProductThumbnail product={product} size={isNarrow ? 56 : 84} />
        <View style={styles.figures}>
          <AppText variant="secondary" tone="secondary">
            {t('products.onHand')}
          </AppText>
          <QuantityText variant="figure" qty={onHandQty} unit={product.unit} />
          <QtyEquivalents product={product} qty={onHandQty} />
          <ProductStockChip product={product} />
        </View>
      </View>
      <CostMaskToggle style={styles.costToggle} />
      <Divider />
      <ProductStats product={product} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  figures: { alignItems: 'flex-start', gap: 2, maxWidth: '100%' },
  costToggle: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
