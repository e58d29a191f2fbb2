/** IconBadge props. */
export const ENTRY_BADGES_BY_TYPE = {
  receipt: { icon: 'cash-plus', tone: 'success' },
  payment: { icon: 'cash-minus', tone: 'info' },
  refund: { icon: 'cash-refund', tone: 'warning' },
  income: { icon: 'wallet-plus-outline', tone: 'success' },
  expense: { icon: 'receipt-text-outline', tone: 'info' },
};

export const VOID_BADGE = { icon: 'cash-remove', tone: 'brand' };
