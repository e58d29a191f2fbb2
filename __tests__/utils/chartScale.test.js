import { calculateScale } from '../../src/utils/chartScale';

test.each([
  ['positive values', [9200, 18420], [0, 5000, 10000, 15000, 20000]],
  ['a round maximum', [400], [0, 100, 200, 300, 400]],
  ['mixed signs', [-300, 1500], [-500, 0, 500, 1000, 1500]],
  ['negative values', [-70, -10], [-80, -60, -40, -20, 0]],
  ['zeros', [0, 0], [0, 25, 50, 75, 100]],
  ['fractions', [0.35], [0, 0.1, 0.2, 0.3, 0.4]],
  ['one cent', [0.01], [0, 0.01]],
  ['the largest amount', [999999999999.99], [0, 2.5e11, 5e11, 7.5e11, 1e12]],
])('ticks cover %s with round steps', (_name, values, expectedTicks) => {
  expect(calculateScale(values).ticks).toEqual(expectedTicks);
});

test('the scale spans its outer ticks', () => {
  expect(calculateScale([-300, 1400])).toMatchObject({ min: -500, max: 1500 });
});
