import { ZERO_MONEY } from './decimal';

/** Returns the totals of a day without trade, with only the fields that the role sees. */
export function createEmptyDailyTotals(date, permissions) {
  return {
    date,
    ...(permissions.canManageSales && { salesAmount: ZERO_MONEY }),
    ...(permissions.canManagePurchases && { purchasesAmount: ZERO_MONEY }),
  };
}
