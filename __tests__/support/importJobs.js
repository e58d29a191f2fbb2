import ImportScreen from '../../src/screens/imports/ImportScreen';
import { buildProduct, buildWarehouse } from './factories';
import { renderScreen } from './renderScreen';

export const PICKED_FILE = {
  name: 'Stock list.csv',
  size: 2048,
  formDataPart: 'file content',
};

export function buildPreviewRow(fields) {
  return {
    ...buildProduct({ name: 'Clear float 6 mm' }),
    rowNumber: 2,
    outcome: 'new',
    openingQty: '50.000',
    replacedValues: {},
    ...fields,
  };
}

export function buildImportJob({ rowCounts = { new: 1 }, ...fields } = {}) {
  return {
    id: 'import-1',
    type: 'products',
    status: 'ready',
    warehouseId: buildWarehouse().id,
    includesOpeningStock: true,
    sheetName: null,
    ignoredSheetNames: [],
    skippedRowNumbers: [],
    columns: [
      { name: '品名', key: 'name' },
      { name: '产地', key: null },
      { name: '库存', key: 'openingQty' },
    ],
    rowCount: 1,
    rowCounts: { new: 0, updated: 0, unchanged: 0, invalid: 0, ...rowCounts },
    previewRows: [buildPreviewRow()],
    prices: [{ key: 'salePrice', unit: 'sheet', isChangeable: true }],
    openingStock: { productCount: 1, stockValue: '6000.00', skippedCount: 0 },
    openingBalanceTotal: '0.00',
    errors: [],
    ...fields,
  };
}

/** Renders the screen with a picker that returns PICKED_FILE and a server that answers `job`. */
export function renderImportScreen(job = buildImportJob(), options = {}) {
  const context = renderScreen(<ImportScreen />, {
    params: { type: job.type },
    ...options,
  });
  context.adapters.documentPicker.pickDocument.mockResolvedValue(PICKED_FILE);
  context.server.respond('POST /imports', { data: job });
  return context;
}

export function findRequests(server, method, url) {
  return server.requests.filter(
    request => request.method === method && request.url === url,
  );
}
