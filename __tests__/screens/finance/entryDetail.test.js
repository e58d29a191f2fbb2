import { act, screen } from '@testing-library/react-native';

import { requestSync } from '../../../src/store/syncThunks';
import { buildContact, buildFinanceEntry } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { freezeClock } from '../../support/queuedState';
import { queryRow, records, renderFinance } from '../../support/renderFinance';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

freezeClock('2026-03-02T04:00:00Z');

beforeEach(() => setWindowWidth(PHONE_WIDTH));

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

test('a refunded prepayment names the refund in place of Void', async () => {
  await renderFinance({
    isOnline: false,
    records: {
      contacts: [
        buildContact({ balance: '-250.00', availableCredit: '250.00' }),
      ],
      financeEntries: [
        buildFinanceEntry({ isPrepayment: true, orderId: null }),
      ],
    },
  });

  await pressButton('Riverside Glazing');

  expect(
    screen.getByText(/^¥150.00 of this has been refunded/),
  ).toBeOnTheScreen();
  expect(queryRow('Void entry')).not.toBeOnTheScreen();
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

test('stays on its entry when a sync adds a newer one', async () => {
  setWindowWidth(TABLET_WIDTH);
  const { server, store } = await renderFinance();

  server.saveRecords({
    financeEntries: [
      buildFinanceEntry({ id: 'entry-3', createdAt: '2026-03-02T03:59:00Z' }),
    ],
  });
  await act(() => store.dispatch(requestSync()));

  expect(queryRow('SO-20260302-001')).toBeOnTheScreen();
});

test('shows the part of an overpayment that paid no order', async () => {
  const entry = buildFinanceEntry({
    amount: '450.00',
    isPrepayment: true,
    orderId: null,
  });
  await renderFinance({ records: { ...records, financeEntries: [entry] } });

  await pressButton('Riverside Glazing');

  expect(screen.getByText('Paid in advance')).toBeOnTheScreen();
  expect(screen.getByText('¥50.00')).toBeOnTheScreen();
});
