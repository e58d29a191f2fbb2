import { act, fireEvent, screen } from '@testing-library/react-native';

import ContactDetailScreen from '../../src/screens/contacts/ContactDetailScreen';
import ContactFormScreen from '../../src/screens/contacts/ContactFormScreen';
import FinanceEntryFormScreen from '../../src/screens/finance/FinanceEntryFormScreen';
import OrderDetailScreen from '../../src/screens/orders/OrderDetailScreen';
import OrderFormScreen from '../../src/screens/orders/OrderFormScreen';
import OrderReturnScreen from '../../src/screens/orders/OrderReturnScreen';
import ProductFormScreen from '../../src/screens/products/ProductFormScreen';
import QueueScreen from '../../src/screens/queue/QueueScreen';
import RevaluationScreen from '../../src/screens/stockOperations/RevaluationScreen';
import { preferenceChanged } from '../../src/store/preferencesSlice';
import { buildContact, buildFinanceEntry } from '../support/factories';
import { fillField, pressButton } from '../support/formActions';
import {
  buildImportJob,
  buildPreviewRow,
  renderImportScreen,
} from '../support/importJobs';
import {
  buildPartlyFulfilledOrder,
  renderOrderScreen,
} from '../support/orderRecords';
import { queryRow, renderFinance } from '../support/renderFinance';
import { PHONE_WIDTH, setWindowWidth } from '../support/setWindowWidth';

const AMOUNT_PATTERN = /¥\d/;
const AMOUNT_INPUT_PATTERN = /\d\.\d\d$/;
const SUPPLIER = { contactId: 'contact-1' };
const PURCHASE = {
  ...SUPPLIER,
  kind: 'purchase',
  warehouseId: 'warehouse-1',
  lines: [{ productId: 'product-1', qty: '5', unitPrice: '120.00' }],
};
const RECORDS = {
  contacts: [
    buildContact({
      kind: 'supplier',
      openingBalance: '70.00',
      balance: '850.00',
      availableCredit: '50.00',
    }),
    buildContact({ id: 'contact-2', name: 'Oakline', balance: '300.00' }),
    buildContact({ id: 'contact-3', name: 'Eastside', balance: '450.00' }),
  ],
  financeEntries: [buildFinanceEntry({ type: 'payment', direction: 'out' })],
};

jest.useFakeTimers({ now: Date.parse('2026-03-02T04:00:00Z') });
beforeEach(() => setWindowWidth(PHONE_WIDTH));

function maskCosts({ store }) {
  return act(async () => {
    store.dispatch(preferenceChanged({ key: 'areCostsMasked', value: true }));
    await jest.advanceTimersByTimeAsync(100);
  });
}

/** order-1 is a purchase from contact-1. */
async function renderMasked(Screen, params, options) {
  const context = renderOrderScreen(
    <Screen />,
    buildPartlyFulfilledOrder({ kind: 'purchase' }),
    { params: { orderId: undefined, ...params }, records: RECORDS, ...options },
  );
  await maskCosts(context);
  return context;
}

function countVisibleAmounts() {
  return (
    screen.queryAllByText(AMOUNT_PATTERN).length +
    screen.queryAllByDisplayValue(AMOUNT_INPUT_PATTERN).length
  );
}

// prettier-ignore
describe.each([
  ['a new purchase', OrderFormScreen, PURCHASE],
  ['a supplier return', OrderReturnScreen, { orderId: 'order-1' }],
  ['a payment', FinanceEntryFormScreen, { type: 'payment', ...SUPPLIER }],
  ['a supplier refund', FinanceEntryFormScreen, { type: 'refund', ...SUPPLIER }],
  ['a cost correction', RevaluationScreen, { productId: 'product-1' }],
])('the form of %s', (name, Screen, params) => {
  test('shows no amount', async () => {
    await renderMasked(Screen, params);

    expect(countVisibleAmounts()).toBe(0);
  });

  test('shows its amounts after Show costs', async () => {
    await renderMasked(Screen, params);

    await pressButton('Show costs');

    expect(countVisibleAmounts()).toBeGreaterThan(0);
  });
});

describe.each(['Correct the price', 'Apply credit', 'Close order'])(
  'the sheet "%s" of a purchase',
  actionLabel => {
    beforeEach(async () => {
      await renderMasked(OrderDetailScreen, { orderId: 'order-1' });
      await pressButton('More actions');
      await pressButton(actionLabel);
    });

    test('shows no amount', () => {
      expect(countVisibleAmounts()).toBe(0);
    });

    test('shows its amounts after its own Show costs', () => {
      const [, sheetToggle] = screen.getAllByLabelText('Show costs');

      fireEvent.press(sheetToggle);

      expect(screen.queryByText(/••••/)).not.toBeOnTheScreen();
    });
  },
);

