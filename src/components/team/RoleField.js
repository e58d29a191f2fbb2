import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormField } from '../../hooks/useFormField';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import SectionTitle from '../SectionTitle';
import Touchable from '../Touchable';

const ROLE_ICONS = {
  sales: 'tag-outline',
  purchaser: 'cart-outline',
  warehouse: 'warehouse',
  owner: 'key-outline',
};

function RoleOption({ role, isChecked, onPress }) {
  const { t } = useTranslation();
  const label = t(`common.roles.${role}`);
  const description = t(`team.roleDescriptions.${role}`);

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.option}
    >
      <IconBadge icon={ROLE_ICONS[role]} tone={isChecked ? 'info' : 'brand'} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText variant="secondary" tone="secondary">
          {description}
        </AppText>
      </View>
      <Icon
        name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isChecked ? 'info' : 'inactive'}
      />
    </Touchable>
  );
}

export default function RoleField() {
  const { t } = useTranslation();
  const field = useFormField('role');

  return (
    <>
      <SectionTitle title={t('team.role')} />
      <Card role="radiogroup" aria-label={t('team.role')}>
        <DividedRows>
          {Object.keys(ROLE_ICONS).map(role => (
            <RoleOption
              key={role}
              role={role}
              isChecked={role === field.value}
              onPress={() => field.setValue(role)}
            />
          ))}
        </DividedRows>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
