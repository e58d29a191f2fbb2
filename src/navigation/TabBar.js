import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { radius, spacing, useColors } from '../theme';
import { useMemberRoutes } from './useMemberRoutes';

// Six labels fit 320 points up to this scale.
const MAX_LABEL_SCALE = 1.2;

export default function TabBar({ activeName, onSelect }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { tabRoutes } = useMemberRoutes();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {tabRoutes.map(({ name, icon }) => {
        const isActive = name === activeName;
        const tone = isActive ? 'brand' : 'inactive';
        const label = t(`common.routes.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                isActive && { backgroundColor: colors.activeTab },
              ]}
            >
              <Icon name={icon} tone={tone} />
            </View>
            <AppText
              variant="tab"
              tone={tone}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 2 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 28,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
