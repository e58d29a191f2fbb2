import { screen, waitFor } from '@testing-library/react-native';

import { buildWarehouse } from '../../support/factories';
import { NETWORK_FAILURE } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import {
  buildImportJob,
  findRequests,
  PICKED_FILE,
  renderImportScreen,
} from '../../support/importJobs';

const PROCESSING_JOB = buildImportJob({ status: 'processing', rowCount: 1280 });

test('uploads the picked file with the chosen type and the default warehouse', async () => {
  const { server } = renderImportScreen();

  await pressButton('Suppliers', 'tab');
  await pressButton('Choose file');
  await screen.findByText('1 row');

  const [{ data }] = findRequests(server, 'POST', '/imports');
  expect(Object.fromEntries(data)).toEqual({
    clientId: expect.any(String),
    type: 'suppliers',
    warehouseId: buildWarehouse().id,
    file: 'file content',
  });
});

test('shows progress until the server has checked the file', async () => {
  const { server } = renderImportScreen(PROCESSING_JOB);
  server.respond('GET /imports/import-1', { data: PROCESSING_JOB });

  await pressButton('Choose file');
  await screen.findByRole('progressbar', { name: 'Checking 1,280 rows' });
  server.respond('GET /imports/import-1', { data: buildImportJob() });

  expect(await screen.findByText('Import 1 row')).toBeOnTheScreen();
});

test('Cancel returns to the start without an error', async () => {
  const { server } = renderImportScreen();
  server.respond('POST /imports', () => new Promise(() => {}));

  await pressButton('Choose file');
  await pressButton('Cancel');

  expect(screen.getByText('Bring in your stock list')).toBeOnTheScreen();
});

test('closing the picker uploads nothing', async () => {
  const { adapters, server } = renderImportScreen();
  adapters.documentPicker.pickDocument.mockResolvedValue(null);

  await pressButton('Choose file');

  expect(findRequests(server, 'POST', '/imports')).toEqual([]);
});

test('reports a picker that fails', async () => {
  const { adapters } = renderImportScreen();
  adapters.documentPicker.pickDocument.mockRejectedValue(new Error());

  await pressButton('Choose file');

  expect(await screen.findByText(/^Couldn’t open that file/)).toBeOnTheScreen();
});

test('refuses a file over 10 MB without uploading it', async () => {
  const { adapters, server } = renderImportScreen();
  adapters.documentPicker.pickDocument.mockResolvedValue({
    ...PICKED_FILE,
    size: 10 * 1024 * 1024 + 1,
  });

  await pressButton('Choose file');

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(findRequests(server, 'POST', '/imports')).toEqual([]);
});

test('shows why the server cannot use the file', async () => {
  const message = 'This file is empty.';
  const errors = [{ rowNumber: null, columnName: null, message }];
  renderImportScreen(buildImportJob({ status: 'failed', errors }));

  await pressButton('Choose file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Retry uploads the same file after a network failure', async () => {
  const { adapters, server } = renderImportScreen();
  server.respondOnce('POST /imports', NETWORK_FAILURE);

  await pressButton('Choose file');
  await pressButton('Retry');

  expect(await screen.findByText('Import 1 row')).toBeOnTheScreen();
  expect(adapters.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
});

test('shares the template of the chosen type', async () => {
  const job = buildImportJob({ type: 'customers' });
  const { adapters, server } = renderImportScreen(job);

  await pressButton('Share template');
  await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());

  expect(findRequests(server, 'POST', '/exports')[0].data).toMatchObject({
    type: 'import_template',
    parameters: { type: 'customers' },
  });
});

test('says that it needs a connection while offline', () => {
  renderImportScreen(buildImportJob(), { isOnline: false });

  expect(screen.getByText(/^Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});
