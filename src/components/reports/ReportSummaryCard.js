import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { isNegative } from '../../utils/decimal';
import { buildReportBars, formatCompactNumber } from '../../utils/reportBars';
import { hasFigures } from '../../utils/reportFigures';
import { choosePeriodUnit } from '../../utils/reportParameters';
import { REPORT_TYPES } from '../../utils/reportTypes';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import BarChart from '../charts/BarChart';
import Divider from '../Divider';
import StatRow from '../StatRow';
import ChangeChip from './ChangeChip';

function findLargestBar(bars) {
  return bars.reduce((largest, bar) =>
    Math.abs(bar.value) >= Math.abs(largest.value) ? bar : largest,
  );
}

function PreviousTotal({ amount, dateRange }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const parts = [
    t('reports.comparison', { amount: formatMoney(amount) }),
    formatDateRange(dateRange),
  ];
  return (
    <AppText variant="secondary" tone="secondary">
      {isNarrow ? parts.join('\n') : joinDetails(parts)}
    </AppText>
  );
}

function Headline({ type, report }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const { figureName } = REPORT_TYPES[type];
  const total = report.totals[figureName];

  return (
    <View accessible>
      <AppText variant="secondary" tone="secondary">
        {t(`reports.types.${type}.total`)}
      </AppText>
      <View style={styles.figureLine}>
        <AppText
          adjustsFontSizeToFit
          numberOfLines={1}
          variant={isNarrow ? 'title' : 'figure'}
          tone={isNegative(total) ? 'error' : 'default'}
        >
          {formatMoney(total)}
        </AppText>
        <ChangeChip type={type} report={report} />
      </View>
      {report.previousTotals && (
        <PreviousTotal
          amount={report.previousTotals[figureName]}
          dateRange={report.previousRange}
        />
      )}
    </View>
  );
}

function MarginStats({ totals }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  return (
    <>
      <Divider />
      <StatRow
        stats={[
          { label: t('reports.revenue'), value: formatMoney(totals.revenue) },
          { label: t('reports.cost'), value: formatMoney(totals.cost) },
          {
            label: t('reports.margin'),
            value: formatPercent(totals.marginPercent),
          },
        ]}
      />
    </>
  );
}

/** The total of `report` above a chart of `chartReport`, which may start earlier. */
function ReportSummaryCard({ type, dateRange, report, chartReport }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { hasDetailPane } = useLayout();
  const bars = buildReportBars(chartReport, {
    type,
    periodUnit: choosePeriodUnit(dateRange),
    t,
    format,
  });
  const hasChart = hasFigures(chartReport, REPORT_TYPES[type].figureName);
  const isLastBarTotal = type === 'profit_summary' || chartReport !== report;
  const defaultBar = isLastBarTotal ? bars.at(-1) : findLargestBar(bars);

  return (
    <Card>
      <View style={[styles.content, hasChart && styles.chartContent]}>
        <Headline type={type} report={report} />
        {hasChart && (
          <BarChart
            bars={bars}
            defaultKey={defaultBar.key}
            plotHeight={hasDetailPane ? 320 : 140}
            formatTick={tick => formatCompactNumber(tick, i18n.language)}
            formatBarValue={bar => format.formatMoney(bar.amount)}
          />
        )}
      </View>
      {type === 'gross_profit' && <MarginStats totals={report.totals} />}
    </Card>
  );
}

export default memo(ReportSummaryCard);

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  chartContent: { paddingBottom: 0 },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
