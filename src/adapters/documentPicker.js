import { errorCodes, pick, types } from '@react-native-documents/picker';

export async function pickDocument() {
  try {
    const [{ uri, name, size, type }] = await pick({
      // An .xls file can be picked, so that the server says how to convert it.
      type: [types.csv, types.xlsx, types.xls],
    });
    // Android refuses a multipart file that has no content type.
    const contentType = type ?? 'application/octet-stream';
    return { name, size, formDataPart: { uri, name, type: contentType } };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
