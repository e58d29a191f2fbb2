import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { getMemberStatus } from '../../utils/members';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import StatusChip from '../StatusChip';

const STATUS_TONES = { invited: 'warning', deactivated: 'error' };

export default function MemberCard({ member, trailing }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const status = getMemberStatus(member);

  return (
    <Card isPadded style={styles.card}>
      {!isNarrow && <Avatar name={member.name} size={64} />}
      <View style={styles.text}>
        <AppText variant="heading">{member.name}</AppText>
        <AppText variant="secondary" tone="secondary">
          {member.email}
        </AppText>
        <View style={styles.chips}>
          <StatusChip label={t(`common.roles.${member.role}`)} tone="info" />
          {status !== 'active' && (
            <StatusChip
              label={t(`team.status.${status}`)}
              tone={STATUS_TONES[status]}
            />
          )}
        </View>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
