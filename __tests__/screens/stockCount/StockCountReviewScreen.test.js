import { act, screen } from '@testing-library/react-native';

import { discardWrite } from '../../../src/store/queueThunks';
import { requestSync } from '../../../src/store/syncThunks';
import { buildProduct, buildStockLevel } from '../../support/factories';
import { buildErrorResponse, TIMEOUT } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/formActions';
import {
  renderStockCount,
  SHEET_QTY_LABEL,
} from '../../support/renderStockCount';
import { buildReopenOptions } from '../../support/warehouseRecords';

jest.useFakeTimers();

/** Counts 5 of the 7 sheets on the books and opens the review. */
async function reviewCount(options) {
  const context = renderStockCount(options);
  await fillField(SHEET_QTY_LABEL, '5');
  await pressButton('Review');
  return context;
}

function syncRecords({ server, store }, records) {
  server.saveRecords(records);
  return act(() => store.dispatch(requestSync()));
}

function syncBookQty(context, qty) {
  return syncRecords(context, { stockLevels: [buildStockLevel({ qty })] });
}

function reopenFailedCount() {
  const lines = [
    { productId: 'product-1', countedQty: '8.000', expectedQty: '10.000' },
  ];
  return renderStockCount({
    routeName: 'StockCountReview',
    ...buildReopenOptions({
      type: 'createStockCount',
      payload: { warehouseId: 'warehouse-1', lines },
      params: { warehouseId: 'warehouse-1' },
      values: { note: '' },
    }),
  });
}

test('posts only the counted products, with their book quantity', async () => {
  const { server } = await reviewCount();

  await pressButton('Post count');

  expect(server.committedWrites[0].data).toMatchObject({
    warehouseId: 'warehouse-1',
    lines: [
      { productId: 'product-1', countedQty: '5.000', expectedQty: '7.000' },
    ],
  });
});

test('posting offline closes the count and clears its draft', async () => {
  const { store, getCurrentRoute } = await reviewCount({ isOnline: false });

  await pressButton('Post count');

  expect(getCurrentRoute().name).toBe('Previous');
  expect(store.getState().drafts).toEqual({});
});

test('posts the count under the clientId of its draft', async () => {
  const { server, store } = await reviewCount();
  const [draft] = Object.values(store.getState().drafts);

  await pressButton('Post count');

  expect(server.committedWrites[0].data.clientId).toBe(draft.clientId);
});

test('leaving an unconfirmed count starts an empty one', async () => {
  const { server, navigation } = await reviewCount();
  server.respond('POST /stock-counts', TIMEOUT);
  await pressButton('Post count');

  await act(async () => navigation.goBack());

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('');
});

test('a line whose stock moved blocks posting', async () => {
  const context = await reviewCount();

  await syncBookQty(context, '4.000');

  expect(screen.getByRole('button', { name: 'Post count' })).toBeDisabled();
});

test.each([
  ['Keep my count, 5', '5.000'],
  ['Keep the difference, 2', '2.000'],
])('after 3 sheets were shipped, "%s" posts %s', async (choice, countedQty) => {
  const context = await reviewCount();
  await syncBookQty(context, '4.000');

  await pressButton(choice, 'radio');
  await pressButton('Post count');

  expect(context.server.committedWrites[0].data.lines).toEqual([
    { productId: 'product-1', countedQty, expectedQty: '4.000' },
  ]);
});

test('asks again when the stock moves after the choice', async () => {
  const context = await reviewCount();
  await syncBookQty(context, '4.000');
  await pressButton('Keep my count, 5', 'radio');

  await syncBookQty(context, '3.000');

  expect(
    screen.getByRole('radio', { name: 'Keep my count, 5' }),
  ).not.toBeChecked();
});

test('a difference that would leave negative stock cannot be chosen', async () => {
  const context = await reviewCount();

  await syncBookQty(context, '1.000');

  expect(
    screen.getByRole('radio', { name: /Keep the difference/ }),
  ).toBeDisabled();
});

test('a stale refusal leads to the choice', async () => {
  const { server } = await reviewCount();
  server.saveRecords({ stockLevels: [buildStockLevel({ qty: '4.000' })] });
  server.respondOnce(
    'POST /stock-counts',
    buildErrorResponse(409, { code: 'stock_count_stale' }),
  );

  await pressButton('Post count');

  expect(
    await screen.findByText(
      'You counted 5 when the book said 7. It now says 4. Which is right?',
    ),
  ).toBeOnTheScreen();
});

test('says that a product archived meanwhile is left out', async () => {
  const context = await reviewCount();

  await syncRecords(context, { products: [buildProduct({ archived: true })] });

  expect(screen.getByText(/^1 product is left out/)).toBeOnTheScreen();
});

test('a count that failed in the queue is resolved and sent again', async () => {
  const { server } = reopenFailedCount();

  await pressButton('Keep the difference, 5', 'radio');
  await pressButton('Post count');

  expect(server.committedWrites[0].data.lines).toEqual([
    { productId: 'product-1', countedQty: '5.000', expectedQty: '7.000' },
  ]);
});

test('the quantities of a failed count can be edited', async () => {
  reopenFailedCount();

  await pressButton('Edit count');

  expect(screen.getByLabelText(SHEET_QTY_LABEL)).toHaveDisplayValue('8');
});

test('discarding a failed count clears its draft', async () => {
  const { store, getCurrentRoute } = reopenFailedCount();
  await pressButton('Keep the difference, 5', 'radio');

  await act(() =>
    store.dispatch(discardWrite(getCurrentRoute().params.failedClientId)),
  );

  expect(store.getState().drafts).toEqual({});
});
