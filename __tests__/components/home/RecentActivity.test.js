import { act, screen } from '@testing-library/react-native';

import RecentActivity from '../../../src/components/home/RecentActivity';
import { requestSync } from '../../../src/store/syncThunks';
import {
  buildContact,
  buildFinanceEntry,
  buildOrder,
} from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { buildHistoryRecords } from '../../support/historyRecords';
import { renderScreen } from '../../support/renderScreen';

test('an open entry stays open when newer activity displaces its row', async () => {
  const { server, store } = renderScreen(<RecentActivity />, {
    records: {
      contacts: [buildContact()],
      financeEntries: [
        buildFinanceEntry({ createdAt: '2025-12-01T02:00:00Z' }),
      ],
    },
  });
  await pressButton('Riverside Glazing');

  server.saveRecords({ orders: buildHistoryRecords(buildOrder, 6) });
  await act(() => store.dispatch(requestSync()));

  expect(screen.getByText('Recorded by')).toBeOnTheScreen();
});
