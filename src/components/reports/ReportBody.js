import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import Banner from '../Banner';
import ServerQueryFallback from '../ServerQueryFallback';
import ReportSummaryCard from './ReportSummaryCard';
import ReportTable from './ReportTable';

/** The summary above the table, or beside it where both fit. Takes the queries of useReport. */
export default function ReportBody({
  type,
  filters,
  summary,
  chart,
  table,
  refresh,
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { hasDetailPane } = useLayout();
  const { isOnline } = summary;
  const error = summary.error ?? chart.error;

  if (!summary.data || !chart.data) {
    return (
      <ServerQueryFallback
        query={{ isOnline, error, refetch: refresh }}
        offlineMessage={t('reports.offline')}
        skeletonStyle={styles.skeleton}
      />
    );
  }

  const isStale = !isOnline || Boolean(error ?? (table.data && table.error));
  const overview = (
    <>
      {isStale && (
        <Banner
          icon="history"
          message={t('reports.stale', {
            time: formatDateTime(summary.loadedAt),
          })}
        />
      )}
      <ReportSummaryCard
        type={type}
        dateRange={filters.dateRange}
        report={summary.data}
        chartReport={chart.data}
      />
    </>
  );

  return (
    <View style={styles.columns}>
      {hasDetailPane && (
        <View style={styles.column}>
          <ScrollView contentContainerStyle={styles.overview}>
            {overview}
          </ScrollView>
        </View>
      )}
      <View style={styles.column}>
        <ReportTable
          type={type}
          filters={filters}
          query={table}
          header={!hasDetailPane && overview}
          onRefresh={refresh}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: 0 },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  overview: {
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
