import { mergeLastPrices } from '../../src/utils/lastPrices';
import { buildOrder } from '../support/factories';

const SERVER_PRICE = {
  productId: 'product-1',
  unitPrice: '170.00',
  priceUnit: 'sheet',
  date: '2026-03-02',
};

test.each([
  ['confirmed', '2026-03-03', '180.00'],
  ['confirmed', '2026-03-02', '180.00'],
  ['confirmed', '2026-03-01', '170.00'],
  ['draft', '2026-03-03', '170.00'],
  ['cancelled', '2026-03-03', '170.00'],
])('a cached %s order of %s gives %s', (status, date, expectedPrice) => {
  const prices = mergeLastPrices(
    [buildOrder({ status, date })],
    [SERVER_PRICE],
  );

  expect(prices.get('product-1').unitPrice).toBe(expectedPrice);
});
