import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLastPrices } from '../../hooks/orderForm/useLastPrices';
import { useLineEditor } from '../../hooks/orderForm/useLineEditor';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { selectStockShortages } from '../../store/selectors/orderForm';
import { spacing } from '../../theme';
import { isSameCutGroup } from '../../utils/orderFormLines';
import CardSegment from '../CardSegment';
import Divider from '../Divider';
import KeyboardScrollView from '../KeyboardScrollView';
import AddLineButtons from './AddLineButtons';
import CutLine from './CutLine';
import PlainLine from './PlainLine';

// Every mounted field renders on each keystroke, so few lines stay mounted off the screen.
const INITIAL_LINE_COUNT = 8;
const WINDOW_SIZE = 3;
const LAYOUT_DELAY_MS = 50;

function renderScrollView(scrollViewProps) {
  return <KeyboardScrollView {...scrollViewProps} />;
}

/** The virtualized lines of an order form. Its ref has revealFirstError(errors). */
export default function OrderLineList({
  ref,
  form,
  kind,
  items,
  header,
  footer,
}) {
  const listRef = useRef(null);
  const { contactId, warehouseId, lines, isCounterSale } = form.values;
  const { editor, target, addProduct, addScannedProduct } = useLineEditor(
    form,
    kind,
  );
  const lastPrices = useValueBeforeWrite(form, useLastPrices(contactId));
  const shortages = useValueBeforeWrite(
    form,
    useSelector(state =>
      kind === 'sale' ? selectStockShortages(state, lines, warehouseId) : null,
    ),
  );

  // The delay lets the list measure a new line or a new error message.
  function revealItem(item) {
    setTimeout(
      () => listRef.current?.scrollToItem({ item, viewPosition: 0.5 }),
      LAYOUT_DELAY_MS,
    );
  }

  // Line heights vary, so the list can only approach a line that it has not yet measured.
  function approachItem({ index, highestMeasuredFrameIndex }) {
    listRef.current.scrollToIndex({
      index: highestMeasuredFrameIndex,
      animated: false,
    });
    revealItem(items[index]);
  }

  function revealFirstError(errors) {
    if (errors.contactId || errors.date || errors.warehouseId) {
      listRef.current.scrollToOffset({ offset: 0 });
    } else if (Array.isArray(errors.lines)) {
      revealItem(items[errors.lines.findIndex(Boolean)]);
    } else {
      listRef.current.scrollToEnd();
    }
  }
  useImperativeHandle(ref, () => ({ revealFirstError }));

  const revealLine = useEffectEvent(lineId =>
    revealItem(items.find(item => item.line.id === lineId)),
  );
  useEffect(() => {
    if (target) {
      revealLine(target.lineId);
    }
  }, [target]);

  function renderItem({ item, index }) {
    const { line } = item;
    const Line = line.cutGroupId ? CutLine : PlainLine;
    const isGroupEnd = !isSameCutGroup(line, lines[index + 1]);
    // A counter sale's shortage is an error, which a validated field shows itself.
    const isShortageError =
      isCounterSale &&
      (form.isValidated || form.formik.touched.lines?.[index]?.qty);
    const shortage = isShortageError ? null : shortages?.get(line.productId);
    return (
      <CardSegment isFirst={index === 0}>
        <Line
          item={item}
          index={index}
          editor={editor}
          warehouseId={warehouseId}
          lastPrice={lastPrices.get(line.productId)}
          shortStockQty={shortage?.onHandQty}
          isCounterSale={isCounterSale}
          isGroupStart={!isSameCutGroup(line, lines[index - 1])}
          isGroupEnd={isGroupEnd}
          isTarget={line.id === target?.lineId}
        />
        {isGroupEnd && <Divider isInset />}
      </CardSegment>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={item => item.line.id}
      renderItem={renderItem}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={
        <View style={[styles.header, header && styles.filledHeader]}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <CardSegment isFirst={items.length === 0} isLast>
            <AddLineButtons
              lineCount={items.length}
              warehouseId={warehouseId}
              onSelect={addProduct}
              onScan={addScannedProduct}
            />
          </CardSegment>
          {footer}
        </View>
      }
      initialNumToRender={INITIAL_LINE_COUNT}
      windowSize={WINDOW_SIZE}
      // On Android, clipping detaches the focused input and closes the keyboard.
      removeClippedSubviews={false}
      onScrollToIndexFailed={approachItem}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.lg },
  filledHeader: { paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingBottom: spacing.lg },
});
