import { getOrderActions, getRemainingQty } from '../../src/utils/orders';
import { getPermissionFlags } from '../../src/utils/permissions';
import {
  buildContact,
  buildMember,
  buildOrder,
  buildOrderLine,
} from '../support/factories';

const partShippedOrder = buildOrder({
  lines: [buildOrderLine({ fulfilledQty: '2.000' })],
});

function listAllowedActions(order, role, contact) {
  const permissions = getPermissionFlags(buildMember({ role }).permissions);
  const actions = getOrderActions(order, permissions, contact);
  return Object.keys(actions).filter(name => actions[name]);
}

test('the remaining quantity excludes what is fulfilled or cancelled', () => {
  expect(
    getRemainingQty(
      buildOrderLine({ fulfilledQty: '2.000', cancelledQty: '1.000' }),
    ),
  ).toBe('2.000');
});

test.each([
  [
    'a draft',
    'sales',
    buildOrder({ status: 'draft' }),
    [
      'canDelete',
      'canConfirm',
      'canSellAtCounter',
      'canCancel',
      'canDuplicate',
    ],
  ],
  [
    'a confirmed sale',
    'sales',
    buildOrder(),
    ['canCancel', 'canFulfill', 'canRecordPayment', 'canDuplicate'],
  ],
  ['a confirmed sale', 'warehouse', buildOrder(), ['canFulfill']],
  ['a confirmed sale', 'purchaser', buildOrder(), []],
  [
    'a part-shipped sale',
    'owner',
    partShippedOrder,
    [
      'canFulfill',
      'canClose',
      'canReturn',
      'canAdjustPrice',
      'canRecordPayment',
      'canDuplicate',
    ],
  ],
  [
    'a cancelled sale',
    'owner',
    buildOrder({ status: 'cancelled' }),
    ['canDuplicate'],
  ],
])('actions on %s for the %s role', (name, role, order, expected) => {
  expect(listAllowedActions(order, role)).toEqual(expected);
});

test('credit can be applied when the contact has some', () => {
  expect(
    listAllowedActions(
      buildOrder(),
      'sales',
      buildContact({ availableCredit: '1.00' }),
    ),
  ).toContain('canAllocateCredit');
});
