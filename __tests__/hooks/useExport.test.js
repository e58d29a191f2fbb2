import { act, screen, waitFor } from '@testing-library/react-native';

import Button from '../../src/components/Button';
import { useExport } from '../../src/hooks/useExport';
import { buildExport, listExportRequests } from '../support/exportJobs';
import { buildErrorResponse } from '../support/fakeServer';
import { pressButton } from '../support/formActions';
import { renderScreen } from '../support/renderScreen';

const PROGRESS_MESSAGE = 'Preparing your file…';

function ShareButton() {
  const { shareExport } = useExport();
  return (
    <Button
      label="Share"
      onPress={() => shareExport({ type: 'stock_value', parameters: {} })}
    />
  );
}

function renderButton(exportFields, options) {
  const context = renderScreen(<ShareButton />, options);
  context.server.respond('POST /exports', { data: buildExport(exportFields) });
  return context;
}

/** Returns the function that completes the download. */
function suspendDownload(adapters) {
  let resolveDownload;
  adapters.files.downloadFile.mockReturnValue(
    new Promise(resolve => {
      resolveDownload = resolve;
    }),
  );
  return () => act(async () => resolveDownload('/cache/Document.pdf'));
}

afterEach(() => jest.useRealTimers());

test('shares the file once polling finds it ready', async () => {
  const { adapters, server } = renderButton({ status: 'processing' });
  server.respond('GET /exports/export-1', { data: buildExport() });

  await pressButton('Share');

  await waitFor(() =>
    expect(adapters.share.shareFile).toHaveBeenCalledWith({
      path: '/cache/Document.pdf',
      mimeType: 'application/pdf',
      title: 'Document.pdf',
    }),
  );
});

test('downloads the file with the session token', async () => {
  const { adapters } = renderButton();

  await pressButton('Share');

  expect(adapters.files.downloadFile.mock.calls[0][0]).toMatchObject({
    url: 'http://localhost:8000/exports/export-1/file',
    headers: { Authorization: 'Bearer token-member-1' },
  });
});

test('shows progress until the file is downloaded', async () => {
  const completeDownload = suspendDownload(renderButton().adapters);
  await pressButton('Share');
  expect(screen.getByText(PROGRESS_MESSAGE)).toBeOnTheScreen();

  await completeDownload();

  expect(screen.queryByText(PROGRESS_MESSAGE)).not.toBeOnTheScreen();
});

test('ignores a second press during an export', async () => {
  const { adapters, server } = renderButton();
  suspendDownload(adapters);

  await pressButton('Share');
  await pressButton('Share');

  expect(listExportRequests(server)).toHaveLength(1);
});

test('does not open the share sheet after the screen closes', async () => {
  const { adapters, navigation } = renderButton();
  const completeDownload = suspendDownload(adapters);
  await pressButton('Share');

  await act(async () => navigation.goBack());
  await completeDownload();

  expect(adapters.share.shareFile).not.toHaveBeenCalled();
});

test('sends queued writes before the export', async () => {
  const payload = { id: 'contact-2', kind: 'customer', name: 'Walk-in' };
  const { adapters, server } = renderButton(
    {},
    { writes: [{ type: 'createContact', payload }] },
  );

  await pressButton('Share');

  await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());
  expect(server.requests.map(request => request.url)).toEqual([
    '/contacts',
    '/sync',
    '/exports',
  ]);
});

test('asks for a connection while offline', async () => {
  renderButton({}, { isOnline: false });

  await pressButton('Share');

  expect(
    screen.getByText('Connect to the internet to create this file.'),
  ).toBeOnTheScreen();
});

test('shows the message of a refusal', async () => {
  const { server } = renderButton();
  server.respond(
    'POST /exports',
    buildErrorResponse(503, { message: 'Try again soon.' }),
  );

  await pressButton('Share');

  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
});

test('shows the message of a failed job', async () => {
  renderButton({ status: 'failed', errorMessage: 'Choose a shorter period.' });

  await pressButton('Share');

  expect(await screen.findByText('Choose a shorter period.')).toBeOnTheScreen();
});

test('stops polling a job after two minutes', async () => {
  jest.useFakeTimers();
  const { server } = renderButton({ status: 'processing' });
  server.respond('GET /exports/export-1', {
    data: buildExport({ status: 'processing' }),
  });
  await pressButton('Share');

  jest.setSystemTime(Date.now() + 120000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(
    screen.getByText('The server is taking too long to answer.'),
  ).toBeOnTheScreen();
});

test('reports an interrupted download as a connection problem', async () => {
  const { adapters } = renderButton();
  adapters.files.downloadFile.mockRejectedValue(new Error('Connection reset'));

  await pressButton('Share');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('reports a failure of the share sheet', async () => {
  const { adapters } = renderButton();
  adapters.share.shareFile.mockRejectedValue(new Error('No activity found'));

  await pressButton('Share');

  expect(
    await screen.findByText('Couldn’t share the file. Try again.'),
  ).toBeOnTheScreen();
});
