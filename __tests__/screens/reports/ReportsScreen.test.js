import { screen } from '@testing-library/react-native';

import ReportsScreen from '../../../src/screens/reports/ReportsScreen';
import { buildErrorResponse, createFakeServer } from '../../support/fakeServer';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import { buildSalesResponse } from '../../support/reportResponses';

const HEADER_LABELS = [
  'Back',
  'Hide costs',
  'Offline. Reports update when you reconnect.',
];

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
      .map(button => button.props.accessibilityLabel);

    expect(labels.filter(label => !HEADER_LABELS.includes(label))).toEqual(
      expectedTitles,
    );
  },
);

test('a card with a total opens its report', async () => {
  const server = createFakeServer({ role: 'sales' });
  server.respond('GET /reports/sales', buildSalesResponse);
  server.respond('GET /reports/receivables-aging', buildErrorResponse(500));
  const { getCurrentRoute } = renderScreen(<ReportsScreen />, { server });
  await screen.findByText('¥1,200.00');

  await pressButton('Sales');

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: { type: 'sales' },
  });
});
