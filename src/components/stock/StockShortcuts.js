import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import Touchable from '../Touchable';

const BADGES_BY_ROUTE_NAME = {
  Transfer: { icon: 'swap-horizontal', tone: 'brand' },
  StockCount: { icon: 'clipboard-check-outline', tone: 'success' },
  Breakage: { icon: 'image-broken-variant', tone: 'error' },
  Conversion: { icon: 'content-cut', tone: 'info' },
};

/** Opens the stock operations other than scanning. */
export default function StockShortcuts({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={[styles.card, style]}>
      {Object.entries(BADGES_BY_ROUTE_NAME).map(([routeName, badge]) => {
        const label = t(`stock.shortcuts.${routeName}`);
        return (
          <Touchable
            key={routeName}
            label={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.shortcut}
          >
            <IconBadge {...badge} size={40} />
            <AppText variant="chip" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { textAlign: 'center' },
});
