import { selectContactById } from '../../../src/store/selectors/contacts';
import { selectFinanceEntries } from '../../../src/store/selectors/finance';
import { selectOrderById } from '../../../src/store/selectors/orders';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
} from '../../support/factories';
import { buildHistoryRecords } from '../../support/historyRecords';
import { buildState, queueWrites } from '../../support/queuedState';

function buildEntryWrite(amount, fields) {
  return [
    'createFinanceEntry',
    {
      id: 'entry-2',
      type: 'receipt',
      contactId: 'contact-1',
      method: 'cash',
      amount,
      ...fields,
    },
  ];
}

const orderId = 'order-1';
const orderReceipt = buildEntryWrite('400', { orderId });
const prepayment = buildEntryWrite('500', { isPrepayment: true });
const overpayment = buildEntryWrite('1000', {
  orderId,
  isPrepayment: true,
  settlesDebts: true,
});
const voidWrite = ['voidFinanceEntry', { entryId: 'entry-2' }];

const twoOrders = {
  contacts: [buildContact({ balance: '750.00' })],
  orders: [
    buildOrder({ total: '450.00', outstandingAmount: '450.00' }),
    buildOrder({
      id: 'order-2',
      date: '2026-03-01',
      total: '300.00',
      outstandingAmount: '300.00',
    }),
  ],
};
const openingDebt = {
  contacts: [
    buildContact({
      balance: '1100.00',
      openingBalance: '200.00',
      openingOutstandingAmount: '200.00',
    }),
  ],
};

const selectContact = state => selectContactById(state, 'contact-1');
const listOutstandingAmounts = state =>
  ['order-2', 'order-1'].map(
    id => selectOrderById(state, id).outstandingAmount,
  );

test.each([
  ['a receipt', [orderReceipt], ['500.00', '500.00', '0.00']],
  [
    'a round-off',
    [buildEntryWrite('895', { orderId, discountAmount: '5' })],
    ['0.00', '0.00', '0.00'],
  ],
  [
    'a receipt above the outstanding amount',
    [buildEntryWrite('901', { orderId })],
    ['900.00', '900.00', '0.00'],
  ],
  [
    'cancelling an order with a round-off',
    [
      buildEntryWrite('895', { orderId, discountAmount: '5' }),
      ['cancelOrder', { orderId }],
    ],
    ['0.00', '-895.00', '895.00'],
  ],
  [
    'voiding a prepayment that was applied',
    [prepayment, ['allocateCredit', { orderId, amount: '300' }], voidWrite],
    ['900.00', '900.00', '0.00'],
  ],
  [
    'voiding a receipt that became credit',
    [
      orderReceipt,
      buildEntryWrite('500', { id: 'entry-3', orderId }),
      ['adjustOrderPrice', { orderId, amount: '-400' }],
      voidWrite,
    ],
    ['0.00', '0.00', '0.00'],
  ],
  ['an overpayment', [overpayment], ['0.00', '-100.00', '100.00']],
  [
    'voiding an overpayment',
    [overpayment, voidWrite],
    ['900.00', '900.00', '0.00'],
  ],
  ['a prepayment', [prepayment], ['900.00', '400.00', '500.00']],
  [
    'applying credit',
    [prepayment, ['allocateCredit', { orderId, amount: '300' }]],
    ['600.00', '400.00', '200.00'],
  ],
  [
    'a refund',
    [prepayment, buildEntryWrite('200', { id: 'entry-3', type: 'refund' })],
    ['900.00', '600.00', '300.00'],
  ],
  [
    'cancelling a part-paid order',
    [orderReceipt, ['cancelOrder', { orderId }]],
    ['0.00', '-400.00', '400.00'],
  ],
  [
    'a price cut below the paid amount',
    [orderReceipt, ['adjustOrderPrice', { orderId, amount: '-600' }]],
    ['0.00', '-100.00', '100.00'],
  ],
  [
    'voiding a receipt',
    [orderReceipt, voidWrite],
    ['900.00', '900.00', '0.00'],
  ],
  [
    'voiding a prepayment',
    [prepayment, voidWrite],
    ['900.00', '900.00', '0.00'],
  ],
  [
    'voiding the receipt of a cancelled order',
    [orderReceipt, ['cancelOrder', { orderId }], voidWrite],
    ['0.00', '0.00', '0.00'],
  ],
])(
  'outstanding amount, balance and credit after %s',
  (name, writes, expected) => {
    const state = queueWrites(buildState(), writes);

    const { balance, availableCredit } = selectContact(state);

    expect([
      selectOrderById(state, orderId).outstandingAmount,
      balance,
      availableCredit,
    ]).toEqual(expected);
  },
);

