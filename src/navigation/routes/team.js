import InvitationScreen from '../../screens/team/InvitationScreen';
import MemberScreen from '../../screens/team/MemberScreen';
import TeamScreen from '../../screens/team/TeamScreen';

const permissions = ['canManageCompany'];

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, permissions },
  { name: 'Invitation', component: InvitationScreen, permissions },
  { name: 'Member', component: MemberScreen, permissions },
];
