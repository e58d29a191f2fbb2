import {
  buildReportBars,
  formatCompactNumber,
} from '../../src/utils/reportBars';
import {
  calculateChangePercent,
  hasFigures,
  measureRows,
} from '../../src/utils/reportFigures';
import { choosePeriodUnit } from '../../src/utils/reportParameters';

test.each([
  [0, 'en', '0'],
  [2500, 'en', '2.5k'],
  [-7500000, 'en', '−7.5M'],
  [5000, 'zh', '5,000'],
  [25000, 'zh', '2.5万'],
  [250000000, 'zh', '2.5亿'],
])('the tick %d in %s is %s', (value, language, expectedText) => {
  expect(formatCompactNumber(value, language)).toBe(expectedText);
});

test.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-12-31', 'month'],
])(
  'a range from 2027-01-01 to %s is charted by %s',
  (endDate, expectedUnit) => {
    expect(choosePeriodUnit({ startDate: '2027-01-01', endDate })).toBe(
      expectedUnit,
    );
  },
);

test.each([
  ['100.00', '112.00', 12],
  ['100.00', '-50.00', -150],
  ['100.00', '99.99', 0],
  ['0.00', '100.00', null],
  ['-100.00', '100.00', null],
])(
  'the change percent from %s to %s is %s',
  (previousAmount, amount, expectedPercent) => {
    expect(calculateChangePercent(amount, previousAmount)).toBe(
      expectedPercent,
    );
  },
);

test('measures each row against the total and the largest row', () => {
  const report = {
    rows: [{ amount: '80.00' }, { amount: '20.00' }],
    totals: { amount: '100.00' },
  };

  expect(measureRows(report, 'amount')).toMatchObject([
    { sharePercent: 80, barFraction: 1 },
    { sharePercent: 20, barFraction: 0.25 },
  ]);
});

test('rows have no share when one is negative', () => {
  const report = {
    rows: [{ amount: '80.00' }, { amount: '-20.00' }],
    totals: { amount: '60.00' },
  };

  expect(measureRows(report, 'amount').map(row => row.sharePercent)).toEqual([
    null,
    null,
  ]);
});

test('a report of a sale at cost is not empty', () => {
  const rows = [{ grossProfit: '0.00', revenue: '130.00' }];

  expect(hasFigures({ rows }, 'grossProfit')).toBe(true);
});

test('the steps of the profit summary lead from gross profit to the result', () => {
  const report = {
    rows: [
      { key: 'gross_profit', amount: '1500.00' },
      { key: 'losses', amount: '-260.00' },
      { key: 'other_income', amount: '60.00' },
      { key: 'expenses', amount: '-400.00' },
    ],
    totals: { amount: '900.00' },
  };

  expect(
    buildReportBars(report, { type: 'profit_summary', t: key => key }),
  ).toMatchObject([
    { key: 'grossProfit', base: 0, value: 1500 },
    { key: 'losses', base: 1500, value: -260 },
    { key: 'other', base: 1240, value: 60 },
    { key: 'expenses', base: 1300, value: -400 },
    { key: 'result', value: 900 },
  ]);
});
