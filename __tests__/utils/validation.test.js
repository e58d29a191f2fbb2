import {
  addCheck,
  buildAmountRule,
  buildEmailRule,
  buildIntegerRule,
  buildLinesRule,
  buildNoteRule,
  buildPriceRule,
  buildQtyRule,
  buildTextRule,
  validateValues,
} from '../../src/utils/validation';

const RULES = {
  qty: buildQtyRule(),
  price: buildPriceRule(),
  amount: buildAmountRule(),
  adjustment: buildAmountRule({ sign: 'nonZero' }),
  pieceCount: buildIntegerRule(),
  name: buildTextRule(),
  note: buildNoteRule(),
  email: buildEmailRule(),
};

function validateField(name, value) {
  return validateValues({ [name]: RULES[name] }, { [name]: value });
}

test.each([
  ['qty', '1,200.5', '1200.500'],
  ['price', '0', '0.00'],
  ['amount', '999,999,999,999.99', '999999999999.99'],
  ['adjustment', '-360', '-360.00'],
  ['pieceCount', '１０', 10],
  ['name', ' Clear 6 mm ', 'Clear 6 mm'],
  ['note', '  ', null],
  ['email', ' Li＠Example.com ', 'li@example.com'],
])('converts %s "%s" to %p', (name, text, expected) => {
  expect(validateField(name, text)).toEqual({
    convertedValues: { [name]: expected },
    errors: {},
  });
});

test.each([
  ['name', 'This is required.', '  '],
  ['name', 'Use at most 200 characters.', 'x'.repeat(201)],
  ['note', 'Use at most 2,000 characters.', 'x'.repeat(2001)],
  ['qty', 'Enter a number.', 'ten'],
  ['qty', 'Enter more than 0.', '0'],
  ['qty', 'Use at most 3 decimal places.', '1.2345'],
  ['qty', 'Enter less than 1,000,000,000.', '1000000000'],
  ['price', 'Use at most 2 decimal places.', '1.200'],
  ['price', 'Enter 0 or more.', '-1'],
  ['amount', 'Enter less than 1,000,000,000,000.', '1000000000000'],
  ['adjustment', 'Enter a number other than 0.', '0.00'],
  ['pieceCount', 'Enter a whole number.', '2.5'],
  ['email', 'Enter an email address like name@example.com.', 'li@'],
])('rejects a bad %s with "%s"', (name, message, text) => {
  expect(validateField(name, text).errors).toEqual({ [name]: message });
});

describe('lines', () => {
  const schema = { lines: buildLinesRule({ qty: RULES.qty }) };

  test('reports an error at the index of its line', () => {
    const { errors } = validateValues(schema, {
      lines: [{ qty: '1' }, { qty: '0' }],
    });

    expect(errors).toEqual({
      lines: [undefined, { qty: 'Enter more than 0.' }],
    });
  });

  test('requires a line', () => {
    expect(validateValues(schema, { lines: [] }).errors).toEqual({
      lines: 'Add at least one product.',
    });
  });

  test('names the line limit', () => {
    const lines = Array(501).fill({ qty: '1' });

    expect(validateValues(schema, { lines }).errors).toEqual({
      lines: 'Use at most 500 lines.',
    });
  });
});

describe('addCheck', () => {
  const schema = {
    qty: addCheck(RULES.qty, (qty, { unit }) => `Checked ${qty} ${unit}`),
  };

  test('receives the converted value and its siblings', () => {
    const { errors } = validateValues(schema, { qty: '2', unit: 'm2' });

    expect(errors).toEqual({ qty: 'Checked 2.000 m2' });
  });

  test('is skipped when the rule failed', () => {
    expect(validateValues(schema, { qty: 'x' }).errors).toEqual({
      qty: 'Enter a number.',
    });
  });
});
