import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { isPositive, roundQty, toDecimal } from '../../utils/decimal';
import AppText from '../AppText';
import QuantityText from '../QuantityText';
import StatusChip from '../StatusChip';
import SyncStatusChip from '../SyncStatusChip';

function Figure({ movement, unit, variant = 'bodyBold', isTransferSigned }) {
  const { formatCost } = useFormat();

  // A revaluation has a qty of 0; its costAmount is absent without view_costs.
  if (movement.sourceType === 'revaluation') {
    return movement.costAmount ? (
      <AppText variant={variant}>
        {formatCost(movement.costAmount, { isSigned: true })}
      </AppText>
    ) : null;
  }
  const isSigned = isTransferSigned || movement.sourceType !== 'transfer';
  const tone = isSigned && isPositive(movement.qty) ? 'success' : 'default';
  return (
    <QuantityText
      isStacked
      variant={variant}
      qty={isSigned ? movement.qty : roundQty(toDecimal(movement.qty).abs())}
      unit={unit}
      isSigned={isSigned}
      tone={movement.isReversed ? 'inactive' : tone}
    />
  );
}

/** The quantity of `movement` above its status chips, for the `trailing` of a ListRow. */
export default function MovementFigure({ movement, product, ...figureProps }) {
  const { t } = useTranslation();
  return (
    <>
      {product && (
        <Figure movement={movement} unit={product.unit} {...figureProps} />
      )}
      {movement.isReversed && (
        <StatusChip label={t('movements.reversed')} tone="warning" />
      )}
      <SyncStatusChip status={movement.syncStatus} />
    </>
  );
}
