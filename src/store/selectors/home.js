import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../../utils/dates';
import { createEmptyDailyTotals } from '../../utils/dailyTotals';
import { selectPermissions, selectToday } from './company';
import { selectRecords } from './records';

const DAY_COUNT = 7;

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
