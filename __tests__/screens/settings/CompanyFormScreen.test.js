import { screen } from '@testing-library/react-native';

import CompanyFormScreen from '../../../src/screens/settings/CompanyFormScreen';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

test('saves the pricing rules as decimals', async () => {
  const { server } = renderScreen(<CompanyFormScreen />);

  await fillField('Minimum area per piece', '0.3');
  await fillField('Staff round-off limit', '');
  await pressButton('Save');

  expect(server.requests[0]).toMatchObject({
    url: '/companies/company-1',
    data: { minBillableAreaM2: '0.300', staffDiscountLimit: '0.00' },
  });
});

test.each([
  ['en', 'Shanghai (UTC+8)'],
  ['zh', '上海 (UTC+8)'],
])('names the time zone in %s as %s', (language, expectedLabel) => {
  renderScreen(<CompanyFormScreen />, { language });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('saves a time zone found by its country', async () => {
  const { server } = renderScreen(<CompanyFormScreen />);

  await pressButton('Time zone');
  await fillField('Search', 'germany');
  await pressButton('Berlin (UTC+1)');
  await pressButton('Save');

  expect(server.requests[0].data.timeZone).toBe('Europe/Berlin');
});
