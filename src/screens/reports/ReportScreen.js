import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import DateRangeFilter from '../../components/DateRangeFilter';
import EmptyState from '../../components/EmptyState';
import ReportBody from '../../components/reports/ReportBody';
import StockDateFilter from '../../components/reports/StockDateFilter';
import Screen from '../../components/Screen';
import { useReport } from '../../hooks/reports/useReport';
import { useCostMask } from '../../hooks/useCostMask';
import { useExport } from '../../hooks/useExport';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/company';
import { sizes, spacing } from '../../theme';
import { REPORT_TYPES } from '../../utils/reportTypes';

function Report({ type, ...initialDateRange }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const { areCostsMasked, toggleAction } = useCostMask();
  const { shareExport, isExporting } = useExport();
  const today = useSelector(selectToday);
  const { filters, tableParameters, ...queries } = useReport(
    type,
    initialDateRange,
  );
  const { dateFilter, hasCosts } = REPORT_TYPES[type];
  const isMasked = hasCosts && areCostsMasked;

  return (
    <Screen
      title={t(`reports.types.${type}.title`)}
      subtitle={
        dateFilter === 'range'
          ? formatDateRange(filters.dateRange)
          : t('reports.asOf', { date: formatDate(filters.date ?? today) })
      }
      headerActions={[
        hasCosts && toggleAction,
        {
          icon: 'share-variant-outline',
          label: t('reports.shareCsv'),
          disabled: isMasked || isExporting,
          onPress: () => shareExport({ type, parameters: tableParameters }),
        },
      ]}
      maxWidth={sizes.pageMaxWidth}
    >
      {dateFilter === 'range' && (
        <DateRangeFilter
          value={filters.dateRange}
          onChange={filters.setDateRange}
        />
      )}
      {dateFilter === 'date' && (
        <StockDateFilter date={filters.date} onChange={filters.setDate} />
      )}
      {dateFilter === 'none' && <View style={styles.spacer} />}
      {isMasked ? (
        <EmptyState
          icon="eye-off-outline"
          title={t('reports.masked.title')}
          message={t('reports.masked.message')}
          action={{ ...toggleAction, icon: 'eye-outline' }}
        />
      ) : (
        <ReportBody type={type} filters={filters} {...queries} />
      )}
    </Screen>
  );
}

export default function ReportScreen({ route }) {
  // Each type has its own groupings, so filters do not carry over to another.
  return <Report key={route.params.type} {...route.params} />;
}

const styles = StyleSheet.create({
  spacer: { height: spacing.lg },
});
