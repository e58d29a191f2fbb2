import { screen } from '@testing-library/react-native';

import { buildFinanceEntry } from '../../support/factories';
import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { freezeClock } from '../../support/queuedState';
import { queryRow, records, renderFinance } from '../../support/renderFinance';
import { PHONE_WIDTH, setWindowWidth } from '../../support/setWindowWidth';

freezeClock('2026-03-02T04:00:00Z');

beforeEach(() => setWindowWidth(PHONE_WIDTH));

describe('entries', () => {
  test('shows the net of the totals from the server', async () => {
    await renderFinance();

    expect(await screen.findByText('+¥1,375.00')).toBeOnTheScreen();
  });

  test('shows money out with a minus sign', async () => {
    await renderFinance();

    expect(queryRow('Expense')).toHaveTextContent(/−¥25.00/);
  });

  test('names an expense by what it was for', async () => {
    const expense = { ...records.financeEntries[1], note: 'Freight' };

    await renderFinance({ records: { financeEntries: [expense] } });

    expect(queryRow('Freight')).toHaveTextContent(/Expense · /);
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

test.each(['entries', 'payables'])(
  'the cost mask hides the amounts of a supplier in %s',
  async tab => {
    const payment = buildFinanceEntry({
      type: 'payment',
      direction: 'out',
      contactId: 'contact-3',
    });
    await renderFinance({
      params: { tab },
      records: { ...records, financeEntries: [payment] },
    });

    await pressButton('Hide costs');

    expect(queryRow('Northern Float')).toHaveTextContent(/••••/);
  },
);
