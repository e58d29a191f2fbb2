import { fireEvent, screen } from '@testing-library/react-native';

import SyncBanner from '../../src/components/SyncBanner';
import { renderScreen } from '../support/renderScreen';

const write = {
  type: 'createWarehouse',
  payload: { id: 'warehouse-2', name: 'Yard' },
};

test('counts the writes saved while offline', () => {
  renderScreen(<SyncBanner />, { isOnline: false, writes: [write] });

  expect(
    screen.getByText('Offline. 1 change is saved on this device.'),
  ).toBeOnTheScreen();
});

test('does not flash for a write that is being sent', () => {
  renderScreen(<SyncBanner />, { writes: [write] });

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('opens the queue for a failed write', () => {
  const { getCurrentRoute } = renderScreen(<SyncBanner />, {
    writes: [{ ...write, status: 'failed' }],
  });

  fireEvent.press(
    screen.getByRole('button', { name: '1 change needs your attention.' }),
  );

  expect(getCurrentRoute().name).toBe('Queue');
});
