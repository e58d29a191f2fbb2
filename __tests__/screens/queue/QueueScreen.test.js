import { act, fireEvent, screen } from '@testing-library/react-native';

import { useQueueNotices } from '../../../src/hooks/useQueueNotices';
import QueueScreen from '../../../src/screens/queue/QueueScreen';
import { buildProduct } from '../../support/factories';
import {
  buildStockOut,
  INSUFFICIENT_STOCK,
  WRITE_CHAIN,
} from '../../support/queueHelpers';
import { renderScreen } from '../../support/renderScreen';

const FAILED_STOCK_OUT = {
  ...buildStockOut(),
  status: 'failed',
  error: { status: 409, message: 'Only 8 in stock' },
  form: { routeName: 'Scan', params: { type: 'out' }, values: {} },
};
const [CUSTOMER_WRITE, PRODUCT_WRITE, STOCK_IN_WRITE] = WRITE_CHAIN;
const HELD_BACK_QUEUE = [
  {
    ...PRODUCT_WRITE,
    status: 'failed',
    error: { status: 409, message: 'This SKU is in use.' },
  },
  STOCK_IN_WRITE,
];
const OUTDATED_EDIT = {
  type: 'updateProduct',
  payload: {
    id: 'product-1',
    salePrice: '1.00',
    updatedAt: '2026-01-01T00:00:00.000Z',
  },
};

jest.useFakeTimers();

function QueueScreenWithNotices() {
  useQueueNotices();
  return <QueueScreen />;
}

function renderQueue(writes, options) {
  return renderScreen(<QueueScreenWithNotices />, {
    routeName: 'Queue',
    records: { products: [buildProduct()] },
    writes,
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test.each([
  [true, 'Everything is synced'],
  [false, 'Nothing is waiting'],
])('an empty queue with isOnline %s says "%s"', async (isOnline, title) => {
  renderQueue([], { isOnline });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('lists pending writes in sending order', async () => {
  renderQueue([CUSTOMER_WRITE, PRODUCT_WRITE, STOCK_IN_WRITE]);

  const titles = await screen.findAllByText(/^(New|Stock-in) /);

  expect(titles.map(title => title.props.children)).toEqual([
    'New customer',
    'New product',
    'Stock-in · 6 sheets',
  ]);
});

test('Sync now sends the pending writes', async () => {
  renderQueue([CUSTOMER_WRITE]);

  await pressButton('Sync now');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('shows why a write failed', async () => {
  renderQueue([FAILED_STOCK_OUT]);

  expect(await screen.findByText('Only 8 in stock')).toBeOnTheScreen();
});

test('Retry sends the failed write', async () => {
  const { server } = renderQueue([FAILED_STOCK_OUT]);

  await pressButton('Retry');

  expect(server.committedWrites).toMatchObject([
    { data: { clientId: 'stock-out' } },
  ]);
});

test('a refused Retry shows the new reason on the card and in a toast', async () => {
  const { server } = renderQueue([FAILED_STOCK_OUT]);
  server.respond('POST /movements', INSUFFICIENT_STOCK);

  await pressButton('Retry');

  expect(screen.getAllByText('Only 10 in stock')).toHaveLength(2);
});

test('Edit opens the form of the failed write', async () => {
  const { getCurrentRoute } = renderQueue([FAILED_STOCK_OUT]);

  await pressButton('Edit');

  expect(getCurrentRoute()).toEqual({
    name: 'Scan',
    params: { type: 'out', failedClientId: 'stock-out' },
  });
});

test.each([
  ['Discard change', 0],
  ['Cancel', 1],
])(
  'answering Discard with "%s" leaves %i writes',
  async (answer, expectedCount) => {
    const { store } = renderQueue([FAILED_STOCK_OUT]);
    await pressButton('Discard');

    await pressButton(answer);

    expect(store.getState().queue.writes).toHaveLength(expectedCount);
  },
);

test('a held-back write names the failed write that it waits for', async () => {
  renderQueue(HELD_BACK_QUEUE);

  expect(
    await screen.findByText('Waiting for “New product”, which failed'),
  ).toBeOnTheScreen();
});

test('Discard names the writes that depend on the failed one', async () => {
  renderQueue(HELD_BACK_QUEUE);

  await pressButton('Discard');

  expect(
    screen.getByText(/• Stock-in · 6 sheets · Bronze mirror 4 mm/),
  ).toBeOnTheScreen();
});

test('a dependant stays listed after the record that it refers to is discarded', async () => {
  renderQueue(HELD_BACK_QUEUE, { isOnline: false });
  await pressButton('Discard');

  await pressButton('Discard change');

  expect(screen.getByText(/^Stock-in/)).toBeOnTheScreen();
});

test('a toast names the edit that lost to a newer one', async () => {
  renderQueue([OUTDATED_EDIT]);

  await pressButton('Sync now');

  expect(
    await screen.findByText(/Clear float 6 mm” was not applied/),
  ).toBeOnTheScreen();
});

test('the edit that lost stays listed until it is dismissed', async () => {
  renderQueue([OUTDATED_EDIT]);
  await pressButton('Sync now');

  await pressButton('Got it');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});
