import Share from 'react-native-share';

export async function shareFile({ path, mimeType, title }) {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  await Share.open({
    url: `file://${encodedPath}`,
    type: mimeType,
    title,
    failOnCancel: false,
  });
}
