import { act, screen, within } from '@testing-library/react-native';

import ReportsScreen from '../../../src/screens/reports/ReportsScreen';
import { requestSync } from '../../../src/store/syncThunks';
import { buildOrder } from '../../support/factories';
import { buildErrorResponse, createFakeServer } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import { buildSalesResponse } from '../../support/reportResponses';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-08T06:05:00Z') }),
);

test.each([
  [
    'owner',
    [
      'Sales',
      'Gross profit',
      'Purchases',
      'Losses',
      'Profit summary',
      'Stock value',
      'Receivables by age',
    ],
  ],
  ['sales', ['Sales', 'Receivables by age']],
  ['purchaser', ['Purchases', 'Stock value']],
])(
  'lists the reports of the %s role, also offline',
  async (role, expectedTitles) => {
    renderScreen(<ReportsScreen />, { role, isOnline: false });
    await screen.findAllByText('—');

    const labels = screen
      .getAllByRole('button')
      .filter(button => within(button).queryByText('—'))
      .map(button => button.props.accessibilityLabel);

    expect(labels).toEqual(expectedTitles);
  },
);

test('a card opens its report for the chosen period', async () => {
  const server = createFakeServer({ role: 'sales' });
  server.respond('GET /reports/sales', buildSalesResponse);
  server.respond('GET /reports/receivables-aging', buildErrorResponse(500));
  const { getCurrentRoute } = renderScreen(<ReportsScreen />, { server });
  await screen.findByText('¥1,200.00');

  await pressButton('Today');
  await screen.findByText('¥1,200.00');
  await pressButton('Sales');

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: {
      type: 'sales',
      preset: 'today',
      startDate: '2027-01-08',
      endDate: '2027-01-08',
    },
  });
});

test.each([
  [50, 1],
  [300, 2],
])(
  'within %i s, five syncs with changes refresh a card %i times',
  async (elapsedSeconds, expectedCount) => {
    const server = createFakeServer({ role: 'sales' });
    const handleRequest = jest.fn(buildSalesResponse);
    server.respond('GET /reports/sales', handleRequest);
    server.respond('GET /reports/receivables-aging', buildErrorResponse(500));
    const { store } = renderScreen(<ReportsScreen />, { server });
    await screen.findByText('¥1,200.00');
    handleRequest.mockClear();

    for (let syncCount = 0; syncCount < 5; syncCount += 1) {
      server.saveRecords({ orders: [buildOrder()] });
      await act(() => store.dispatch(requestSync()));
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
    await act(() => jest.advanceTimersByTimeAsync(elapsedSeconds * 1000));

    expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
  },
);
