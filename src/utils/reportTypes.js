/**
 * @typedef {object} ReportType
 * @property {string} permission The usePermissions() flag that grants access.
 * @property {string} icon
 * @property {string} figureName The field of `rows` and `totals` that is charted.
 * @property {'range' | 'date' | 'none'} dateFilter
 * @property {string[]} [groupings] The table's tabs. A report that has them is charted by period.
 * @property {string} defaultGrouping What a row of the table is.
 * @property {1 | -1} [favorableSign] The sign of a change that is good news.
 * @property {boolean} [hasCosts] Hidden while costs are masked.
 */

/** @type {Record<string, ReportType>} Key order is display order. */
export const REPORT_TYPES = {
  sales: {
    permission: 'canManageSales',
    icon: 'tag-outline',
    figureName: 'amount',
    dateFilter: 'range',
    groupings: ['period', 'product', 'customer', 'employee'],
    defaultGrouping: 'product',
    favorableSign: 1,
  },
  gross_profit: {
    permission: 'canManageCompany',
    icon: 'trending-up',
    figureName: 'grossProfit',
    dateFilter: 'range',
    groupings: ['period', 'product', 'customer'],
    defaultGrouping: 'product',
    favorableSign: 1,
    hasCosts: true,
  },
  purchases: {
    permission: 'canManagePurchases',
    icon: 'cart-outline',
    figureName: 'amount',
    dateFilter: 'range',
    groupings: ['period', 'supplier', 'product'],
    defaultGrouping: 'supplier',
    hasCosts: true,
  },
  losses: {
    permission: 'canManageCompany',
    icon: 'image-broken-variant',
    figureName: 'amount',
    dateFilter: 'range',
    groupings: ['period', 'product', 'reason'],
    defaultGrouping: 'product',
    favorableSign: -1,
    hasCosts: true,
  },
  profit_summary: {
    permission: 'canManageCompany',
    icon: 'calculator-variant-outline',
    figureName: 'amount',
    dateFilter: 'range',
    defaultGrouping: 'item',
    favorableSign: 1,
    hasCosts: true,
  },
  stock_value: {
    permission: 'canViewCosts',
    icon: 'warehouse',
    figureName: 'stockValue',
    dateFilter: 'date',
    defaultGrouping: 'warehouse',
    hasCosts: true,
  },
  receivables_aging: {
    permission: 'canManageSales',
    icon: 'calendar-clock-outline',
    figureName: 'amount',
    dateFilter: 'none',
    defaultGrouping: 'customer',
  },
};

export const DEFAULT_REPORT_PRESET = 'last30Days';

export const AGE_FIGURE_NAMES = [
  'days0To30',
  'days31To60',
  'days61To90',
  'daysOver90',
];

export function listPermittedReportTypes(permissions) {
  return Object.keys(REPORT_TYPES).filter(
    type => permissions[REPORT_TYPES[type].permission],
  );
}
