import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { useValueBeforeWrite } from '../../hooks/useValueBeforeWrite';
import { selectOnHandQty } from '../../store/selectors/stock';
import { snapToRemainder } from '../../utils/area';
import { isNegative, isZero } from '../../utils/decimal';
import { calculateQtyAfter } from '../../utils/stockEntry';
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
  // The destination of a transfer receives what leaves its source.
  const movedQty = snapToRemainder(qty, fromQty, product);
  const qtyBefore = toQty ?? fromQty;
  const qtyAfter = calculateQtyAfter(
    { type: toWarehouseId ? 'in' : 'out', qty: movedQty },
    qtyBefore,
    product,
  );

  return (
    <ChangeRow
      label={label}
      beforeText={!isZero(movedQty) && formatQty(qtyBefore, product.unit)}
      afterText={formatQtyWithUnit(qtyAfter, product.unit)}
      tone={isNegative(qtyAfter) ? 'error' : 'default'}
    />
  );
}
