import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReportQuery } from '../../hooks/reports/useReportQuery';
import { useCostMask } from '../../hooks/useCostMask';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { radius, spacing, typography, useColors } from '../../theme';
import { buildReportBars } from '../../utils/reportBars';
import {
  buildReportParameters,
  countRangeDays,
} from '../../utils/reportParameters';
import { REPORT_TYPES } from '../../utils/reportTypes';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Sparkline from '../charts/Sparkline';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import ChangeChip from './ChangeChip';

// The owner's list has seven cards, each with a request of its own.
const MIN_REFRESH_INTERVAL_MS = 60000;

function FigureSkeleton() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { backgroundColor: colors.track }]}
    />
  );
}

/** Previews the total of the report `type` over `dateRange`, and opens that report. */
export default function ReportCard({ type, dateRange, isPaused, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const format = useFormat();
  const { areCostsMasked } = useCostMask();
  const { icon, figureName, dateFilter, hasCosts } = REPORT_TYPES[type];
  const {
    data: report,
    error,
    isOnline,
  } = useReportQuery(type, buildReportParameters(type, { dateRange }), {
    isPaused,
    minRefreshIntervalMs: MIN_REFRESH_INTERVAL_MS,
  });

  const title = t(`reports.types.${type}.title`);
  const description = t(`reports.types.${type}.description`);
  const formatFigure = hasCosts ? format.formatCost : format.formatMoney;
  const figure = formatFigure(report?.totals[figureName]);
  const hasTrend = report && !(hasCosts && areCostsMasked);
  const hasSparkline = dateFilter === 'range' && countRangeDays(dateRange) > 1;

  return (
    <Card style={style}>
      <Touchable
        label={title}
        accessibilityHint={joinDetails([report && figure, description])}
        onPress={() => navigation.navigate('Report', { type, ...dateRange })}
        style={styles.content}
      >
        <ListRow
          hasChevron
          leading={<IconBadge icon={icon} tone="info" />}
          title={title}
          subtitle={description}
        />
        <View style={styles.preview}>
          {report || error || !isOnline ? (
            <View style={styles.figureLine}>
              <AppText variant="title">{figure}</AppText>
              {hasTrend && <ChangeChip type={type} report={report} />}
            </View>
          ) : (
            <FigureSkeleton />
          )}
          {hasSparkline && (
            <Sparkline
              bars={
                hasTrend ? buildReportBars(report, { type, t, format }) : []
              }
              tone="info"
              height={isWide ? 64 : 28}
            />
          )}
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  preview: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  skeleton: {
    width: 140,
    height: typography.title.lineHeight,
    borderRadius: radius.chip,
  },
});
