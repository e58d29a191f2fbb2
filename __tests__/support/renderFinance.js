import { act, screen } from '@testing-library/react-native';

import FinanceScreen from '../../src/screens/finance/FinanceScreen';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
  buildOrderEvent,
} from './factories';
import { createFakeServer } from './fakeServer';
import { renderScreen } from './renderScreen';

const TOTALS_ROUTE = 'GET /finance-entries/totals';

const payment = buildOrderEvent({
  type: 'payment',
  financeEntryId: 'entry-1',
  paidAmount: '400.00',
});
export const records = {
  contacts: [
    buildContact({ balance: '500.00' }),
    buildContact({ id: 'contact-2', name: 'Oakline', balance: '-80.00' }),
    buildContact({
      id: 'contact-3',
      kind: 'supplier',
      name: 'Northern Float',
      balance: '6000.00',
    }),
  ],
  orders: [
    buildOrder({
      paid: '400.00',
      outstandingAmount: '500.00',
      events: [payment],
    }),
  ],
  financeEntries: [
    buildFinanceEntry({ orderId: null }),
    buildFinanceEntry({
      id: 'entry-2',
      type: 'expense',
      direction: 'out',
      contactId: null,
      orderId: null,
      amount: '25.00',
      date: '2026-02-20',
      createdAt: '2026-02-20T02:00:00.000000Z',
    }),
  ],
};

export async function renderFinance({ firstTotalsResponse, ...options } = {}) {
  const server = createFakeServer({ records, ...options });
  server.respond(TOTALS_ROUTE, {
    data: { inAmount: '1400.00', outAmount: '25.00' },
  });
  if (firstTotalsResponse) {
    server.respondOnce(TOTALS_ROUTE, firstTotalsResponse);
  }
  const context = renderScreen(<FinanceScreen />, { server, ...options });
  await act(async () => {});
  return context;
}

export function queryRow(name) {
  return screen.queryByRole('button', { name });
}
