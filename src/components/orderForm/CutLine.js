import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Button from '../Button';
import SwipeToRemove from '../forms/SwipeToRemove';
import CutGroupHeader from './CutGroupHeader';
import CutSizeFields from './CutSizeFields';
import LineBreakdown from './LineBreakdown';
import LineExtraFields from './LineExtraFields';
import LineWarning from './LineWarning';

/** One row of a table of cut sizes. The first row also draws the table's product and prices. */
function CutLine({
  item,
  index,
  editor,
  warehouseId,
  lastPrice,
  shortStockQty,
  isCounterSale,
  isGroupStart,
  isGroupEnd,
  isTarget,
}) {
  const { t } = useTranslation();
  const { line, product } = item;

  return (
    <>
      {isGroupStart && (
        <CutGroupHeader
          item={item}
          index={index}
          editor={editor}
          warehouseId={warehouseId}
          lastPrice={lastPrice}
          isOnlyRow={isGroupEnd}
        />
      )}
      <SwipeToRemove onRemove={() => editor.removeLine(line)}>
        {() => (
          <View style={styles.row}>
            <CutSizeFields
              line={line}
              index={index}
              editor={editor}
              isGroupStart={isGroupStart}
              isGroupEnd={isGroupEnd}
              isTarget={isTarget}
            />
            {line.hasExtras && <LineExtraFields index={index} />}
            <LineBreakdown item={item} hasAmount />
          </View>
        )}
      </SwipeToRemove>
      {isGroupEnd && (
        <View style={styles.groupFooter}>
          <LineWarning
            product={product}
            shortStockQty={shortStockQty}
            isCounterSale={isCounterSale}
          />
          <Button
            variant="link"
            icon="plus"
            label={t('orderForm.addSize')}
            onPress={() => editor.addCutRow(line)}
          />
        </View>
      )}
    </>
  );
}

export default memo(CutLine);

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  groupFooter: { alignItems: 'flex-start', paddingHorizontal: spacing.lg },
});
