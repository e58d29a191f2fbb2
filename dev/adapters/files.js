import axios from 'axios';

/** Stands in for the cache directory. */
export const blobsByPath = new Map();

export async function downloadFile({ url, headers, fileName }) {
  const response = await axios.get(url, { headers, responseType: 'blob' });
  blobsByPath.set(fileName, response.data);
  return fileName;
}

export async function deleteDownloads() {
  blobsByPath.clear();
}
