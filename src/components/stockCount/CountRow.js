import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { selectOnHandQty } from '../../store/selectors/stock';
import { selectCountEntry } from '../../store/selectors/stockCounts';
import { enterCountText } from '../../store/stockCountThunks';
import { sizes, spacing } from '../../theme';
import { isNegative } from '../../utils/decimal';
import { formatNumberInput } from '../../utils/numberInput';
import { getCountStatus, parseCountText } from '../../utils/stockCount';
import AppText from '../AppText';
import FieldFrame from '../forms/FieldFrame';
import QuantityInput from '../forms/QuantityInput';
import ProductHeading from '../products/ProductHeading';
import StatusChip from '../StatusChip';
import Touchable from '../Touchable';
import CountStatusChip from './CountStatusChip';

const INPUT_WIDTH = 160;

/** Until the product is counted, a press accepts the book quantity as the counted one. */
function BookQty({ product, qty, isCounted, onAccept }) {
  const { t } = useTranslation();
  const { formatQtyWithUnit } = useFormat();
  const qtyText = formatQtyWithUnit(qty, product.unit);
  const bookText = (
    <AppText variant="secondary" tone="secondary">
      {t('stockCount.bookQty', { qty: qtyText })}
    </AppText>
  );

  // Queued stock-outs can exceed the cached stock.
  if (isCounted || isNegative(qty)) {
    return <View style={styles.book}>{bookText}</View>;
  }
  return (
    <Touchable
      label={t('stockCount.acceptBookLabel', { name: product.name })}
      accessibilityHint={qtyText}
      onPress={onAccept}
      style={styles.book}
    >
      {bookText}
      <AppText variant="secondaryBold" tone="info">
        {t('stockCount.acceptBook')}
      </AppText>
    </Touchable>
  );
}

function CountRow({ scope, product }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasDetailPane: isSingleLine } = useLayout();
  const entry = useSelector(state =>
    selectCountEntry(state, scope, product.id),
  );
  const currentQty = useSelector(state =>
    selectOnHandQty(state, product.id, scope.warehouseId),
  );
  const bookQty = entry?.expectedQty ?? currentQty;
  const error =
    getCountStatus(entry) === 'invalid' && parseCountText(entry.text).error;
  const changeText = text => dispatch(enterCountText(scope, product.id, text));

  return (
    <View style={isSingleLine && styles.singleLine}>
      <ProductHeading
        product={product}
        isThumbnailOptional
        trailing={
          bookQty === currentQty ? (
            <CountStatusChip entry={entry} unit={product.unit} />
          ) : (
            <StatusChip label={t('stockCount.status.stale')} tone="warning" />
          )
        }
        style={isSingleLine ? styles.fill : styles.stackedHeading}
      />
      <FieldFrame
        field={{ error }}
        style={[styles.frame, isSingleLine && styles.trailingFrame]}
      >
        <View style={styles.controls}>
          <BookQty
            product={product}
            qty={bookQty}
            isCounted={Boolean(entry)}
            onAccept={() => changeText(formatNumberInput(bookQty))}
          />
          <QuantityInput
            // The list recycles rows; the focus and the entry unit must not pass to another product.
            key={product.id}
            label={t('stockCount.countedQty', { name: product.name })}
            product={product}
            value={entry?.text ?? ''}
            startValue={bookQty}
            isInvalid={Boolean(error)}
            returnKeyType="done"
            onChangeText={changeText}
            style={styles.input}
          />
        </View>
      </FieldFrame>
    </View>
  );
}

export default memo(CountRow);

const styles = StyleSheet.create({
  singleLine: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  stackedHeading: { paddingBottom: spacing.sm },
  frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  trailingFrame: { width: 2 * INPUT_WIDTH, paddingTop: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  book: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  input: { width: INPUT_WIDTH },
});
