import { useTranslation } from 'react-i18next';

import AppText from '../AppText';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import StatusChip from '../StatusChip';

export default function MemberRow({ member, isSelf, isSelected, onPress }) {
  const { t } = useTranslation();
  const { name, email, role, active } = member;

  return (
    <ListRow
      leading={<Avatar name={name} size={44} />}
      title={isSelf ? t('team.self', { name }) : name}
      titleTone={active ? 'default' : 'inactive'}
      subtitle={
        <AppText variant="secondary" tone="secondary" numberOfLines={1}>
          {email}
        </AppText>
      }
      trailing={
        <StatusChip
          label={t(`common.roles.${role}`)}
          tone={role === 'owner' ? 'info' : 'brand'}
        />
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
