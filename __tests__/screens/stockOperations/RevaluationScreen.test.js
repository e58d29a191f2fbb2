import { screen } from '@testing-library/react-native';

import RevaluationScreen from '../../../src/screens/stockOperations/RevaluationScreen';
import { buildStockLevel } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  buildReopenOptions,
  FAILED_CLIENT_ID,
  warehouseRecords,
} from '../../support/warehouseRecords';

function renderRevaluation(warehouseId = 'warehouse-1') {
  return renderScreen(<RevaluationScreen />, {
    records: {
      ...warehouseRecords,
      stockLevels: [buildStockLevel({ avgCost: '0.00', stockValue: '0.00' })],
    },
    params: { productId: 'product-1', warehouseId },
  });
}

test('previews the new stock value', async () => {
  renderRevaluation();

  await fillField('New average cost', '120');

  expect(screen.getByText('¥0.00 → ¥6,000.00')).toBeOnTheScreen();
});

test('offers the purchase price as the cost', async () => {
  const { server } = renderRevaluation();

  await pressButton('Purchase price ¥120.00');
  await pressButton('Save cost');

  expect(server.committedWrites[0]).toMatchObject({
    url: '/revaluations',
    data: {
      productId: 'product-1',
      warehouseId: 'warehouse-1',
      avgCost: '120.00',
    },
  });
});

test('refuses a warehouse without stock of the product', async () => {
  renderRevaluation('warehouse-2');

  await fillField('New average cost', '120');
  await pressButton('Save cost');

  expect(
    screen.getByText('This warehouse has no stock of this product.'),
  ).toBeOnTheScreen();
});

test('a failed revaluation is corrected and sent under its clientId', async () => {
  const values = {
    warehouseId: 'warehouse-1',
    productId: 'product-1',
    avgCost: '1200',
    note: '',
  };
  const { server } = renderScreen(<RevaluationScreen />, {
    records: warehouseRecords,
    ...buildReopenOptions({
      type: 'createRevaluation',
      payload: values,
      values,
    }),
  });

  await fillField('New average cost', '125');
  await pressButton('Save cost');

  expect(server.committedWrites[0].data).toMatchObject({
    clientId: FAILED_CLIENT_ID,
    productId: 'product-1',
    avgCost: '125.00',
  });
});
