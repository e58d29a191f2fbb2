import { addPortion, calculateNextPortion } from '../../src/utils/portions';
import { buildOrderLine, buildProduct } from '../support/factories';

function fulfillRepeatedly(initialLine, request, count) {
  let line = initialLine;
  return Array.from({ length: count }, () => {
    const portion = calculateNextPortion(
      line,
      'fulfilled',
      request,
      buildProduct(),
    );
    line = addPortion(line, 'fulfilled', portion);
    return portion;
  });
}

test('the amounts of portions sum to the line amount', () => {
  const line = buildOrderLine({ qty: '3.000', amount: '100.00' });

  const portions = fulfillRepeatedly(line, { qty: '1' }, 3);

  expect(portions.map(portion => portion.amount)).toEqual([
    '33.33',
    '33.34',
    '33.33',
  ]);
});

test('the areas of single pieces sum to the line quantity', () => {
  const line = buildOrderLine({
    widthMm: 250,
    heightMm: 250,
    pieceCount: 2,
    qty: '0.125',
  });

  const portions = fulfillRepeatedly(line, { pieceCount: 1 }, 2);

  expect(portions.map(portion => portion.qty)).toEqual(['0.063', '0.062']);
});

test('a return cannot exceed the fulfilled quantity', () => {
  const line = buildOrderLine({ fulfilledQty: '4.000' });

  expect(
    calculateNextPortion(line, 'returned', { qty: '5' }, buildProduct()),
  ).toBeNull();
});