test('a receipt for a contact pays the oldest order first', () => {
  expect(
    listOutstandingAmounts(
      queueWrites(buildState(twoOrders), [buildEntryWrite('500')]),
    ),
  ).toEqual(['0.00', '250.00']);
});

test('a receipt with orderIds pays only those orders', () => {
  const state = queueWrites(buildState(twoOrders), [
    buildEntryWrite('400', { orderIds: ['order-1'] }),
  ]);

  expect(listOutstandingAmounts(state)).toEqual(['300.00', '50.00']);
});

test('a receipt for a contact settles the opening balance before orders', () => {
  const state = queueWrites(buildState(openingDebt), [buildEntryWrite('500')]);

  expect(selectOrderById(state, orderId).paid).toBe('300.00');
});

test('a prepayment settles the opening balance before it becomes credit', () => {
  expect(
    selectContact(queueWrites(buildState(openingDebt), [prepayment])),
  ).toMatchObject({
    openingOutstandingAmount: '0.00',
    availableCredit: '300.00',
  });
});

test.each([
  ['receipt', 'customer', 'in'],
  ['refund', 'customer', 'out'],
  ['payment', 'supplier', 'out'],
  ['refund', 'supplier', 'in'],
])('a %s for a %s has the direction %s', (type, kind, expected) => {
  const state = queueWrites(
    buildState({ contacts: [buildContact({ kind })] }),
    [buildEntryWrite('5', { type })],
  );

  expect(selectFinanceEntries(state)[0].direction).toBe(expected);
});

test('a voided entry stays listed', () => {
  expect(
    selectFinanceEntries(queueWrites(buildState(), [orderReceipt, voidWrite])),
  ).toMatchObject([{ amount: '400.00', isVoid: true }]);
});

test('a void marks its payment in the order history', () => {
  const state = queueWrites(buildState(), [orderReceipt, voidWrite]);

  expect(selectOrderById(state, orderId).events).toMatchObject([
    { type: 'payment', isReversed: true },
    { type: 'void' },
  ]);
});

test('a receipt that names only its orders lowers their contact balance', () => {
  const receipt = buildEntryWrite('400', {
    contactId: undefined,
    orderIds: [orderId],
  });

  expect(selectContact(queueWrites(buildState(), [receipt])).balance).toBe(
    '500.00',
  );
});

describe('a write that the server will refuse', () => {
  const refund = buildEntryWrite('200', { id: 'entry-3', type: 'refund' });
  const openingRoundOff = buildEntryWrite('150', { discountAmount: '50' });
  const buildOpeningWrite = openingBalance => [
    'updateContact',
    { id: 'contact-1', openingBalance },
  ];

  test.each([
    [
      'voiding a refunded prepayment',
      [prepayment, refund, voidWrite],
      '600.00',
    ],
    [
      'removing refunded opening credit',
      [buildOpeningWrite('-300'), refund, buildOpeningWrite('-199')],
      '800.00',
    ],
    [
      'an opening balance below its round-off',
      [buildOpeningWrite('200'), openingRoundOff, buildOpeningWrite('49')],
      '900.00',
    ],
  ])('changes no balance: %s', (name, writes, expectedBalance) => {
    expect(selectContact(queueWrites(buildState(), writes)).balance).toBe(
      expectedBalance,
    );
  });

  test('does not show its entry as void', () => {
    const state = queueWrites(buildState(), [prepayment, refund, voidWrite]);

    expect(selectFinanceEntries(state)).toMatchObject([
      { isVoid: false },
      { isVoid: false },
    ]);
  });

  test.each([
    [
      'refund',
      [
        prepayment,
        refund,
        ['voidFinanceEntry', { entryId: 'entry-3' }],
        voidWrite,
      ],
    ],
    [
      'round-off',
      [
        buildOpeningWrite('200'),
        openingRoundOff,
        voidWrite,
        buildOpeningWrite('0'),
      ],
    ],
  ])('applies once the %s is voided', (name, writes) => {
    expect(selectContact(queueWrites(buildState(), writes)).balance).toBe(
      '900.00',
    );
  });
});

test('voiding the receipt of an uncached order raises the balance', () => {
  const state = buildState({
    contacts: [buildContact({ createdAt: '2025-01-01T00:00:00.000000Z' })],
    orders: buildHistoryRecords(buildOrder, 500, { status: 'cancelled' }),
    financeEntries: [buildFinanceEntry({ id: 'entry-2' })],
  });

  expect(selectContact(queueWrites(state, [voidWrite])).balance).toBe('400.00');
});
