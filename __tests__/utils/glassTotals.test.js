import { calculateGlassTotals } from '../../src/utils/glassTotals';
import { buildProduct } from '../support/factories';

test('weighs glass at 2.5 kg per m² and mm', () => {
  expect(
    calculateGlassTotals([{ product: buildProduct(), qty: '50' }]),
  ).toMatchObject({
    areaM2: '223.260',
    weightKg: '3348.9',
  });
});

test('sums sheets and m² separately', () => {
  const items = [
    { product: buildProduct(), qty: '2' },
    { product: buildProduct({ unit: 'm2' }), qty: '1.309', pieceCount: 10 },
  ];

  expect(calculateGlassTotals(items)).toMatchObject({
    sheetQty: '2.000',
    m2Qty: '1.309',
    pieceCount: 10,
    areaM2: '10.239',
  });
});
