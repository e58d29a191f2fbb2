import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing, useColors } from '../../theme';
import { isNegative, isPositive, isZero } from '../../utils/decimal';
import { AGE_FIGURE_NAMES } from '../../utils/reportTypes';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';
import ReportColumns from './ReportColumns';

const DETAIL_ROUTES_BY_GROUPING = {
  product: { name: 'ProductDetail', paramName: 'productId' },
  customer: { name: 'ContactDetail', paramName: 'contactId' },
  supplier: { name: 'ContactDetail', paramName: 'contactId' },
};

function getLabel(row, type, t, format) {
  if (row.isTotal) {
    return t(
      type === 'profit_summary' ? 'reports.resultSteps.result' : 'common.total',
    );
  }
  return row.startDate ? format.formatDateRange(row) : row.label;
}

function listDetailLines(row, t, { formatMoney, formatQtyWithUnit }) {
  // No-break spaces keep each amount on the line of its name.
  const nameAmount = (name, amount) =>
    `${name} ${formatMoney(amount)}`.replaceAll(' ', '\u00a0');
  const productLine = joinDetails([
    row.sku,
    row.qty && formatQtyWithUnit(row.qty, row.unit),
  ]);
  const amountsLine = joinDetails([
    row.revenue && nameAmount(t('reports.revenue'), row.revenue),
    row.cost && nameAmount(t('reports.cost'), row.cost),
  ]);
  const ageLines = AGE_FIGURE_NAMES.filter(name => isPositive(row[name])).map(
    name => nameAmount(t(`reports.ages.${name}`), row[name]),
  );
  return [productLine, amountsLine, ...ageLines].filter(Boolean);
}

function getFigureTone(figure) {
  if (isZero(figure)) {
    return 'inactive';
  }
  return isNegative(figure) ? 'error' : 'default';
}

/** `row` comes from measureRows. `percentName` is 'share', 'margin' or null. */
function ReportRow({ type, grouping, percentName, row }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const format = useFormat();

  const label = getLabel(row, type, t, format);
  const figure = format.formatMoney(row.figure);
  const percent =
    percentName &&
    format.formatPercent(
      percentName === 'margin' ? row.marginPercent : row.sharePercent,
    );
  const detailLines = listDetailLines(row, t, format);
  const detailRoute = !row.isTotal && DETAIL_ROUTES_BY_GROUPING[grouping];
  const rowProps = {
    accessibilityHint: joinDetails([percent, ...detailLines]),
    style: [
      styles.row,
      row.isTotal && { backgroundColor: colors.tint.default },
    ],
  };

  const content = (
    <>
      <ReportColumns
        label={
          <AppText
            variant={row.isTotal ? 'bodyBold' : 'body'}
            numberOfLines={2}
          >
            {label}
          </AppText>
        }
        figure={
          <AppText variant="bodyBold" tone={getFigureTone(row.figure)}>
            {figure}
          </AppText>
        }
        percent={
          percent && (
            <AppText variant="secondary" tone="secondary">
              {percent}
            </AppText>
          )
        }
      />
      {detailLines.map(line => (
        <AppText key={line} variant="secondary" tone="secondary">
          {line}
        </AppText>
      ))}
      {!row.isTotal && type !== 'profit_summary' && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar
            progress={row.barFraction}
            tone={isNegative(row.figure) ? 'error' : 'info'}
          />
        </View>
      )}
    </>
  );

  if (!detailRoute) {
    return (
      <View accessible aria-label={`${label}, ${figure}`} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${label}, ${figure}`}
      onPress={() =>
        navigation.navigate(detailRoute.name, {
          [detailRoute.paramName]: row.key,
        })
      }
      {...rowProps}
    >
      {content}
    </Touchable>
  );
}

export default memo(ReportRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bar: { marginTop: 6 },
});
