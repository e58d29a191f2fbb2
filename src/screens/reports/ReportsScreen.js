import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import DateRangeFilter from '../../components/DateRangeFilter';
import ReportCard from '../../components/reports/ReportCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useCostMask } from '../../hooks/useCostMask';
import { useDateRange } from '../../hooks/useDateRange';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { usePermissions } from '../../hooks/usePermissions';
import { sizes, spacing } from '../../theme';
import {
  DEFAULT_REPORT_PRESET,
  listPermittedReportTypes,
  REPORT_TYPES,
} from '../../utils/reportTypes';

function hasDateRange(type) {
  return REPORT_TYPES[type].dateFilter === 'range';
}

function ReportSection({ title, types, dateRange }) {
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  return (
    <>
      <SectionTitle title={title} />
      <View style={[styles.cards, isWide && styles.grid]}>
        {types.map(type => (
          <ReportCard
            key={type}
            type={type}
            dateRange={dateRange}
            isPaused={!isFocused}
            style={isWide && styles.gridCard}
          />
        ))}
      </View>
    </>
  );
}

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { toggleAction } = useCostMask();
  const { formatDateRange } = useFormat();
  const [dateRange, setDateRange] = useDateRange(DEFAULT_REPORT_PRESET);
  const types = listPermittedReportTypes(usePermissions());

  return (
    <Screen
      title={t('common.routes.Reports')}
      headerActions={[toggleAction]}
      offlineMessage={t('reports.offlineBanner')}
      maxWidth={sizes.pageMaxWidth}
    >
      <DateRangeFilter value={dateRange} onChange={setDateRange} />
      <ScrollView contentContainerStyle={styles.content}>
        <ReportSection
          title={formatDateRange(dateRange)}
          types={types.filter(hasDateRange)}
          dateRange={dateRange}
        />
        <ReportSection
          title={t('reports.rightNow')}
          types={types.filter(type => !hasDateRange(type))}
          dateRange={dateRange}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  cards: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCard: { flexGrow: 1, flexBasis: 256 },
});
