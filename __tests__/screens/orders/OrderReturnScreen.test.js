import { fireEvent, screen } from '@testing-library/react-native';

import OrderReturnScreen from '../../../src/screens/orders/OrderReturnScreen';
import { fillField, pressButton } from '../../support/formActions';
import {
  buildCompletedOrder,
  buildCutLine,
  buildPartlyFulfilledOrder,
  renderOrderScreen,
} from '../../support/orderRecords';

const SHEET_FIELD = 'Quantity of Clear float 6 mm';
const MOSTLY_PAID_ORDER = buildCompletedOrder({
  paid: '800.00',
  outstandingAmount: '100.00',
});

async function renderFilledForm(order, qty = '2', label = SHEET_FIELD) {
  const result = renderOrderScreen(<OrderReturnScreen />, order);
  await fillField(label, qty);
  return result;
}

test('shows the credit at the price of the line', async () => {
  await renderFilledForm(buildCompletedOrder());

  expect(screen.getByText('¥360.00')).toBeOnTheScreen();
});

test('the credit does not exceed a total that a price correction lowered', async () => {
  await renderFilledForm(
    buildCompletedOrder({ adjustmentAmount: '-60.00' }),
    '5',
  );

  expect(screen.getByText('¥840.00')).toBeOnTheScreen();
});

test.each([
  ['sale', '50 → 52'],
  ['purchase', '50 → 48'],
])('a return on a %s shows the stock as %s', async (kind, expectedText) => {
  await renderFilledForm(buildCompletedOrder({ kind }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('damaged glass is returned without re-entering stock', async () => {
  const { server } = await renderFilledForm(buildCompletedOrder());

  fireEvent(screen.getByLabelText('Damaged'), 'valueChange', true);
  expect(await screen.findByText('50 → 50')).toBeOnTheScreen();
  await pressButton('Confirm return');

  expect(server.committedWrites[0].data.lines).toEqual([
    { lineId: 'line-1', qty: '2.000', isDamaged: true },
  ]);
});

test('a cut-size line is returned by the piece', async () => {
  const line = buildCutLine({
    fulfilledQty: '3.840',
    fulfilledPieceCount: 4,
    fulfilledAmount: '384.00',
  });
  const { server } = await renderFilledForm(
    buildCompletedOrder({ lines: [line] }),
    '1',
    'Quantity of Euro grey 8 mm · 1200 × 800',
  );

  await pressButton('Confirm return');

  expect(server.committedWrites[0].data.lines).toEqual([
    { lineId: 'line-2', pieceCount: 1 },
  ]);
});

test('refuses more than was shipped', async () => {
  await renderFilledForm(buildPartlyFulfilledOrder(), '3');

  await pressButton('Confirm return');

  expect(screen.getByText('Only 2 sheets can be returned.')).toBeOnTheScreen();
});

test('a return that leaves no credit goes back without a refund offer', async () => {
  const { getCurrentRoute } = await renderFilledForm(buildCompletedOrder());

  await pressButton('Confirm return');

  expect(getCurrentRoute().name).toBe('Previous');
});

test('offers to refund the overpaid part of the credit', async () => {
  const { getCurrentRoute } = await renderFilledForm(MOSTLY_PAID_ORDER);

  await pressButton('Confirm return');
  await pressButton('Record refund');

  expect(getCurrentRoute()).toMatchObject({
    name: 'FinanceEntryForm',
    params: { type: 'refund', contactId: 'contact-1', amount: '260.00' },
  });
});

test('declining the refund goes back', async () => {
  const { getCurrentRoute } = await renderFilledForm(MOSTLY_PAID_ORDER);

  await pressButton('Confirm return');
  await pressButton('Keep as credit');

  expect(getCurrentRoute().name).toBe('Previous');
});
