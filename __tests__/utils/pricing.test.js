import pricingCases from '../../server/tests/fixtures/pricing_cases.json';
import { calculateLinePricing } from '../../src/utils/pricing';

test.each(pricingCases)('$name', ({ line, product, expected }) => {
  expect(calculateLinePricing(line, product)).toMatchObject(expected);
});

test('returns the parts that explain an amount', () => {
  const line = {
    widthMm: 425,
    heightMm: 308,
    pieceCount: 10,
    unitPrice: '80',
    minBillableAreaM2: '0.3',
    edgingPricePerM: '5',
  };

  expect(calculateLinePricing(line, { unit: 'm2' })).toMatchObject({
    isMinAreaApplied: true,
    glassAmount: '240.00',
    edgingLengthM: '14.660',
  });
});

test('prices an incomplete line at zero', () => {
  expect(
    calculateLinePricing({ qty: '', unitPrice: '' }, { unit: 'sheet' }).amount,
  ).toBe('0.00');
});
