import { isPositive } from '../../../utils/decimal';
import { addOrderEvent, markEventReversed } from './orderEvents';
import { planVoid } from './voidPlan';

function markEntryVoid(overlay, write, entry) {
  overlay.update('financeEntries', entry.id, {
    isVoid: true,
    voidedAt: write.createdAt,
    voidedById: overlay.memberId,
    voidNote: write.payload.note ?? null,
  });
}

function applyPlan(
  overlay,
  write,
  { debitedContact, voidEvents, withdrawals },
) {
  overlay.upsert('contacts', debitedContact);
  for (const { orderId, payment, ...amounts } of voidEvents) {
    markEventReversed(overlay, orderId, payment.id);
    addOrderEvent(overlay, write, orderId, {
      type: 'void',
      date: payment.date,
      note: write.payload.note,
      financeEntryId: payment.financeEntryId,
      ...amounts,
    });
  }
  for (const { orderId, paidAmount } of withdrawals) {
    addOrderEvent(overlay, write, orderId, { type: 'void', paidAmount });
  }
}

/** A void that the server would refuse changes nothing. */
export function applyVoid(overlay, write, entry) {
  const contact = overlay.get('contacts', entry.contactId);
  if (contact?.balance !== undefined && !entry.isUnapplied) {
    const plan = planVoid(entry, {
      contact,
      orders: overlay.listContactOrders(contact.id),
      hasAllOrders: overlay.hasAllOrders(contact),
    });
    if (isPositive(plan.refundedAmount)) {
      return;
    }
    applyPlan(overlay, write, plan);
  }
  markEntryVoid(overlay, write, entry);
}
