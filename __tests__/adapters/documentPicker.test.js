import { pick } from '@react-native-documents/picker';

import { pickDocument } from '../../src/adapters/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  types: {},
}));

test('returns the picked file as a FormData part', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'products.csv', size: 42, type: 'text/csv' },
  ]);

  expect(await pickDocument()).toEqual({
    name: 'products.csv',
    size: 42,
    formDataPart: {
      uri: 'content://1',
      name: 'products.csv',
      type: 'text/csv',
    },
  });
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeNull();
});

test('rejects on any other failure', async () => {
  pick.mockRejectedValue(new Error('No document provider'));

  await expect(pickDocument()).rejects.toThrow('No document provider');
});
