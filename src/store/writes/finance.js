import {
  getMinMoney,
  isNegative,
  roundMoney,
  sumMoney,
  toDecimal,
} from '../../utils/decimal';
import { getEntryScopeKind } from '../../utils/financeEntries';
import {
  getAdjustedTotal,
  isOrderPosted,
  isOrderUnpaid,
} from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { describeOrder } from './descriptions';
import { addOrderEvent, adjustOrder } from './effects/orderEvents';
import { applyFinanceEntry } from './effects/payments';
import { applyVoid } from './effects/voids';
import { defineOrderAction } from './orderActions';
import {
  createPayloadCompleter,
  getDateDefault,
  getIdDefault,
} from './payloads';
import { createReferences, createRequestBuilder } from './requests';

/** Formats the amount of an entry or an order action, whose contact or order tells if it is a cost. */
function formatAmount(
  { amount, contactId, orderId, type },
  { format, findRecord },
  options,
) {
  const kind =
    findRecord('contacts', contactId)?.kind ??
    findRecord('orders', orderId)?.kind;
  // An uncached order can be a purchase.
  const defaultKind = type ? getEntryScopeKind({ type }) : 'purchase';
  return format.formatMoneyOfKind(kind ?? defaultKind, amount, options);
}

function describeEntry(label, entry, context) {
  const contactName = context.findRecord('contacts', entry.contactId)?.name;
  return {
    title: joinDetails([label, formatAmount(entry, context)]),
    subtitle:
      describeOrder(entry.orderId, context) || contactName || entry.note,
  };
}

export const createFinanceEntry = {
  completePayload: createPayloadCompleter(getIdDefault, getDateDefault),
  buildRequest: createRequestBuilder('post', '/finance-entries'),
  getReferencedIds: ({ payload }) =>
    createReferences(
      [payload.id],
      [payload.contactId, payload.orderId, ...(payload.orderIds ?? [])],
    ),
  applyPendingWrite: (overlay, write) =>
    applyFinanceEntry(overlay, write, write.payload),
  describeWrite({ payload }, context) {
    const isIncoming = payload.type === 'receipt' || payload.type === 'income';
    return {
      icon: 'wallet-outline',
      tone: isIncoming ? 'success' : 'info',
      ...describeEntry(
        context.t(`writes.finance.${payload.type}`),
        payload,
        context,
      ),
    };
  },
};

export const voidFinanceEntry = {
  completePayload: createPayloadCompleter(getDateDefault),
  buildRequest: createRequestBuilder('post', '/finance-entries/:entryId/void'),
  getReferencedIds: ({ payload }) => createReferences([payload.entryId]),
  applyPendingWrite(overlay, write) {
    const entry = overlay.get('financeEntries', write.payload.entryId);
    if (entry && !entry.isVoid && entry.syncStatus !== 'failed') {
      applyVoid(overlay, write, entry);
    }
  },
  describeWrite({ payload }, context) {
    const title = context.t('writes.finance.void');
    const entry = context.findRecord('financeEntries', payload.entryId);
    return {
      icon: 'cash-remove',
      tone: 'warning',
      title,
      ...(entry && describeEntry(title, entry, context)),
    };
  },
};

export const adjustOrderPrice = defineOrderAction({
  path: 'price-adjustments',
  isAllowed: (order, { amount }) =>
    isOrderPosted(order) &&
    !isNegative(sumMoney([getAdjustedTotal(order), amount])),
  applyToOrder: (overlay, write, order) =>
    adjustOrder(overlay, write, order, {
      type: 'price_adjustment',
      adjustmentAmount: roundMoney(write.payload.amount),
    }),
  describeAction: (payload, context) => ({
    icon: 'tag-edit-outline',
    tone: 'warning',
    title: joinDetails([
      context.t('writes.order.adjustPrice'),
      formatAmount(payload, context, { isSigned: true }),
    ]),
  }),
});

export const allocateCredit = defineOrderAction({
  path: 'allocations',
  isAllowed: isOrderUnpaid,
  applyToOrder(overlay, write, order) {
    const paidAmount = roundMoney(write.payload.amount);
    const contact = overlay.get('contacts', order.contactId);
    const maxAmount = getMinMoney(
      contact?.availableCredit,
      order.outstandingAmount,
    );
    if (toDecimal(paidAmount).lte(maxAmount)) {
      addOrderEvent(overlay, write, order.id, {
        type: 'allocation',
        paidAmount,
      });
    }
  },
  describeAction: (payload, context) => ({
    icon: 'cash-check',
    tone: 'success',
    title: joinDetails([
      context.t('writes.order.allocateCredit'),
      formatAmount(payload, context),
    ]),
  }),
});
