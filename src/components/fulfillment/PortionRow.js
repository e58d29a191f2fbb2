import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import QuantityField from '../forms/QuantityField';
import Stepper from '../forms/Stepper';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';
import StockChange from '../stock/StockChange';

/** The quantity of one line, with its effect on stock. `item` comes from previewRows. */
function PortionRow({ name, item, stage, renderFooter }) {
  const { t } = useTranslation();
  const { formatQtyWithUnit, formatSize } = useFormat();
  const { line, product, unit, remainingQty } = item;
  const fieldProps = {
    name: `${name}.qty`,
    label: t('fulfillment.qtyLabel', {
      name: joinDetails([product.name, formatSize(line)]),
    }),
    isLabelHidden: true,
    style: styles.field,
  };

  return (
    <>
      <ListRow
        leading={<ProductThumbnail product={product} size={44} />}
        title={product.name}
        subtitle={joinDetails([
          formatSize(line) || formatSize(product),
          t(`fulfillment.${stage}.remaining`, {
            qty: formatQtyWithUnit(remainingQty, unit),
          }),
        ])}
      >
        {Boolean(line.note) && (
          <AppText variant="secondary">{line.note}</AppText>
        )}
      </ListRow>
      <View style={styles.body}>
        <View style={styles.entry}>
          {unit === 'piece' ? (
            <Stepper isInteger {...fieldProps} />
          ) : (
            <QuantityField product={product} {...fieldProps} />
          )}
          <View style={styles.stock}>
            {item.portion && (
              <StockChange
                qtyBefore={item.stockBefore}
                qtyAfter={item.stockAfter}
                unit={product.unit}
                caption={t(`fulfillment.inStock.${product.unit}`)}
              />
            )}
          </View>
        </View>
        {renderFooter(item, name)}
      </View>
    </>
  );
}

export default memo(PortionRow);

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  field: { width: 168 },
  stock: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 72,
    justifyContent: 'center',
    minHeight: sizes.button,
  },
});
