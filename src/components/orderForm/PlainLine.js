import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { hasSize } from '../../utils/area';
import { isPositive } from '../../utils/decimal';
import MoneyField from '../forms/MoneyField';
import QuantityField from '../forms/QuantityField';
import SwipeToRemove from '../forms/SwipeToRemove';
import LastPriceButton from './LastPriceButton';
import LineBreakdown from './LineBreakdown';
import LineExtraFields from './LineExtraFields';
import { buildLineActions, DONE_KEY_PROPS } from './lineFields';
import LineHeading from './LineHeading';
import LineWarning from './LineWarning';
import TimesSign from './TimesSign';

/** A quantity and a price. Further pricing options are in its menu. */
function PlainLine({
  item,
  index,
  editor,
  warehouseId,
  lastPrice,
  shortStockQty,
  isCounterSale,
}) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { line, product } = item;
  const { name } = product;
  const hasBreakdown =
    line.priceUnit !== product.unit || isPositive(item.payloadLine.extraAmount);
  const actions = [
    product.unit === 'm2' && {
      icon: 'ruler-square',
      label: t('orderForm.cutSizes'),
      description: t('orderForm.cutSizesHint'),
      onPress: () => editor.startCutGroup(line),
    },
    product.unit === 'sheet' &&
      hasSize(product) && {
        icon: 'swap-horizontal',
        label:
          line.priceUnit === 'm2'
            ? t('orderForm.pricePerSheet')
            : t('orderForm.pricePerM2'),
        description: t('orderForm.priceUnitHint'),
        onPress: () => editor.switchPriceUnit(line, product),
      },
    ...buildLineActions(line, editor, t),
  ];

  return (
    <SwipeToRemove onRemove={() => editor.removeLine(line)}>
      {() => (
        <View style={styles.line}>
          <LineHeading
            item={item}
            amount={item.amount}
            warehouseId={warehouseId}
            actions={actions}
          />
          <View style={styles.fields}>
            <QuantityField
              name={`lines.${index}.qty`}
              label={t('orderForm.qtyOf', { name })}
              isLabelHidden
              product={product}
              style={styles.qty}
            />
            {!isNarrow && <TimesSign />}
            <MoneyField
              name={`lines.${index}.unitPrice`}
              label={t('orderForm.priceOf', { name })}
              isLabelHidden
              unit={
                isNarrow && line.priceUnit === 'sheet' ? null : line.priceUnit
              }
              style={styles.price}
              {...(!line.hasExtras && DONE_KEY_PROPS)}
            />
          </View>
          <LastPriceButton
            item={item}
            lastPrice={lastPrice}
            onSelect={price => editor.updateLine(line, price)}
          />
          {line.hasExtras && <LineExtraFields index={index} />}
          {hasBreakdown && <LineBreakdown item={item} />}
          <LineWarning
            product={product}
            shortStockQty={shortStockQty}
            isCounterSale={isCounterSale}
          />
        </View>
      )}
    </SwipeToRemove>
  );
}

export default memo(PlainLine);

const styles = StyleSheet.create({
  line: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fields: { flexDirection: 'row', gap: spacing.sm },
  qty: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
  price: { flexGrow: 3, flexBasis: 110, minWidth: 0 },
});
