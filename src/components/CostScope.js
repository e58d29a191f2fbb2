import { CostScopeContext } from '../hooks/useFormat';
import { isCostKind } from '../utils/costMask';

/**
 * If `isCost`, which follows `kind` by default, the cost mask also applies to formatMoney() and
 * MoneyField in `children`, and a form among them has the cost toggle.
 */
export default function CostScope({
  kind,
  isCost = isCostKind(kind),
  children,
}) {
  return <CostScopeContext value={isCost}>{children}</CostScopeContext>;
}
