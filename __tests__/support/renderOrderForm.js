import { act } from '@testing-library/react-native';

import OrderFormScreen from '../../src/screens/orders/OrderFormScreen';
import {
  buildContact,
  buildProduct,
  buildStockLevel,
  buildWarehouse,
} from './factories';
import { createFakeServer } from './fakeServer';
import { pressButton } from './formActions';
import { renderScreen } from './renderScreen';

const RECORDS = {
  warehouses: [buildWarehouse()],
  contacts: [buildContact({ name: 'Eastside Windows' })],
  products: [
    buildProduct(),
    buildProduct({
      id: 'product-2',
      name: 'Tempered 8 mm',
      sku: 'TP-8',
      barcode: null,
      unit: 'm2',
      salePrice: '80.00',
      salePriceUnit: 'm2',
    }),
  ],
  stockLevels: [
    buildStockLevel({ qty: '10.000' }),
    buildStockLevel({ productId: 'product-2', qty: '13.395' }),
  ],
};

/**
 * Renders a sale of one sheet of product-1 to contact-1, unless `params` differ. product-2 is sold
 * by the m². `responses` holds the server's answers by route.
 */
export async function renderOrderForm({
  params,
  records,
  role,
  responses = {},
  ...options
} = {}) {
  const server = createFakeServer({
    role,
    records: { ...RECORDS, ...records },
  });
  Object.entries(responses).forEach(entry => server.respond(...entry));
  const result = renderScreen(<OrderFormScreen />, {
    routeName: 'OrderForm',
    params: {
      kind: 'sale',
      contactId: 'contact-1',
      lines: [{ productId: 'product-1' }],
      ...params,
    },
    server,
    ...options,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return result;
}

export async function chooseLineOption(name, optionLabel) {
  await pressButton(`Options for ${name}`);
  await pressButton(optionLabel);
}
