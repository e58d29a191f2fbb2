import { blobsByPath } from './files';

/** Makes the browser download the file, in place of the share sheet. */
export async function shareFile({ path }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blobsByPath.get(path));
  link.download = path;
  link.click();
  URL.revokeObjectURL(link.href);
}
