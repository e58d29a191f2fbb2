import {
  addOneSheet,
  findConversionTarget,
  getPurchaseUnitCost,
} from '../../src/utils/stockOperations';
import { buildProduct } from '../support/factories';

test.each([
  ['sheet', '2.000', '3.000'],
  ['m2', '8.930', '13.396'],
  ['m2', '1.000', '5.465'],
])(
  'one more sheet of a product in %s takes %s to %s',
  (unit, qty, expectedQty) => {
    expect(addOneSheet(qty, buildProduct({ unit }))).toBe(expectedQty);
  },
);

test('the conversion target of the same size is preferred', () => {
  const products = [
    buildProduct({ id: 'other-size', unit: 'm2', widthMm: 3660 }),
    buildProduct({ id: 'same-size', unit: 'm2' }),
  ];

  expect(findConversionTarget(buildProduct(), products).id).toBe('same-size');
});

test('sheets without a glass type have no conversion target', () => {
  const products = [buildProduct({ unit: 'm2', glassType: null })];

  expect(
    findConversionTarget(buildProduct({ glassType: null }), products),
  ).toBeUndefined();
});

test('a purchase price per m² is converted to the cost of a sheet', () => {
  const product = buildProduct({
    purchasePrice: '40.00',
    purchasePriceUnit: 'm2',
  });

  expect(getPurchaseUnitCost(product)).toBe('178.60');
});
