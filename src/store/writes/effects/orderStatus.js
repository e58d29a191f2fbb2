import { isZero, negateMoney, sumMoney } from '../../../utils/decimal';
import { getAdjustedTotal } from '../../../utils/orders';
import { addContactAmounts, addToDailyTotal } from './balances';
import { addOrderEvent, adjustOrder, releaseOverpayment } from './orderEvents';

export function applyConfirmation(overlay, write, order) {
  overlay.update('orders', order.id, { status: 'confirmed' });
  addOrderEvent(overlay, write, order.id, {
    type: 'confirmation',
    date: write.payload.date ?? order.date,
  });
  addContactAmounts(overlay, order.contactId, { balanceAmount: order.total });
  addToDailyTotal(overlay, order.kind, order.total, order.date);
}

// A cancelled order leaves the totals of its own date and of each adjustment's.
function withdrawCharges(overlay, write, order) {
  const correctionAmounts = order.events
    .filter(event => event.type === 'price_adjustment')
    .map(event => event.adjustmentAmount);
  const adjustmentAmount = negateMoney(sumMoney(correctionAmounts));
  if (!isZero(adjustmentAmount)) {
    adjustOrder(overlay, write, order, {
      type: 'price_adjustment',
      adjustmentAmount,
    });
  }
  const correctedOrder = overlay.get('orders', order.id);
  addContactAmounts(overlay, order.contactId, {
    balanceAmount: negateMoney(getAdjustedTotal(correctedOrder)),
  });
  addToDailyTotal(overlay, order.kind, negateMoney(order.total), order.date);
  for (const event of correctedOrder.events) {
    if (!isZero(event.adjustmentAmount)) {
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
