import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import SectionTitle from '../SectionTitle';
import VirtualList from '../VirtualList';
import FailedWriteCard from './FailedWriteCard';
import PendingWriteRow from './PendingWriteRow';
import SupersededWriteCard from './SupersededWriteCard';

const COMPONENT_BY_SECTION = {
  failed: FailedWriteCard,
  superseded: SupersededWriteCard,
  pending: PendingWriteRow,
  heldBack: PendingWriteRow,
};

/** `rows` is the result of selectQueueRows. */
export default function QueueList({ rows, header, onRefresh }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(onRefresh);

  function renderItem({ item: { section, ...rowProps }, index }) {
    const Row = COMPONENT_BY_SECTION[section];
    const isFirst = rows[index - 1]?.section !== section;
    const isLast = rows[index + 1]?.section !== section;
    return (
      <>
        {isFirst && (
          <SectionTitle
            title={t(`queue.sections.${section}`)}
            style={styles.sectionTitle}
          />
        )}
        <Row {...rowProps} isFirst={isFirst} isLast={isLast} />
      </>
    );
  }

  return (
    <VirtualList
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ section, write }) => `${section}/${write.clientId}`}
      getItemType={({ section }) => section}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingTop: spacing.lg },
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
