import { preferenceChanged } from '../../../src/store/preferencesSlice';
import {
  selectContactsWithDebt,
  selectPayables,
  selectReceivables,
} from '../../../src/store/selectors/contacts';
import {
  selectDailyTotals,
  selectRecentActivity,
  selectTodayTotals,
} from '../../../src/store/selectors/home';
import { buildContact, buildFinanceEntry } from '../../support/factories';
import { buildState, freezeClock } from '../../support/queuedState';
import { setUpStore } from '../../support/testStore';

freezeClock('2027-01-31T23:30:00Z');

const contacts = [
  buildContact({ balance: '900.00' }),
  buildContact({ id: 'contact-2', balance: '1200.50' }),
  buildContact({ id: 'contact-3', balance: '-500.00' }),
  buildContact({ id: 'contact-4', kind: 'supplier', balance: '70.00' }),
];

test('a prepayment does not lower receivables', () => {
  expect(selectReceivables(buildState({ contacts }))).toBe('2100.50');
});

test('payables sum the supplier balances', () => {
  expect(selectPayables(buildState({ contacts }))).toBe('70.00');
});

test('lists the largest debt first', () => {
  expect(
    selectContactsWithDebt(buildState({ contacts }), 'customer').map(
      contact => contact.balance,
    ),
  ).toEqual(['1200.50', '900.00']);
});

test('daily totals cover 7 days, with zero for days without trade', () => {
  const dailyTotals = [
    { date: '2027-01-31', salesAmount: '900.00', purchasesAmount: '0.00' },
  ];

  expect(
    selectDailyTotals(buildState({ dailyTotals })).map(
      totals => totals.salesAmount,
    ),
  ).toEqual(['0.00', '0.00', '0.00', '0.00', '0.00', '900.00', '0.00']);
});

test('the sales role gets no purchases total', () => {
  expect(selectTodayTotals(buildState({}, 'sales'))).toEqual({
    date: '2027-02-01',
    salesAmount: '0.00',
  });
});

test("an earlier user's cost mask hides no refund from the sales role", () => {
  const refund = buildFinanceEntry({ type: 'refund', direction: 'out' });
  const { store } = setUpStore({
    role: 'sales',
    records: { financeEntries: [refund] },
  });

  store.dispatch(preferenceChanged({ key: 'areCostsMasked', value: true }));

  expect(selectRecentActivity(store.getState())).toEqual([
    { type: 'entry', record: refund },
  ]);
});
