export const MASKED_VALUE = '••••';

const COST_KINDS = ['purchase', 'supplier', 'expense'];

/** Whether every amount of `kind`, an order kind, contact kind or entry type, is a cost. */
export function isCostKind(kind) {
  return COST_KINDS.includes(kind);
}
