import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { isPositive } from '../../utils/decimal';
import AppText from '../AppText';
import DetailLine from '../DetailLine';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import QuantityText from '../QuantityText';
import ReplacedValues from './ReplacedValues';

function ImportProductRow({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const details = [
    row.sku,
    isPositive(row.thicknessMm) && format.formatThickness(row.thicknessMm),
    format.formatSize(row),
  ];
  const prices = [
    isPositive(row.purchasePrice) &&
      t('imports.buyAt', {
        price: format.formatUnitCost(row.purchasePrice, row.purchasePriceUnit),
      }),
    isPositive(row.salePrice) &&
      t('imports.sellAt', {
        price: format.formatUnitPrice(row.salePrice, row.salePriceUnit),
      }),
  ].filter(Boolean);

  return (
    <ListRow
      leading={<ProductThumbnail product={row} />}
      title={row.name}
      subtitle={<DetailLine parts={details} />}
      trailing={
        row.openingQty && (
          <QuantityText
            qty={row.openingQty}
            unit={row.unit}
            tone="success"
            isSigned
            isStacked
          />
        )
      }
    >
      {row.outcome === 'new' && (
        <View style={styles.prices}>
          {prices.map(price => (
            <AppText key={price} variant="secondary" tone="secondary">
              {price}
            </AppText>
          ))}
        </View>
      )}
      <ReplacedValues row={row} />
    </ListRow>
  );
}

export default memo(ImportProductRow);

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
