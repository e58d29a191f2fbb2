import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FirstLoadGate from '../../components/FirstLoadGate';
import Screen from '../../components/Screen';
import SplitView from '../../components/SplitView';
import MemberForm from '../../components/team/MemberForm';
import MemberRow from '../../components/team/MemberRow';
import { useListSelection } from '../../hooks/useListSelection';
import { selectMember } from '../../store/selectors/company';
import {
  selectMemberById,
  selectMembersByStatus,
} from '../../store/selectors/team';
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
  const formRef = useRef(null);
  const { detailId, highlightedId, openRecord } = useListSelection({
    records: members,
    selectRecordById: selectMemberById,
    routeName: 'Member',
    paramName: 'memberId',
  });

  function openMember(memberId) {
    if (highlightedId && highlightedId !== memberId) {
      formRef.current.leaveForm(() => openRecord(memberId));
    } else {
      openRecord(memberId);
    }
  }

  const list = (
    <Screen
      title={t('common.routes.Team')}
      offlineMessage={t('team.offline')}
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
              isSelected={member.id === highlightedId}
              onPress={() => openMember(member.id)}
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

  return (
    <SplitView
      list={list}
      detail={
        detailId && (
          <MemberForm key={detailId} ref={formRef} memberId={detailId} />
        )
      }
    />
  );
}
