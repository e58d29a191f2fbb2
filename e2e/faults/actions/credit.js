// An owner's writes that create, use and take back credit, which the server often refuses.

const app = require('../support/app');
const financeTypes = require('./finance');
const orderTypes = require('./orders');

const pickCustomer = pickRecord =>
  pickRecord('contacts', ({ kind }) => kind === 'customer');

/** A prepayment, or a round-off of the rest of the opening balance. */
function buildReceipt({ pickAmount, pickRecord, random }) {
  const { id, openingOutstandingAmount } = pickCustomer(pickRecord);
  const amounts =
    Number(openingOutstandingAmount) === 0 || random.pickBoolean(50)
      ? {
          amount: pickAmount(),
          isPrepayment: true,
          settlesDebts: random.pickBoolean(50),
        }
      : { amount: '0.00', discountAmount: openingOutstandingAmount };
  return { type: 'receipt', contactId: id, method: 'cash', ...amounts };
}

function buildRefund({ pickRecord }) {
  const { id, availableCredit } = pickCustomer(pickRecord);
  return (
    Number(availableCredit) > 0 && {
      type: 'refund',
      contactId: id,
      amount: availableCredit,
      method: 'cash',
    }
  );
}

function buildAllocation({ pickOrder, state }) {
  const order = pickOrder('canRecordPayment');
  const contact = app.selectRecordById(state, 'contacts', order?.contactId);
  const amount = Math.min(contact?.availableCredit, order?.outstandingAmount);
  return amount > 0 && { orderId: order.id, amount: amount.toFixed(2) };
}

function buildOpeningBalanceEdit({ pickAmount, pickRecord, random }) {
  return {
    id: pickCustomer(pickRecord).id,
    openingBalance: `${random.pickItem(['', '', '-'])}${pickAmount()}`,
  };
}

const findActionType = (actionTypes, name) =>
  actionTypes.find(({ type }) => type === name);

module.exports = [
  { type: 'createFinanceEntry', weight: 4, buildPayload: buildReceipt },
  { type: 'createFinanceEntry', weight: 4, buildPayload: buildRefund },
  { type: 'allocateCredit', weight: 4, buildPayload: buildAllocation },
  { type: 'updateContact', weight: 4, buildPayload: buildOpeningBalanceEdit },
  { ...findActionType(financeTypes, 'voidFinanceEntry'), weight: 4 },
  { ...findActionType(orderTypes, 'createOrder'), weight: 2 },
  { ...findActionType(orderTypes, 'cancelOrder'), weight: 1 },
];
