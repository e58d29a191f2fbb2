import { screen } from '@testing-library/react-native';

import RevaluationScreen from '../../../src/screens/stockOperations/RevaluationScreen';
import { buildStockLevel } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import { warehouseRecords } from '../../support/warehouseRecords';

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

  await fillField('Correct average cost', '120');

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

  await fillField('Correct average cost', '120');
  await pressButton('Save cost');

  expect(
    screen.getByText('This warehouse has no stock of this product.'),
  ).toBeOnTheScreen();
});
