import { buildContact, buildOrder } from './factories';

/** A customer who owes 300.00 and 450.00. The older order was created last. */
export function buildTwoSaleRecords(contactFields) {
  return {
    contacts: [buildContact({ balance: '750.00', ...contactFields })],
    orders: [
      buildOrder({ total: '450.00', outstandingAmount: '450.00' }),
      buildOrder({
        id: 'order-2',
        number: 'SO-20260301-001',
        date: '2026-03-01',
        createdAt: '2026-03-03T02:00:00.000000Z',
        total: '300.00',
        outstandingAmount: '300.00',
      }),
    ],
  };
}
