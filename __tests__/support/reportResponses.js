export function buildDayRow(date, figures) {
  return { key: date, label: date, startDate: date, endDate: date, ...figures };
}

/** A report over a date range, as the server returns it. */
export function buildRangeReport({ rows, totals, previousTotals = totals }) {
  return {
    rows,
    totals,
    previousTotals,
    previousRange: { startDate: '2026-11-10', endDate: '2026-12-09' },
  };
}

const SALES_ROWS_BY_GROUPING = {
  product: [
    {
      key: 'product-1',
      label: 'Clear float 6 mm',
      sku: 'CL-6-2440',
      qty: '5.000',
      unit: 'sheet',
      amount: '900.00',
    },
    {
      key: 'product-2',
      label: 'Low-iron 10 mm',
      sku: 'LI-10',
      qty: '1.000',
      unit: 'sheet',
      amount: '300.00',
    },
  ],
  customer: [
    { key: 'contact-1', label: 'Riverside Glazing', amount: '1200.00' },
  ],
};

const SALES_PERIOD_ROWS = [
  buildDayRow('2027-01-06', { amount: '900.00' }),
  buildDayRow('2027-01-07', { amount: '0.00' }),
  buildDayRow('2027-01-08', { amount: '300.00' }),
];

/** Answers GET /reports/sales with a total of 1,200.00, after 1,000.00. */
export function buildSalesResponse({ params }) {
  return {
    data: buildRangeReport({
      rows: SALES_ROWS_BY_GROUPING[params.groupBy] ?? SALES_PERIOD_ROWS,
      totals: { amount: '1200.00' },
      previousTotals: { amount: '1000.00' },
    }),
  };
}
