import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme';
import CardSegment from './CardSegment';
import Divider from './Divider';
import KeyboardScrollView from './KeyboardScrollView';
import PagingFooter from './PagingFooter';
import SectionTitle from './SectionTitle';
import VirtualList from './VirtualList';

const FLOATING_BUTTON_CLEARANCE = 88;

function getRecordId(record) {
  return record.id;
}

/**
 * A virtualized list drawn as one card, or one card per `getSectionTitle(record)`.
 *
 * `header` scrolls above the card, and `cardHeader` (a TabStrip) is the top of the card.
 * `emptyContent` replaces the rows when `records` is empty. `paging` is the result of
 * usePagedHistory. A change of `scrollResetKey` scrolls to the top. `hasInputs` keeps the
 * focused field above the keyboard.
 */
export default function CardList({
  records,
  renderRow,
  getKey = getRecordId,
  getSectionTitle,
  header,
  cardHeader,
  emptyContent,
  footer,
  paging,
  onRefresh,
  scrollResetKey,
  hasTopPadding = true,
  hasInputs = false,
}) {
  const listRef = useRef(null);
  const scrollResetKeyRef = useRef(scrollResetKey);
  const refreshProps = usePullToRefresh(onRefresh);

  useEffect(() => {
    if (scrollResetKeyRef.current !== scrollResetKey) {
      scrollResetKeyRef.current = scrollResetKey;
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  function renderItem({ item, index }) {
    const sectionTitle = getSectionTitle?.(item);
    const isInSection = record =>
      record !== undefined && getSectionTitle?.(record) === sectionTitle;
    const isFirst = !isInSection(records[index - 1]);
    return (
      <>
        {isFirst && Boolean(sectionTitle) && (
          <SectionTitle
            title={sectionTitle}
            style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
          />
        )}
        <CardSegment
          isFirst={isFirst && !cardHeader}
          isLast={!isInSection(records[index + 1])}
        >
          {!isFirst && <Divider isInset />}
          {renderRow(item, index)}
        </CardSegment>
      </>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={records}
      renderItem={renderItem}
      keyExtractor={getKey}
      renderScrollComponent={hasInputs ? KeyboardScrollView : undefined}
      ListHeaderComponent={
        <View style={[styles.header, hasTopPadding && styles.topPadding]}>
          {header}
          {cardHeader ? (
            <CardSegment isFirst>{cardHeader}</CardSegment>
          ) : (
            <View />
          )}
        </View>
      }
      ListEmptyComponent={
        emptyContent ? (
          <CardSegment isFirst={!cardHeader} isLast>
            {emptyContent}
          </CardSegment>
        ) : null
      }
      ListFooterComponent={
        <>
          {paging && <PagingFooter paging={paging} />}
          {footer && <View style={styles.footer}>{footer}</View>}
        </>
      }
      onEndReached={paging?.error ? undefined : paging?.loadMore}
      onScrollBeginDrag={hasInputs ? undefined : Keyboard.dismiss}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { gap: spacing.md },
  topPadding: { paddingTop: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  sectionTitle: { paddingBottom: spacing.sm },
  laterSectionTitle: { paddingTop: spacing.lg },
});
