import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReportCard from '../../components/reports/ReportCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useCostMask } from '../../hooks/useCostMask';
import { useDateRange } from '../../hooks/useDateRange';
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

function ReportSection({ title, types }) {
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const [dateRange] = useDateRange(DEFAULT_REPORT_PRESET);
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
  const types = listPermittedReportTypes(usePermissions());

  return (
    <Screen
      isScrollable
      title={t('common.routes.Reports')}
      headerActions={[toggleAction]}
      offlineMessage={t('reports.offlineBanner')}
      maxWidth={sizes.pageMaxWidth}
    >
      <ReportSection
        title={t('reports.sections.last30Days')}
        types={types.filter(hasDateRange)}
      />
      <ReportSection
        title={t('reports.sections.now')}
        types={types.filter(type => !hasDateRange(type))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCard: { flexGrow: 1, flexBasis: 256 },
});
