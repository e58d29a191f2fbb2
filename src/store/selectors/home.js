import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../../utils/dates';
import { createEmptyDailyTotals } from '../../utils/dailyTotals';
import { omitTransferIns } from '../../utils/movementKinds';
import { BY_NEWEST_CREATION } from '../sortOrders';
import { sortRecords } from '../tableIndex';
import {
  selectAreCostsMasked,
  selectPermissions,
  selectToday,
} from './company';
import { selectPayables, selectReceivables } from './contacts';
import { selectFinanceEntries } from './finance';
import { selectOrders, selectOrdersToFulfill } from './orders';
import { selectProductCount } from './products';
import { selectRecords } from './records';
import { selectLowStockProducts, selectMovements } from './stock';
import { selectMembers } from './team';

const DAY_COUNT = 7;
const ACTIVITY_COUNT = 6;

const BY_NEWEST_RECORD = {
  ...BY_NEWEST_CREATION,
  getSortKey: ({ record }) => BY_NEWEST_CREATION.getSortKey(record),
};

/** Returns {date, salesAmount?, purchasesAmount?} for each of the last 7 days, today last. */
export const selectDailyTotals = createSelector(
  [state => selectRecords(state).dailyTotals, selectToday, selectPermissions],
  (dailyTotals, today, permissions) =>
    Array.from({ length: DAY_COUNT }, (_, index) => {
      const date = addDays(today, index + 1 - DAY_COUNT);
      return (
        dailyTotals.find(totals => totals.date === date) ??
        createEmptyDailyTotals(date, permissions)
      );
    }),
);

export const selectTodayTotals = state =>
  selectDailyTotals(state)[DAY_COUNT - 1];

/** Returns a new object on each call; compare it with shallowEqual. */
export const selectHomeFigures = state => ({
  dailyTotals: selectDailyTotals(state),
  todayTotals: selectTodayTotals(state),
  receivables: selectReceivables(state),
  payables: selectPayables(state),
  lowStockCount: selectLowStockProducts(state).length,
  shipCount: selectOrdersToFulfill(state, 'sale').length,
  receiveCount: selectOrdersToFulfill(state, 'purchase').length,
});

/** Returns a new object on each call; compare it with shallowEqual. */
export const selectFirstStepProgress = state => ({
  hasProduct: selectProductCount(state) > 0,
  hasMovement: selectMovements(state).length > 0,
  hasSale: selectOrders(state, 'sale').length > 0,
  hasEmployee: selectMembers(state).length > 1,
});

function listNewestActivities(type, records) {
  return records.slice(0, ACTIVITY_COUNT).map(record => ({ type, record }));
}

/**
 * Returns the newest orders, movements and finance entries as {type, record}.
 * Money paid out reveals costs, so it is omitted while costs are masked.
 */
export const selectRecentActivity = createSelector(
  [
    state => selectOrders(state, 'sale'),
    state => selectOrders(state, 'purchase'),
    selectMovements,
    selectFinanceEntries,
    selectAreCostsMasked,
  ],
  (sales, purchases, movements, entries, areCostsMasked) => {
    const visibleEntries = areCostsMasked
      ? entries.filter(entry => entry.direction === 'in')
      : entries;
    const activities = [
      ...listNewestActivities('order', sales),
      ...listNewestActivities('order', purchases),
      ...listNewestActivities('movement', omitTransferIns(movements)),
      ...listNewestActivities('entry', visibleEntries),
    ];
    return sortRecords(activities, BY_NEWEST_RECORD).slice(0, ACTIVITY_COUNT);
  },
);
