import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectMovementById } from '../../store/selectors/stock';
import { canReverseMovement } from '../../utils/movementKinds';
import { getSignedQty } from '../../utils/stockEntry';
import { useFormat } from '../useFormat';
import { usePermissions } from '../usePermissions';

/**
 * The scans saved since the scanner opened. `reversibleMovement` is the movement of the last one,
 * unless it failed or was reversed elsewhere.
 */
export function useSavedScans() {
  const { t } = useTranslation();
  const { formatQty } = useFormat();
  const permissions = usePermissions();
  const [scans, setScans] = useState([]);
  const { product, payload } = scans[scans.length - 1] ?? {};
  const movement = useSelector(state => selectMovementById(state, payload?.id));
  const isReversible = movement && canReverseMovement(movement, permissions);

  return {
    summary:
      payload &&
      t('scan.savedCount', {
        savedCount: scans.length,
        qty: formatQty(getSignedQty(payload), product.unit, { isSigned: true }),
        name: product.name,
      }),
    reversibleMovement: isReversible ? movement : undefined,
    addScan: scan => setScans([...scans, scan]),
    removeLastScan: () => setScans(scans.slice(0, -1)),
  };
}
