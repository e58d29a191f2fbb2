import {
  formatMoneyInput,
  formatNumberInput,
  parseNumberInput,
  readNumberInput,
} from '../../src/utils/numberInput';

test.each([
  [' 12.5 ', '.', '12.5'],
  ['１２．５', '.', '12.5'],
  ['12。5', '.', '12.5'],
  ['１，２００', '.', '1200'],
  ['1,234,567.89', '.', '1234567.89'],
  ['1 200', '.', '1200'],
  ['.5', '.', '0.5'],
  ['12.', '.', '12'],
  ['−360', '.', '-360'],
  ['12,5', ',', '12.5'],
  ['12.5', ',', '12.5'],
  ['1.200,50', ',', '1200.5'],
])(
  'parses "%s" with decimal separator "%s" as %s',
  (text, separator, expected) => {
    expect(parseNumberInput(text, separator).value.toFixed()).toBe(expected);
  },
);

test.each([
  ['12,5', '.', 'ambiguousNumber'],
  ['0,500', '.', 'ambiguousNumber'],
  ['1.2.3', '.', 'ambiguousNumber'],
  ['1 2', '.', 'ambiguousNumber'],
  ['1.200', ',', 'ambiguousNumber'],
  ['1e3', '.', 'invalidNumber'],
  ['5²', '.', 'invalidNumber'],
  ['-', '.', 'invalidNumber'],
])(
  'rejects "%s" with decimal separator "%s" as %s',
  (text, separator, errorCode) => {
    expect(parseNumberInput(text, separator)).toEqual({ errorCode });
  },
);

test.each(['', '-', '1,2'])('reads the incomplete text "%s" as 0', text => {
  expect(readNumberInput(text).toFixed()).toBe('0');
});

test('formats a quantity without trailing zeros', () => {
  expect(formatNumberInput('50.000')).toBe('50');
});

test('formats money with two decimal places', () => {
  expect(formatMoneyInput('180')).toBe('180.00');
});
