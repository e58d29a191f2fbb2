import Share from 'react-native-share';

import { shareFile } from '../../src/adapters/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('opens the share sheet with an encoded file URL', async () => {
  await shareFile({
    path: '/cache/店 #2.csv',
    mimeType: 'text/csv',
    title: 'Statement',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/%E5%BA%97%20%232.csv',
    type: 'text/csv',
    title: 'Statement',
    failOnCancel: false,
  });
});
