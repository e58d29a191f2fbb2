import {
  convertAreaToSheets,
  convertSheetsToArea,
  exceedsRemainder,
  snapToRemainder,
} from '../../src/utils/area';

const product = { unit: 'm2', widthMm: 2440, heightMm: 1830 };

test('converts sheets to m²', () => {
  expect(convertSheetsToArea(50, product)).toBe('223.260');
});

test('converts a rounded area back to whole sheets', () => {
  expect(convertAreaToSheets('0.063', { widthMm: 250, heightMm: 250 })).toBe(
    '1.000',
  );
});

test('converts any other area to a fraction of sheets', () => {
  expect(convertAreaToSheets('10', product)).toBe('2.240');
});

test.each([
  ['the last sheet takes a larger remainder', '4.465', '4.466', '4.466'],
  ['three sheets take a smaller remainder', '13.396', '13.395', '13.395'],
  ['a difference just under 2% of a sheet snaps', '4.465', '4.554', '4.554'],
  ['a difference over 2% of a sheet does not snap', '4.465', '4.555', '4.465'],
  ['a fraction of a sheet does not snap', '4.460', '4.466', '4.460'],
])('%s', (name, qty, remainingQty, expected) => {
  expect(snapToRemainder(qty, remainingQty, product)).toBe(expected);
});

test('a product stocked in sheets never snaps', () => {
  expect(snapToRemainder('4.465', '4.466', { ...product, unit: 'sheet' })).toBe(
    '4.465',
  );
});

test.each([
  ['13.396', false],
  ['13.397', true],
])('exceedsRemainder(%p, "13.395") is %p', (qty, expected) => {
  expect(exceedsRemainder(qty, '13.395', product)).toBe(expected);
});
