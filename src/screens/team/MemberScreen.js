import MemberForm from '../../components/team/MemberForm';

export default function MemberScreen({ navigation, route }) {
  return (
    <MemberForm
      memberId={route.params.memberId}
      onSaved={() => navigation.goBack()}
    />
  );
}
