import { act, screen } from '@testing-library/react-native';

import FinanceScreen from '../../../src/screens/finance/FinanceScreen';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
  buildOrderEvent,
} from '../../support/factories';
import { buildErrorResponse, createFakeServer } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

const TOTALS_ROUTE = 'GET /finance-entries/totals';

const payment = buildOrderEvent({
  type: 'payment',
  financeEntryId: 'entry-1',
  paidAmount: '400.00',
});
const records = {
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

async function renderFinance({ firstTotalsResponse, ...options } = {}) {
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

function queryRow(name) {
  return screen.queryByRole('button', { name });
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-02T04:00:00Z'));
  setWindowWidth(PHONE_WIDTH);
});

afterEach(() => Date.now.mockRestore());

describe('entries', () => {
  test('shows the net of the totals from the server', async () => {
    await renderFinance();

    expect(await screen.findByText('+¥1,375.00')).toBeOnTheScreen();
  });

  test('shows money out with a minus sign', async () => {
    await renderFinance();

    expect(queryRow('Expense')).toHaveTextContent(/−¥25.00/);
  });

  test('the type filter hides other types', async () => {
    await renderFinance();

    await pressButton('Type');
    await pressButton('Receipt');

    expect(queryRow('Riverside Glazing')).toBeOnTheScreen();
    expect(queryRow('Expense')).not.toBeOnTheScreen();
  });

  test('the date filter applies to the list and the totals', async () => {
    const { server } = await renderFinance();

    await pressButton('Last month');

    expect(queryRow('Riverside Glazing')).not.toBeOnTheScreen();
    expect(server.requests.at(-1).params).toMatchObject({
      startDate: '2026-02-01',
      endDate: '2026-02-28',
    });
  });

  test('offline, lists the cached entries without totals', async () => {
    await renderFinance({ isOnline: false });

    expect(screen.getByText(/^Totals need a connection/)).toBeOnTheScreen();
    expect(queryRow('Riverside Glazing')).toBeOnTheScreen();
  });

  test('failed totals can be retried', async () => {
    await renderFinance({ firstTotalsResponse: buildErrorResponse(500) });
    await screen.findByText(/load the totals/);

    await pressButton(/load the totals/);

    expect(await screen.findByText('¥1,400.00')).toBeOnTheScreen();
  });

  test('the empty state starts a purchaser on a payment', async () => {
    const { getCurrentRoute } = await renderFinance({
      role: 'purchaser',
      records: {},
    });

    await pressButton('Record first payment');

    expect(getCurrentRoute()).toEqual({
      name: 'FinanceEntryForm',
      params: { type: 'payment' },
    });
  });

  test('the owner can start an expense', async () => {
    const { getCurrentRoute } = await renderFinance();

    await pressButton('Record money');
    await pressButton('Record expense');

    expect(getCurrentRoute().params).toEqual({ type: 'expense' });
  });
});

describe('the detail of an entry', () => {
  test('opens the order that it paid', async () => {
    const { getCurrentRoute } = await renderFinance();

    await pressButton('Riverside Glazing');
    await pressButton('SO-20260302-001');

    expect(getCurrentRoute()).toEqual({
      name: 'OrderDetail',
      params: { orderId: 'order-1' },
    });
  });

  test('stands beside the list on a tablet', async () => {
    setWindowWidth(TABLET_WIDTH);

    await renderFinance();

    expect(queryRow('SO-20260302-001')).toHaveTextContent(/¥400.00/);
  });

  test('Void sends the reason', async () => {
    const { server } = await renderFinance();

    await pressButton('Riverside Glazing');
    await pressButton('Void entry');
    await fillField('Reason', 'Wrong customer');
    await pressButton('Void entry');

    expect(server.committedWrites).toMatchObject([
      {
        url: '/finance-entries/entry-1/void',
        data: { note: 'Wrong customer' },
      },
    ]);
  });

  test('an entry voided offline stays listed as void and pending', async () => {
    await renderFinance({
      isOnline: false,
      writes: [{ type: 'voidFinanceEntry', payload: { entryId: 'entry-2' } }],
    });

    expect(queryRow('Expense')).toHaveTextContent(/Void.*Pending/);
  });

  test('an uncached entry voided offline is listed as void and pending', async () => {
    const { server } = await renderFinance({
      records: { financeEntries: buildHistoryRecords(buildFinanceEntry, 500) },
    });
    const oldExpense = {
      ...records.financeEntries[1],
      createdAt: '2025-12-01T02:00:00Z',
    };
    server.respond('GET /finance-entries', {
      data: { results: [oldExpense], next: null },
    });
    await pressButton('Last month');
    await screen.findByRole('button', { name: 'Expense' });
    server.isReachable = false;

    await pressButton('Expense');
    await pressButton('Void entry');
    await fillField('Reason', 'Entered twice');
    await pressButton('Void entry');
    await pressButton('Close');

    expect(queryRow('Expense')).toHaveTextContent(/Void.*Pending/);
  });

  test('has no Void for the sales role', async () => {
    await renderFinance({ role: 'sales' });

    await pressButton('Riverside Glazing');

    expect(screen.getByText('Recorded by')).toBeOnTheScreen();
    expect(queryRow('Void entry')).not.toBeOnTheScreen();
  });
});

describe('balances', () => {
  test('the receivables total is not lowered by a customer in credit', async () => {
    await renderFinance({ params: { tab: 'receivables' } });

    expect(screen.getByText('1 customer owes you')).toBeOnTheScreen();
    expect(screen.getAllByText('¥500.00')).toHaveLength(2);
    expect(queryRow('Oakline')).toHaveTextContent(/¥80.00in credit/);
  });

  test('receivables link to the report by age', async () => {
    const { getCurrentRoute } = await renderFinance({
      params: { tab: 'receivables' },
    });

    await pressButton('Receivables by age');

    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { type: 'receivables_aging' },
    });
  });

  test('payables list the suppliers', async () => {
    await renderFinance();

    await pressButton('Payables', 'tab');

    expect(queryRow('Northern Float')).toHaveTextContent(/¥6,000.00you owe/);
  });

  test.each([
    ['sales', 'Receivables', 'Payables'],
    ['purchaser', 'Payables', 'Receivables'],
  ])('the %s role has %s and no %s', async (role, visibleTab, hiddenTab) => {
    await renderFinance({ role });

    expect(screen.getByRole('tab', { name: visibleTab })).toBeOnTheScreen();
    expect(
      screen.queryByRole('tab', { name: hiddenTab }),
    ).not.toBeOnTheScreen();
  });
});
