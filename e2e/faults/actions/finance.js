const app = require('../support/app');

function defineEntryCreation(weight, buildFields) {
  return {
    type: 'createFinanceEntry',
    weight,
    effect: 'financeEntry',
    buildPayload(context) {
      const fields = buildFields(context);
      return fields && { ...fields, method: 'cash' };
    },
  };
}

module.exports = [
  defineEntryCreation(5, ({ pickOrder }) => {
    const order = pickOrder('canRecordPayment');
    return (
      order && {
        type: app.ENTRY_TYPE_BY_ORDER_KIND[order.kind],
        orderId: order.id,
        amount: order.outstandingAmount,
      }
    );
  }),
  {
    ...defineEntryCreation(1, ({ pickAmount, pickRecord }) => ({
      type: 'receipt',
      contactId: pickRecord('contacts', ({ kind }) => kind === 'customer').id,
      isPrepayment: true,
      amount: pickAmount(),
    })),
    isAllowed: ({ canManageSales }) => canManageSales,
  },
  {
    type: 'voidFinanceEntry',
    weight: 1,
    isAllowed: ({ canManageCompany }) => canManageCompany,
    buildPayload({ pickRecord }) {
      const entry = pickRecord('financeEntries', ({ isVoid }) => !isVoid);
      return entry && { entryId: entry.id };
    },
  },
];
