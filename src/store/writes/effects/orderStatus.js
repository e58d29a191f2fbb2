import { isZero, negateMoney } from '../../../utils/decimal';
import { addContactAmounts, addToDailyTotal } from './balances';
import { addOrderEvent, adjustOrder, releaseOverpayment } from './orderEvents';

function chargeOrderTotal(overlay, order, amount) {
  addContactAmounts(overlay, order.contactId, { balanceAmount: amount });
  addToDailyTotal(overlay, order.kind, amount, order.date);
}

export function applyConfirmation(overlay, write, order) {
  overlay.update('orders', order.id, { status: 'confirmed' });
  addOrderEvent(overlay, write, order.id, {
    type: 'confirmation',
    date: write.payload.date ?? order.date,
  });
  chargeOrderTotal(overlay, order, order.total);
}

// A cancelled order leaves the totals of its own date and of each adjustment's.
function withdrawCharges(overlay, write, order) {
  const adjustmentAmount = negateMoney(order.adjustmentAmount);
  if (!isZero(adjustmentAmount)) {
    adjustOrder(overlay, write, order, {
      type: 'price_adjustment',
      adjustmentAmount,
    });
  }
  chargeOrderTotal(overlay, order, negateMoney(order.total));
  for (const event of overlay.get('orders', order.id).events) {
    if (event.type === 'price_adjustment') {
      addToDailyTotal(
        overlay,
        order.kind,
        negateMoney(event.adjustmentAmount),
        event.date,
      );
    }
  }
}

export function applyCancellation(overlay, write, order) {
  if (order.status === 'confirmed') {
    withdrawCharges(overlay, write, order);
  }
  overlay.update('orders', order.id, { status: 'cancelled' });
  addOrderEvent(overlay, write, order.id, {
    type: 'cancellation',
    note: write.payload.note,
  });
  releaseOverpayment(overlay, write, order.id);
}
