import { CostScopeContext } from '../hooks/useFormat';

const COST_KINDS = ['purchase', 'supplier'];

/**
 * Every amount of a purchase or a supplier is a cost. If `kind`, an order or contact kind, is one
 * of those, the cost mask also applies to formatMoney() in `children`.
 */
export default function CostScope({ kind, children }) {
  return (
    <CostScopeContext value={COST_KINDS.includes(kind)}>
      {children}
    </CostScopeContext>
  );
}
