import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Logo from '../components/Logo';
import Touchable from '../components/Touchable';
import { radius, spacing, useColors } from '../theme';
import MemberSummary from './MemberSummary';
import { useMemberRoutes } from './useMemberRoutes';

const WIDTH = 208;

function SidebarGroup({ routes, activeName, onSelect }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="tablist">
      {routes.map(({ name, icon }) => {
        const isActive = name === activeName;
        const tone = isActive ? 'onBrand' : 'onBrandSecondary';
        const label = t(`common.routes.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={[
              styles.item,
              isActive && { backgroundColor: colors.onBrandTint },
            ]}
          >
            <Icon name={icon} tone={tone} />
            <AppText variant="bodyBold" tone={tone}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export default function Sidebar({
  activeName,
  onSelectTab,
  onSelectMenuRoute,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { tabRoutes, menuRoutes } = useMemberRoutes();
  const sidebarStyle = {
    width: WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: colors.header,
  };

  return (
    <View style={sidebarStyle}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={28} />
          <AppText variant="heading" tone="onBrand">
            {t('common.appName')}
          </AppText>
        </View>
        <SidebarGroup
          routes={tabRoutes}
          activeName={activeName}
          onSelect={onSelectTab}
        />
        <SidebarGroup
          routes={menuRoutes}
          activeName={activeName}
          onSelect={onSelectMenuRoute}
        />
        <MemberSummary isOnBrand style={styles.member} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  member: { marginTop: 'auto', paddingHorizontal: spacing.xs },
});
