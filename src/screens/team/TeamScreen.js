import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FirstLoadGate from '../../components/FirstLoadGate';
import Screen from '../../components/Screen';
import MemberRow from '../../components/team/MemberRow';
import { selectMember } from '../../store/selectors/company';
import { selectMembersByStatus } from '../../store/selectors/team';
import { getMemberStatus } from '../../utils/members';

export default function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const members = useSelector(selectMembersByStatus);
  const ownId = useSelector(state => selectMember(state)?.id);
  const inviteAction = {
    label: t('team.invite.title'),
    onPress: () => navigation.navigate('Invitation'),
  };
  const hasEmployees = members.length > 1;

  return (
    <Screen
      title={t('common.routes.Team')}
      primaryAction={
        hasEmployees && { icon: 'account-plus-outline', ...inviteAction }
      }
    >
      <FirstLoadGate>
        <CardList
          records={members}
          getSectionTitle={member =>
            t(`team.status.${getMemberStatus(member)}`)
          }
          renderRow={member => (
            <MemberRow
              member={member}
              isSelf={member.id === ownId}
              onPress={() =>
                navigation.navigate('Member', { memberId: member.id })
              }
            />
          )}
          footer={
            !hasEmployees && (
              <Card>
                <EmptyState
                  isCompact
                  icon="account-multiple-plus-outline"
                  title={t('team.empty.title')}
                  message={t('team.empty.message')}
                  action={{ variant: 'primary', ...inviteAction }}
                />
              </Card>
            )
          }
        />
      </FirstLoadGate>
    </Screen>
  );
}
