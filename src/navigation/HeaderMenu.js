import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Backdrop from '../components/Backdrop';
import Card from '../components/Card';
import Divider from '../components/Divider';
import IconBadge from '../components/IconBadge';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import Overlay from '../components/Overlay';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { spacing } from '../theme';
import MemberSummary from './MemberSummary';
import { useMemberRoutes } from './useMemberRoutes';

/** A card anchored to the header's menu button, listing the routes that have no tab. */
export default function HeaderMenu({ onSelect, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const { menuRoutes } = useMemberRoutes();
  const anchorStyle = {
    opacity: progress,
    marginTop: insets.top,
    marginRight: insets.right,
    marginBottom: insets.bottom,
  };

  return (
    <Overlay onClose={onClose}>
      <Backdrop opacity={progress} onPress={onClose} />
      <Animated.View style={[styles.anchor, anchorStyle]}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <MemberSummary style={styles.member} />
            <IconButton
              icon="close"
              size={22}
              tone="inactive"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <Divider />
          <ScrollView contentContainerStyle={styles.items}>
            {menuRoutes.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconBadge icon={icon} />}
                title={t(`common.routes.${name}`)}
                hasChevron
                onPress={() => onSelect(name)}
                isDense
              />
            ))}
          </ScrollView>
        </Card>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  anchor: {
    flexShrink: 1,
    alignSelf: 'flex-end',
    width: 312,
    padding: spacing.sm,
  },
  card: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  member: { flex: 1 },
  items: { paddingVertical: spacing.sm },
});
