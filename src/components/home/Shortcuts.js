import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useScreenPlacement } from '../../hooks/useScreenPlacement';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { menuRoutes } = useScreenPlacement();

  return (
    <View style={styles.grid}>
      {menuRoutes.map(({ name, icon }) => {
        const label = t(`common.routes.${name}`);
        return (
          <Card key={name} style={styles.card}>
            <Touchable
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.content}
            >
              <Icon name={icon} />
              <AppText
                variant={isNarrow ? 'secondaryBold' : 'bodyBold'}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: '40%' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '100%' },
});
