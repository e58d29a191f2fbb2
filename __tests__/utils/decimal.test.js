import {
  isZero,
  negateMoney,
  roundMoney,
  roundQty,
  sumMoney,
  toDecimal,
} from '../../src/utils/decimal';

test.each([
  ['1.005', '1.01'],
  ['1.004', '1.00'],
  ['-1.005', '-1.01'],
  ['-0.004', '0.00'],
  [null, '0.00'],
])('roundMoney(%p) is %p', (value, expected) => {
  expect(roundMoney(value)).toBe(expected);
});

test('roundQty rounds half up to 3 places', () => {
  expect(roundQty('0.0625')).toBe('0.063');
});

test('sums amounts beyond the precision of a float', () => {
  expect(sumMoney(['9999999999999999.98', '0.01'])).toBe('9999999999999999.99');
});

test('multiplies the largest amount and quantity exactly', () => {
  expect(toDecimal('999999999999.99').times('999999999.999').toFixed()).toBe(
    '999999999998990000000.00001',
  );
});

test('negated zero has no sign', () => {
  expect(negateMoney('0.00')).toBe('0.00');
});

test('a hidden field is not zero', () => {
  expect(isZero(undefined)).toBe(false);
});
