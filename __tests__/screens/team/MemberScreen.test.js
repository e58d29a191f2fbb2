import { screen } from '@testing-library/react-native';

import MemberScreen from '../../../src/screens/team/MemberScreen';
import { buildMember } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

function renderEmployee(fields) {
  const employee = buildMember({
    id: 'member-2',
    name: 'Bo',
    role: 'sales',
    ...fields,
  });
  return renderScreen(<MemberScreen />, {
    params: { memberId: employee.id },
    records: { members: [buildMember(), employee] },
  });
}

test('saves a new role', async () => {
  const { server } = renderEmployee();

  await pressButton('Purchaser', 'radio');
  await pressButton('Save');

  expect(server.requests[0]).toMatchObject({
    url: '/members/member-2',
    data: { role: 'purchaser' },
  });
});

test('a new name is saved without the role', async () => {
  const { server } = renderEmployee();

  await fillField('Name', 'Bo Li');
  await pressButton('Save');

  expect(server.requests[0].data).toEqual({
    clientId: expect.any(String),
    name: 'Bo Li',
  });
});

test('does not deactivate when the confirmation is cancelled', async () => {
  const { server } = renderEmployee();

  await pressButton('Deactivate');
  await pressButton('Cancel');

  expect(server.requests).toEqual([]);
});

test('reactivates a deactivated member', async () => {
  const { server } = renderEmployee({ active: false });

  await pressButton('Reactivate');

  expect(server.requests[0].data).toMatchObject({ active: true });
});

test('asks before owners demote themselves', async () => {
  renderScreen(<MemberScreen />, { params: { memberId: 'member-1' } });

  await pressButton('Sales', 'radio');
  await pressButton('Save');

  expect(screen.getByText('Stop being an owner?')).toBeOnTheScreen();
});
