import { subtractMoney, sumMoney } from './decimal';
import { formatNumber } from './formatNumbers';
import { AGE_FIGURE_NAMES, REPORT_TYPES } from './reportTypes';

// Largest first. Intl's compact notation is missing from Hermes on iOS.
const COMPACT_UNITS_BY_LANGUAGE = {
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e12, '万亿'],
    [1e8, '亿'],
    [1e4, '万'],
  ],
};

export function formatCompactNumber(value, language) {
  const [unit, suffix] = COMPACT_UNITS_BY_LANGUAGE[language].find(
    ([threshold]) => Math.abs(value) >= threshold,
  ) ?? [1, ''];
  return `${formatNumber(value / unit)}${suffix}`;
}

function buildBar(key, label, amount, fields) {
  return { key, label, title: label, amount, value: Number(amount), ...fields };
}

function buildPeriodBars(report, { type, periodUnit, format }) {
  const formatLabel =
    periodUnit === 'month' ? format.formatAxisMonth : format.formatAxisDate;
  return report.rows.map(row =>
    buildBar(
      row.key,
      formatLabel(row.startDate),
      row[REPORT_TYPES[type].figureName],
      {
        title: format.formatDateRange(row),
      },
    ),
  );
}

function buildWarehouseBars(report) {
  return report.rows.map(row => buildBar(row.key, row.label, row.stockValue));
}

function buildAgeBars(report, { t }) {
  return AGE_FIGURE_NAMES.map(name =>
    buildBar(name, t(`reports.ageAxis.${name}`), report.totals[name], {
      title: t(`reports.ages.${name}`),
    }),
  );
}

/** A waterfall: each step starts where the previous one ends, and the last ends at the result. */
function buildResultBars({ rows, totals }, { t }) {
  const [grossProfit, losses, expenses] = [
    'gross_profit',
    'losses',
    'expenses',
  ].map(key => rows.find(row => row.key === key).amount);
  const other = subtractMoney(
    totals.amount,
    sumMoney([grossProfit, losses, expenses]),
  );
  const steps = { grossProfit, losses, other, expenses };
  return [
    ...Object.entries(steps).map(([key, amount], index) =>
      buildBar(key, t(`reports.resultSteps.${key}`), amount, {
        base: Number(sumMoney(Object.values(steps).slice(0, index))),
      }),
    ),
    buildBar('result', t('reports.resultSteps.result'), totals.amount),
  ];
}

const BAR_BUILDERS_BY_TYPE = {
  stock_value: buildWarehouseBars,
  receivables_aging: buildAgeBars,
  profit_summary: buildResultBars,
};

/** Returns the BarChart bars of `report`. `context` is {type, periodUnit, t, format}. */
export function buildReportBars(report, context) {
  const buildBars = BAR_BUILDERS_BY_TYPE[context.type] ?? buildPeriodBars;
  return buildBars(report, context);
}
