const {
  createEmail,
  createEmployee,
  createOwner,
} = require('../support/accounts');
const { buildSavingRun } = require('../support/saving');
const { defineScenarios } = require('../support/scenarios');

async function createTeam(stack) {
  const owner = await createOwner(stack);
  await createEmployee(stack, owner, 'sales', { name: 'Mei Chen' });
  const { member } = await createEmployee(stack, owner, 'purchaser', {
    name: 'Zhou Ming',
  });
  await owner.api.patch(`/members/${member.id}`, { active: false });
  await owner.api.post('/members/invite', {
    email: createEmail('keeper'),
    name: '王建国',
    role: 'warehouse',
  });
  return owner;
}

const openTeam = ({ device }) => device.openRoute('Team');

async function openInvitation({ device, t }) {
  await device.openRoute('Team');
  await device.pressButton(t('team.invite.title'));
}

async function openMember({ device }) {
  await device.openRoute('Team');
  await device.pressButton('Mei Chen');
}

async function openDeactivation(context) {
  await openMember(context);
  await context.device.pressButton(context.t('team.deactivate.label'));
}

defineScenarios('team', {
  list: { createAccount: createTeam, run: openTeam },
  empty: { createAccount: stack => createOwner(stack), run: openTeam },
  invitation: openInvitation,
  async invitationInvalidOffline(context) {
    await openInvitation(context);
    await context.device.setOffline(true);
    await context.device.pressButton(context.t('team.invite.submit'));
  },
  member: { createAccount: createTeam, run: openMember },
  deactivation: { createAccount: createTeam, run: openDeactivation },
  memberSaving: {
    createAccount: createTeam,
    run: buildSavingRun('common.save', openMember),
  },

  deactivationSaving: {
    height: 900,
    createAccount: createTeam,
    run: buildSavingRun('team.deactivate.label', openDeactivation),
  },
});
