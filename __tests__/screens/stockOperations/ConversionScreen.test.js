import { screen } from '@testing-library/react-native';

import ConversionScreen from '../../../src/screens/stockOperations/ConversionScreen';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  buildReopenOptions,
  FAILED_CLIENT_ID,
  warehouseRecords,
} from '../../support/warehouseRecords';

jest.useFakeTimers();

function renderConversion(productId) {
  return renderScreen(<ConversionScreen />, {
    role: 'warehouse',
    records: warehouseRecords,
    params: { productId },
  });
}

test('opens the chosen sheets into the m² product of the same glass', async () => {
  const { server } = renderConversion();

  await pressButton('Choose the sheets');
  await pressButton('Clear float 6 mm');
  await fillField('Sheets to open', '2');
  await pressButton('Open sheets');

  expect(server.committedWrites[0]).toMatchObject({
    url: '/conversions',
    data: {
      fromProductId: 'product-1',
      toProductId: 'product-2',
      warehouseId: 'warehouse-1',
      qty: '2',
    },
  });
});

test('previews the stock of both products', async () => {
  renderConversion('product-1');

  await fillField('Sheets to open', '2');

  expect(screen.getByText('7 → 5 sheets')).toBeOnTheScreen();
  expect(screen.getByText('13.396 → 22.326 m²')).toBeOnTheScreen();
});

test.each([
  ['1.5', 'Enter a whole number.'],
  ['8', 'Only 7 in stock'],
])('refuses %s sheets', async (text, expectedMessage) => {
  renderConversion('product-1');

  await fillField('Sheets to open', text);
  await pressButton('Open sheets');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('warns about an m² product of another glass', async () => {
  renderConversion('product-3');

  await pressButton('Choose an m² product');
  await pressButton('Clear cut 6 mm');

  expect(
    screen.getByText('Its glass type or thickness differs from the sheets.'),
  ).toBeOnTheScreen();
});

test('a new m² product starts with the glass of the sheets', async () => {
  const { getCurrentRoute } = renderConversion('product-3');

  await pressButton('New m² product');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ProductForm',
    params: {
      name: 'Bronze 5 mm, cut to size',
      prefilledFields: {
        sku: 'BZ-5',
        unit: 'm2',
        glassType: 'bronze',
        thicknessMm: '5.00',
      },
    },
  });
});

test('a failed conversion is corrected and sent under its clientId', async () => {
  const values = {
    warehouseId: 'warehouse-1',
    productId: 'product-1',
    qty: '9',
    toProductId: 'product-2',
    note: '',
  };
  const { server } = renderScreen(<ConversionScreen />, {
    records: warehouseRecords,
    ...buildReopenOptions({
      type: 'createConversion',
      payload: values,
      values,
    }),
  });

  await fillField('Sheets to open', '2');
  await pressButton('Open sheets');

  expect(server.committedWrites[0].data).toMatchObject({
    clientId: FAILED_CLIENT_ID,
    fromProductId: 'product-1',
    toProductId: 'product-2',
    qty: '2',
  });
});
