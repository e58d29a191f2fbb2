import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasFigures, measureRows } from '../../utils/reportFigures';
import { REPORT_TYPES } from '../../utils/reportTypes';
import AppText from '../AppText';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import ServerQueryFallback from '../ServerQueryFallback';
import ExcludedRowsCard from './ExcludedRowsCard';
import ReportRow from './ReportRow';
import ReportTableHeader from './ReportTableHeader';

/** Returns the rows of `report`, periods newest first, followed by its totals. */
function listTableRows(report, figureName, grouping) {
  if (!report || !hasFigures(report, figureName)) {
    return [];
  }
  const rows = measureRows(report, figureName);
  const totalRow = {
    ...report.totals,
    key: 'total',
    isTotal: true,
    figure: report.totals[figureName],
    sharePercent: rows[0].sharePercent === null ? null : 100,
  };
  return [...(grouping === 'period' ? rows.reverse() : rows), totalRow];
}

function choosePercentName(type, rows) {
  if (type === 'gross_profit') {
    return 'margin';
  }
  const hasShares = rows.some(row => row.sharePercent !== null);
  return hasShares && type !== 'profit_summary' ? 'share' : null;
}

function TablePlaceholder({ type, query }) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <EmptyState
        isCompact
        icon={REPORT_TYPES[type].icon}
        title={t(`reports.types.${type}.emptyTitle`)}
        message={t(`reports.types.${type}.basis`)}
      />
    );
  }
  return (
    <ServerQueryFallback
      isCompact
      query={query}
      offlineMessage={t('reports.offline')}
      skeletonStyle={styles.skeleton}
    />
  );
}

export default function ReportTable({
  type,
  filters,
  query,
  header,
  onRefresh,
}) {
  const { t } = useTranslation();
  const report = query.data;
  const { grouping } = filters;
  const rows = useMemo(
    () => listTableRows(report, REPORT_TYPES[type].figureName, grouping),
    [report, type, grouping],
  );
  const percentName = choosePercentName(type, rows);
  const hasRows = rows.length > 0;

  return (
    <CardList
      header={header}
      cardHeader={
        (hasRows || REPORT_TYPES[type].groupings) && (
          <ReportTableHeader
            type={type}
            filters={filters}
            hasRows={hasRows}
            percentName={percentName}
          />
        )
      }
      records={rows}
      getKey={row => row.key}
      renderRow={row => (
        <ReportRow
          type={type}
          grouping={grouping}
          percentName={percentName}
          row={row}
        />
      )}
      emptyContent={<TablePlaceholder type={type} query={query} />}
      footer={
        hasRows && (
          <>
            <AppText variant="secondary" tone="secondary">
              {t(`reports.types.${type}.basis`)}
            </AppText>
            {report.excludedRows && (
              <ExcludedRowsCard rows={report.excludedRows} />
            )}
          </>
        )
      }
      onRefresh={onRefresh}
      hasTopPadding={false}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { borderWidth: 0, boxShadow: 'none' },
});
