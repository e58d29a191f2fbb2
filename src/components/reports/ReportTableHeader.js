import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { PERIOD_UNITS } from '../../utils/reportParameters';
import { REPORT_TYPES } from '../../utils/reportTypes';
import AppText from '../AppText';
import SegmentedControl from '../forms/SegmentedControl';
import TabStrip from '../TabStrip';
import ReportColumns from './ReportColumns';

function ColumnTitle({ title }) {
  return (
    <AppText variant="chip" tone="inactive">
      {title}
    </AppText>
  );
}

export default function ReportTableHeader({
  type,
  filters,
  hasRows,
  percentName,
}) {
  const { t } = useTranslation();
  const { groupings } = REPORT_TYPES[type];
  return (
    <>
      {groupings && (
        <TabStrip
          tabs={groupings.map(key => ({
            key,
            label: t(`reports.groupings.${key}`),
          }))}
          activeKey={filters.grouping}
          onChange={filters.setGrouping}
        />
      )}
      {filters.grouping === 'period' && (
        <View style={styles.line}>
          <SegmentedControl
            label={t('reports.groupings.period')}
            options={PERIOD_UNITS.map(value => ({
              value,
              label: t(`reports.periodUnits.${value}`),
            }))}
            value={filters.periodUnit}
            onChange={filters.setPeriodUnit}
          />
        </View>
      )}
      {hasRows && (
        <ReportColumns
          label={
            <ColumnTitle title={t(`reports.groupings.${filters.grouping}`)} />
          }
          figure={<ColumnTitle title={t('reports.amount')} />}
          percent={
            percentName && <ColumnTitle title={t(`reports.${percentName}`)} />
          }
          style={styles.line}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
