import { buildPhoneUrl } from '../../src/utils/contacts';

test.each([
  ['021 5555 0101', 'tel:02155550101'],
  ['+86 (21) 5555-0101', 'tel:+862155550101'],
  ['１３８００１３８０００', 'tel:13800138000'],
  ['5555 0101 / 5555 0102', 'tel:55550101'],
  ['5555 0101 ext. 12', 'tel:55550101'],
  ['ask at the gate', null],
  [null, null],
])('buildPhoneUrl(%j) is %j', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
