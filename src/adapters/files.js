import {
  CachesDirectoryPath,
  downloadFile as startDownload,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/exports`;
// fileName can contain a contact's name.
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g;

/** Downloads url into the cache directory, which the share sheet can read, and returns the path. */
export async function downloadFile({ url, headers, fileName }) {
  const safeFileName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_');
  const path = `${DOWNLOAD_DIRECTORY}/${safeFileName}`;
  await mkdir(DOWNLOAD_DIRECTORY);
  const download = startDownload({ fromUrl: url, toFile: path, headers });
  const { statusCode } = await download.promise;
  if (statusCode !== 200) {
    const error = new Error(`GET ${url} failed with status ${statusCode}`);
    error.status = statusCode;
    throw error;
  }
  return path;
}

export async function deleteDownloads() {
  if (await exists(DOWNLOAD_DIRECTORY)) {
    await unlink(DOWNLOAD_DIRECTORY);
  }
}
