import { act, screen } from '@testing-library/react-native';

import TeamScreen from '../../../src/screens/team/TeamScreen';
import { requestSync } from '../../../src/store/syncThunks';
import { buildMember } from '../../support/factories';
import { fillField, pressButton } from '../../support/formActions';
import { renderScreen } from '../../support/renderScreen';
import {
  PHONE_WIDTH,
  setWindowWidth,
  TABLET_WIDTH,
} from '../../support/setWindowWidth';

const MEMBERS = [
  buildMember(),
  buildMember({ id: 'member-2', name: 'Ana', active: false }),
  buildMember({ id: 'member-3', name: 'Bo', userId: null }),
];

beforeEach(() => setWindowWidth(PHONE_WIDTH));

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

describe('on a tablet', () => {
  async function renderSelectedMember() {
    setWindowWidth(TABLET_WIDTH);
    const context = renderScreen(<TeamScreen />, {
      records: { members: MEMBERS },
    });
    await pressButton('Bo');
    return context;
  }

  test('shows the pressed member beside the list', async () => {
    await renderSelectedMember();

    expect(screen.getByRole('button', { name: 'Bo' })).toBeSelected();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bo');
  });

  test('confirms a save and stays on the list', async () => {
    const { getCurrentRoute } = await renderSelectedMember();

    await pressButton('Purchaser', 'radio');
    await pressButton('Save');

    expect(screen.getByText('Saved changes to Bo')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Subject');
  });

  test.each([
    ['Keep editing', 'Bob'],
    ['Discard', 'Ana'],
  ])(
    'selecting another member with unsaved changes, then %s, shows %s',
    async (buttonName, expectedName) => {
      await renderSelectedMember();
      await fillField('Name', 'Bob');

      await pressButton('Ana');
      await pressButton(buttonName);

      expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
    },
  );

  function syncRenamedMember({ server, store }) {
    server.saveRecords({ members: [{ ...MEMBERS[2], name: 'Bo Li' }] });
    return act(() => store.dispatch(requestSync()));
  }

  test('a synced edit updates an unchanged form', async () => {
    const context = await renderSelectedMember();

    await syncRenamedMember(context);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bo Li');
  });

  test('a synced edit keeps unsaved input', async () => {
    const context = await renderSelectedMember();
    await fillField('Name', 'Bob');

    await syncRenamedMember(context);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bob');
  });
});
