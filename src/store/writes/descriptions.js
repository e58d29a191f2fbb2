import { joinDetails } from '../../utils/text';

/** Returns {title, subtitle} such as "Stock-out · 12 sheets", "Low-iron 10 mm". */
export function describeProductQty(
  label,
  { productId, qty },
  { format, findRecord },
) {
  const product = findRecord('products', productId);
  const qtyText = product?.unit
    ? format.formatQtyWithUnit(qty, product.unit)
    : format.formatNumber(qty);
  return { title: joinDetails([label, qtyText]), subtitle: product?.name };
}

export function describeProductCount(lines, t) {
  return lines.length === 1
    ? t('writes.oneProduct')
    : t('writes.productCount', { productCount: lines.length });
}

/** Returns a subtitle such as "SO-20270108-001 · Riverside Glazing". */
export function describeOrder(orderId, { findRecord }) {
  const order = findRecord('orders', orderId);
  return joinDetails([
    order?.number,
    findRecord('contacts', order?.contactId)?.name,
  ]);
}
