import { listRoundOffAmounts } from '../../src/utils/orderForm';

test.each([
  ['1552.50', null, ['0.50', '2.50', '52.50']],
  ['1552.50', '10.00', ['0.50', '2.50']],
  ['20050.00', null, ['50.00']],
  ['180.00', null, []],
  ['0.00', null, []],
])('a total of %s with limit %s suggests %j', (total, limit, expected) => {
  expect(listRoundOffAmounts(total, limit)).toEqual(expected);
});
