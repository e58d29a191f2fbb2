import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../components/AppText';
import Avatar from '../components/Avatar';
import { selectMember } from '../store/selectors/company';
import { spacing } from '../theme';

/** The signed-in member's name, role and company. */
export default function MemberSummary({ isOnBrand = false, style }) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  if (!member) {
    return <View style={style} />;
  }
  const name = member.name || member.email;
  return (
    <View style={[styles.row, style]}>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText
          variant="bodyBold"
          tone={isOnBrand ? 'onBrand' : 'default'}
          numberOfLines={1}
        >
          {name}
        </AppText>
        <AppText
          variant="secondary"
          tone={isOnBrand ? 'onBrandSecondary' : 'secondary'}
          numberOfLines={1}
        >
          {isOnBrand
            ? member.companyName
            : `${t(`common.roles.${member.role}`)} · ${member.companyName}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
