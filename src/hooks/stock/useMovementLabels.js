import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProductById } from '../../store/selectors/products';
import {
  selectProductName,
  selectWarehouseName,
} from '../../store/selectors/recordNames';
import { selectMemberById } from '../../store/selectors/team';
import { getMovementKind } from '../../utils/movementKinds';

function selectLocationText(state, movement) {
  const { type, warehouseId, counterpartWarehouseId } = movement;
  const warehouseIds =
    type === 'transfer_in'
      ? [counterpartWarehouseId, warehouseId]
      : [warehouseId, counterpartWarehouseId];
  return warehouseIds
    .filter(Boolean)
    .map(id => selectWarehouseName(state, movement, id))
    .join(' → ');
}

/** Returns the product of `movement`, and the texts that say what, why, where and who. */
export function useMovementLabels(movement) {
  const { t } = useTranslation();
  const { productId, memberId, reason, reversesId } = movement;
  const kindName = t(`movements.kinds.${getMovementKind(movement)}`);
  return {
    product: useSelector(state => selectProductById(state, productId)),
    productName: useSelector(state => selectProductName(state, movement)),
    kindLabel: reversesId
      ? t('movements.reversal', { kind: kindName })
      : kindName,
    reasonLabel: reason && t(`glass.breakageReasons.${reason}`),
    location: useSelector(state => selectLocationText(state, movement)),
    memberName: useSelector(state => selectMemberById(state, memberId)?.name),
  };
}
