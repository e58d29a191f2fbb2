import { screen } from '@testing-library/react-native';

import TeamScreen from '../../../src/screens/team/TeamScreen';
import { buildMember } from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';

const MEMBERS = [
  buildMember(),
  buildMember({ id: 'member-2', name: 'Ana', active: false }),
  buildMember({ id: 'member-3', name: 'Bo', userId: null }),
];

test('groups members as active, invited and deactivated', async () => {
  renderScreen(<TeamScreen />, { records: { members: MEMBERS } });

  const texts = await screen.findAllByText(
    /^(Active|Invited|Deactivated|Ana|Bo)$/,
  );

  expect(texts.map(text => text.props.children)).toEqual([
    'Active',
    'Invited',
    'Bo',
    'Deactivated',
    'Ana',
  ]);
});

test('opens the pressed member', async () => {
  const { getCurrentRoute } = renderScreen(<TeamScreen />, {
    records: { members: MEMBERS },
  });

  await pressButton('Bo');

  expect(getCurrentRoute()).toEqual({
    name: 'Member',
    params: { memberId: 'member-3' },
  });
});

test('prompts a sole owner to invite the first employee', async () => {
  renderScreen(<TeamScreen />);

  expect(await screen.findByText('It’s just you so far')).toBeOnTheScreen();
});
