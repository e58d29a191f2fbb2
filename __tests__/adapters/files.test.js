import {
  downloadFile as startDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { deleteDownloads, downloadFile } from '../../src/adapters/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

function downloadWithStatus(statusCode, fileName = 'sales.csv') {
  startDownload.mockReturnValue({ promise: Promise.resolve({ statusCode }) });
  return downloadFile({
    url: 'https://api.test/exports/1/file',
    headers: { Authorization: 'Bearer token' },
    fileName,
  });
}

test('downloads into the cache directory with the headers', async () => {
  await downloadWithStatus(200);

  expect(startDownload).toHaveBeenLastCalledWith({
    fromUrl: 'https://api.test/exports/1/file',
    toFile: '/cache/exports/sales.csv',
    headers: { Authorization: 'Bearer token' },
  });
});

test('replaces a path separator in fileName', async () => {
  const path = await downloadWithStatus(200, 'A/B Glass.pdf');

  expect(path).toBe('/cache/exports/A_B Glass.pdf');
});

test('rejects with the status of a failed response', async () => {
  await expect(downloadWithStatus(404)).rejects.toMatchObject({ status: 404 });
});

test('deleteDownloads leaves the rest of the cache directory', async () => {
  await deleteDownloads();

  expect(unlink.mock.calls).toEqual([['/cache/exports']]);
});
