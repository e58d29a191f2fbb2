import { buildProduct, buildStockLevel, buildWarehouse } from './factories';

/** Two warehouses and three products. Only 'Main warehouse' has stock: 7 sheets and 13.396 m². */
export const warehouseRecords = {
  warehouses: [
    buildWarehouse(),
    buildWarehouse({
      id: 'warehouse-2',
      name: 'Shop floor',
      createdAt: '2026-03-03T02:00:00.000000Z',
    }),
  ],
  products: [
    buildProduct(),
    buildProduct({
      id: 'product-2',
      name: 'Clear cut 6 mm',
      sku: 'CL-6-CUT',
      barcode: null,
      unit: 'm2',
    }),
    buildProduct({
      id: 'product-3',
      name: 'Bronze 5 mm',
      sku: 'BZ-5-2440',
      barcode: null,
      glassType: 'bronze',
      thicknessMm: '5.00',
    }),
  ],
  stockLevels: [
    buildStockLevel({ qty: '7.000', stockValue: '840.00' }),
    buildStockLevel({
      productId: 'product-2',
      qty: '13.396',
      avgCost: '29.11',
      stockValue: '390.00',
    }),
  ],
};

export const FAILED_CLIENT_ID = 'a3bb189e-8bf9-4888-9912-ace4e6543002';

/** Returns the screen options that reopen `write` as the queue's Edit does. */
export function buildReopenOptions({ values, params, ...write }) {
  return {
    params: {
      ...params,
      failedClientId: FAILED_CLIENT_ID,
    },
    writes: [
      {
        ...write,
        clientId: FAILED_CLIENT_ID,
        status: 'failed',
        error: { status: 409, code: 'error', message: 'Refused' },
        form: { values },
      },
    ],
  };
}
