import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildWarehouse } from '../../support/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import {
  buildImportJob,
  buildPreviewRow,
  findRequests,
  renderImportScreen,
} from '../../support/importJobs';

const REVIEW_ROUTE = 'PATCH /imports/import-1';
const COMMIT_ROUTE = 'POST /imports/import-1/commit';
const INVALID_JOB = buildImportJob({
  status: 'failed',
  rowCounts: { new: 1, invalid: 1 },
  errors: [{ rowNumber: 7, columnName: '售价', message: 'Not a number.' }],
});

async function renderReview(job, options) {
  const context = renderImportScreen(job, options);
  context.server.respond(REVIEW_ROUTE, {
    data: buildImportJob({ rowCounts: { new: 2 } }),
  });
  context.server.respond(COMMIT_ROUTE, {
    data: buildImportJob({ ...job, status: 'completed' }),
  });
  await pressButton('Choose file');
  await screen.findByText('1 row');
  return context;
}

/** Waits for the renewed review and returns the options that were sent for it. */
async function readSentOptions(server) {
  await screen.findByText('Import 2 rows');
  return findRequests(server, 'PATCH', '/imports/import-1')[0].data;
}

test('shows what each column is read as', async () => {
  await renderReview();

  await pressButton('2 of 3 columns recognized');

  expect(await screen.findByText('Opening quantity')).toBeOnTheScreen();
  expect(screen.getByText('Not imported')).toBeOnTheScreen();
});

test('names the rows and sheets that are not read', async () => {
  await renderReview(
    buildImportJob({
      sheetName: 'Float',
      ignoredSheetNames: ['Mirror'],
      skippedRowNumbers: [9],
    }),
  );

  expect(screen.getByText('Only the sheet “Float” is read')).toBeOnTheScreen();
  expect(screen.getByText('Skips row 9 (total or note)')).toBeOnTheScreen();
});

test('an error names its row, column and cause, and blocks the commit', async () => {
  await renderReview(INVALID_JOB);

  expect(screen.getByText('Row 7 · 售价')).toBeOnTheScreen();
  expect(screen.getByText('Not a number.')).toBeOnTheScreen();
  expect(screen.queryByText('Import 1 row')).not.toBeOnTheScreen();
});

test('a corrected file replaces the review', async () => {
  const { server } = await renderReview(INVALID_JOB);
  server.respond('POST /imports', { data: buildImportJob({ id: 'import-2' }) });

  await pressButton('Choose the file again');

  expect(await screen.findByText('Import 1 row')).toBeOnTheScreen();
});

test('an updated row shows the values that it replaces', async () => {
  const row = buildPreviewRow({
    outcome: 'updated',
    salePrice: '185.00',
    replacedValues: { salePrice: '180.00' },
  });

  await renderReview(
    buildImportJob({ rowCounts: { updated: 1 }, previewRows: [row] }),
  );

  expect(screen.getByText('Sale price: ¥180.00 → ¥185.00')).toBeOnTheScreen();
});

test('counts the rows beyond the preview', async () => {
  await renderReview(buildImportJob({ rowCounts: { new: 1201 } }));

  expect(screen.getByText('And 1,200 more rows')).toBeOnTheScreen();
});

test('a file that changes nothing offers no commit', async () => {
  await renderReview(buildImportJob({ rowCounts: { unchanged: 1 } }));

  expect(screen.getByText(/already match this file/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Import \d/)).not.toBeOnTheScreen();
});

test('a price can be read per m²', async () => {
  const { server } = await renderReview();

  await pressButton('Per m²', 'radio');

  expect(await readSentOptions(server)).toEqual({
    priceUnits: { salePrice: 'm2' },
  });
});

test('a choice that did not reach the server is undone', async () => {
  const { server } = await renderReview();
  server.respond(REVIEW_ROUTE, NETWORK_FAILURE);

  await pressButton('Per m²', 'radio');
  await screen.findByText(/^Can’t reach the server/);

  expect(screen.getByRole('radio', { name: 'Per sheet' })).toBeChecked();
});

test('the opening stock can go to another warehouse', async () => {
  const yard = buildWarehouse({ id: 'warehouse-yard', name: 'Yard' });
  const { server } = await renderReview(buildImportJob(), {
    records: { warehouses: [buildWarehouse(), yard] },
  });

  await pressButton('Warehouse');
  await pressButton('Yard');

  expect(await readSentOptions(server)).toEqual({ warehouseId: yard.id });
});

test('the opening stock can be left out', async () => {
  const { server } = await renderReview();

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  expect(await readSentOptions(server)).toEqual({
    includesOpeningStock: false,
  });
});

test('the commit shows its result and syncs the new records', async () => {
  const { server } = await renderReview();

  await pressButton('Import 1 row');

  expect(await screen.findByText('1 product imported')).toBeOnTheScreen();
  await waitFor(() => expect(server.requests.at(-1).url).toBe('/sync'));
});

test('the result leads to the imported records', async () => {
  const { getCurrentRoute } = await renderReview(
    buildImportJob({ type: 'suppliers', previewRows: [] }),
  );

  await pressButton('Import 1 row');
  await pressButton('View suppliers');

  expect(getCurrentRoute()).toEqual({
    name: 'Contacts',
    params: { kind: 'supplier' },
  });
});

test('a stale commit renews the review and says why', async () => {
  const { server } = await renderReview();
  server.respond(
    COMMIT_ROUTE,
    buildErrorResponse(409, { code: 'import_stale', message: 'Review it.' }),
  );

  await pressButton('Import 1 row');

  expect(await screen.findByText('Review it.')).toBeOnTheScreen();
  expect(screen.getByText('Import 2 rows')).toBeOnTheScreen();
});

test('a commit can be repeated after a network failure', async () => {
  const { server } = await renderReview();
  server.respondOnce(COMMIT_ROUTE, NETWORK_FAILURE);
  await pressButton('Import 1 row');
  await screen.findByText(/^Can’t reach the server/);

  await pressButton('Import 1 row');

  expect(await screen.findByText('1 product imported')).toBeOnTheScreen();
});
