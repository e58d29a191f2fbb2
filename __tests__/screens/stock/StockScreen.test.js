import { act, screen } from '@testing-library/react-native';

import StockScreen from '../../../src/screens/stock/StockScreen';
import { enterCountText } from '../../../src/store/stockCountThunks';
import {
  buildMovement,
  buildProduct,
  buildWarehouse,
} from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

const records = {
  warehouses: [
    buildWarehouse(),
    buildWarehouse({ id: 'warehouse-2', name: 'Shop floor' }),
  ],
  products: [
    buildProduct(),
    buildProduct({ id: 'product-2', sku: 'MR-4', name: 'Mirror 4 mm' }),
  ],
  movements: [
    buildMovement(),
    buildMovement({
      id: 'movement-2',
      productId: 'product-2',
      warehouseId: 'warehouse-2',
      type: 'adjust',
      sourceType: 'breakage',
      qty: '-2.000',
    }),
  ],
};

function renderStock({ movements = records.movements, params } = {}) {
  return renderScreen(<StockScreen />, {
    records: { ...records, movements },
    params,
  });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(text => text.props.children);
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test.each([
  ['Scan in', { name: 'Scan', params: { type: 'in' } }],
  ['Scan out', { name: 'Scan', params: { type: 'out' } }],
  ['Transfer', { name: 'Transfer' }],
  ['Stock count', { name: 'StockCount' }],
  ['Breakage', { name: 'Breakage' }],
  ['Cutting', { name: 'Conversion' }],
])('%s opens %j', async (buttonName, expectedRoute) => {
  const { getCurrentRoute } = renderStock();

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('prompts for the first scan when there is no movement', () => {
  renderStock({ movements: [] });

  expect(screen.getByText('No movements yet')).toBeOnTheScreen();
});

test('lists a backdated movement under its own day', () => {
  renderStock({
    movements: ['2026-03-01', '2026-03-02', '2026-03-01'].map((date, index) =>
      buildMovement({ id: `movement-${index}`, date }),
    ),
  });

  expect(listTexts(/2026$/)).toEqual(['2 Mar 2026', '1 Mar 2026']);
});

test.each([
  ['Warehouse', 'Shop floor', 'Mirror 4 mm'],
  ['Type', 'Scans', 'Clear float 6 mm'],
])('filters by %s', async (chipName, optionName, expectedName) => {
  renderStock();

  await pressButton(chipName);
  await pressButton(optionName);

  expect(listTexts(/ mm$/)).toEqual([expectedName]);
});

test('filters by the productId param', () => {
  renderStock({ params: { productId: 'product-2' } });

  expect(screen.getByText('−2')).toBeOnTheScreen();
  expect(screen.queryByText('Clear float 6 mm')).not.toBeOnTheScreen();
});

test('signs a transfer in the list of one warehouse', async () => {
  const transferIn = buildMovement({
    id: 'movement-2',
    type: 'transfer_in',
    sourceType: 'transfer',
    qty: '15.000',
    warehouseId: 'warehouse-2',
  });
  renderStock({ movements: [buildMovement(), transferIn] });

  await pressButton('Warehouse');
  await pressButton('Shop floor');

  expect(screen.getByText('+15')).toBeOnTheScreen();
});

test('clears filters that match nothing', async () => {
  renderStock();
  await pressButton('Type');
  await pressButton('Returns');

  await pressButton('Clear filters');

  expect(listTexts(/ mm$/)).toHaveLength(2);
});

test('opens the details of a movement', async () => {
  renderStock();

  await pressButton('Mirror 4 mm');

  expect(screen.getByRole('heading', { name: 'Breakage' })).toBeOnTheScreen();
});

test('loads the older movements that match the filters', async () => {
  const { server } = renderStock({
    movements: buildHistoryRecords(buildMovement, 500),
  });
  const olderCountGain = buildMovement({
    productId: 'product-2',
    sourceType: 'count',
    createdAt: '2025-06-01T02:00:00.000Z',
  });
  server.respond('GET /movements', {
    data: { results: [olderCountGain], next: null },
  });

  await pressButton('Type');
  await pressButton('Count differences');

  expect(await screen.findByText('Mirror 4 mm')).toBeOnTheScreen();
  expect(server.requests.at(-1).params.sourceType).toEqual(['count']);
});

test('shows the newest movement beside the list on a tablet', () => {
  setWindowWidth(TABLET_WIDTH);

  renderStock();

  expect(screen.getByRole('heading', { name: 'Breakage' })).toBeOnTheScreen();
});

test('leads back to an unfinished count', async () => {
  const scope = { warehouseId: 'warehouse-2' };
  const { store, getCurrentRoute } = renderStock();
  await act(async () =>
    store.dispatch(enterCountText(scope, 'product-1', '3')),
  );

  await pressButton('Continue your count');

  expect(getCurrentRoute()).toEqual({ name: 'StockCount', params: scope });
});
