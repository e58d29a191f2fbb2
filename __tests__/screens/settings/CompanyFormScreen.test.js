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