describe('the product form', () => {
  const renderProductForm = () =>
    renderMasked(ProductFormScreen, { productId: 'product-1' });

  test('masks the purchase price, but not the sale price', async () => {
    await renderProductForm();

    expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Sale price')).toHaveDisplayValue('180.00');
  });

  test('shows the purchase price while it has the focus', async () => {
    await renderProductForm();

    fireEvent(screen.getByPlaceholderText('••••'), 'focus');

    expect(screen.getByDisplayValue('120.00')).toBeOnTheScreen();
  });

  test('saves a masked purchase price as typed', async () => {
    const { server } = await renderProductForm();

    await fillField('Purchase price', '125');
    await pressButton('Save');

    expect(server.committedWrites[0].data.purchasePrice).toBe('125.00');
  });
});

test("masks a supplier's opening balance in its form", async () => {
  await renderMasked(ContactFormScreen, { kind: 'supplier', ...SUPPLIER });

  expect(screen.getByLabelText('Opening balance')).toHaveDisplayValue('');
});

test("masks the amount in the refusal of a supplier's opening balance", async () => {
  const contacts = [{ ...RECORDS.contacts[0], openingDiscountAmount: '20.00' }];
  await renderMasked(
    ContactFormScreen,
    { kind: 'supplier', ...SUPPLIER },
    { records: { contacts } },
  );

  await fillField('Opening balance', '10');
  await pressButton('Save');

  expect(screen.getByText(/^•••• of the opening balance/)).toBeOnTheScreen();
});

test('masks the balance that keeps a supplier from being archived', async () => {
  await renderMasked(ContactDetailScreen, SUPPLIER);

  await pressButton('More actions');
  await pressButton('Archive');

  expect(countVisibleAmounts()).toBe(0);
});

test('masks an expense in its row and its detail', async () => {
  await maskCosts(await renderFinance());

  await pressButton('Expense');

  expect(screen.queryAllByText(/25\.00/)).toHaveLength(0);
});

test('the sheet of an expense shows its amount after its own Show costs', async () => {
  await maskCosts(await renderFinance());
  await pressButton('Expense');
  const [, sheetToggle] = screen.getAllByLabelText('Show costs');

  fireEvent.press(sheetToggle);

  expect(screen.getAllByText('−¥25.00')).toHaveLength(2);
});

test('masks the opening balances of imported suppliers', async () => {
  const job = buildImportJob({
    type: 'suppliers',
    columns: [{ name: 'Owed', key: 'openingBalance' }],
    previewRows: [buildPreviewRow({ openingBalance: '70.00' })],
    prices: [],
  });
  await maskCosts(renderImportScreen(job));

  await pressButton('Choose file');
  await screen.findByText('1 row');

  expect(countVisibleAmounts()).toBe(0);
});

test.each([
  ['createOrder', { ...PURCHASE, id: 'order-2' }],
  ['createFinanceEntry', { type: 'expense', amount: '25' }],
  ['createFinanceEntry', { type: 'payment', orderId: 'order-1', amount: '25' }],
  ['createFinanceEntry', { type: 'refund', ...SUPPLIER, amount: '25' }],
  ['voidFinanceEntry', { entryId: 'entry-1' }],
  ['adjustOrderPrice', { orderId: 'order-1', amount: '25' }],
  ['adjustOrderPrice', { orderId: 'uncached-order', amount: '25' }],
  ['allocateCredit', { orderId: 'order-1', amount: '25' }],
])('the queue masks the cost in %s %j', async (type, payload) => {
  await renderMasked(QueueScreen, {}, { writes: [{ type, payload }] });

  expect(screen.getByText(/· ••••$/)).toBeOnTheScreen();
});

test("the queue shows a customer's receipt", async () => {
  const payload = { type: 'receipt', contactId: 'contact-2', amount: '25' };
  const writes = [{ type: 'createFinanceEntry', payload }];

  await renderMasked(QueueScreen, {}, { writes });

  expect(screen.getByText(/· ¥25.00$/)).toBeOnTheScreen();
});

describe.each(['owner', 'sales'])('the customer picker of %s', role => {
  beforeEach(async () => {
    const params = { kind: 'sale', contactId: 'contact-3' };
    await renderMasked(OrderFormScreen, params, { role });
    await pressButton(/^Customer/);
  });

  test('does not say that another customer owes money', () => {
    expect(queryRow('Oakline')).not.toHaveTextContent(/¥|owes/i);
  });

  test("shows the chosen customer's balance", () => {
    expect(screen.getByText('¥450.00')).toBeOnTheScreen();
  });

  test('shows every balance after Show balances', async () => {
    await pressButton('Show balances');

    expect(queryRow('Oakline')).toHaveTextContent(/¥300.00/);
  });
});
