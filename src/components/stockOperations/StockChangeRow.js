import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { selectOnHandQty } from '../../store/selectors/stock';
import { snapToRemainder } from '../../utils/area';
import { isNegative, isZero, subtractQty, sumQty } from '../../utils/decimal';
import ChangeRow from './ChangeRow';

function useQtyBeforeWrite(form, product, warehouseId) {
  const qty = useSelector(
    state => warehouseId && selectOnHandQty(state, product.id, warehouseId),
  );
  return useValueBeforeWrite(form, qty);
}

/**
 * The stock of `product` before and after `form` moves `qty` out of `fromWarehouseId` or into
 * `toWarehouseId`. Given both, it shows the stock in `toWarehouseId`.
 */
export default function StockChangeRow({
  form,
  label,
  product,
  qty,
  fromWarehouseId,
  toWarehouseId,
}) {
  const { formatQty, formatQtyWithUnit } = useFormat();
  const fromQty = useQtyBeforeWrite(form, product, fromWarehouseId);
  const toQty = useQtyBeforeWrite(form, product, toWarehouseId);
  const movedQty = snapToRemainder(qty, fromQty, product);
  const afterQty = toWarehouseId
    ? sumQty([toQty, movedQty])
    : subtractQty(fromQty, movedQty);

  return (
    <ChangeRow
      label={label}
      beforeText={
        !isZero(movedQty) && formatQty(toQty ?? fromQty, product.unit)
      }
      afterText={formatQtyWithUnit(afterQty, product.unit)}
      tone={isNegative(afterQty) ? 'error' : 'default'}
    />
  );
}
