import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardFrame } from '../../hooks/useKeyboardFrame';
import { useLayout } from '../../hooks/useLayout';
import { radius, spacing } from '../../theme';
import { lightColors } from '../../theme/colors';
import AppText from '../AppText';
import BrandGradient from '../BrandGradient';
import Logo from '../Logo';
import PanePattern from '../PanePattern';

const PHONE_HEIGHT_RATIO = 0.42;

/** The brand panel. On a phone it shrinks to one line for the keyboard, or with `isCompact`. */
export default function AuthHero({ isCompact = false }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isWide } = useLayout();
  const isKeyboardVisible = useKeyboardFrame() !== null;
  const isOneLine = !isWide && (isCompact || isKeyboardVisible);
  const patternHeight = isWide ? width / 2 : height * PHONE_HEIGHT_RATIO;

  return (
    <View
      style={[
        styles.hero,
        isWide && styles.wideHero,
        !isOneLine && { minHeight: height * PHONE_HEIGHT_RATIO },
      ]}
    >
      {/* The dark theme's gradient is too bright behind the tagline. */}
      <BrandGradient palette={lightColors} />
      <PanePattern height={patternHeight} />
      <View
        style={[
          styles.brand,
          isOneLine && styles.oneLineBrand,
          isWide && styles.wideBrand,
          { marginTop: insets.top },
        ]}
      >
        <Logo size={isOneLine ? 36 : 56} />
        <AppText variant={isOneLine ? 'title' : 'figure'} tone="onBrand">
          {t('common.appName')}
        </AppText>
        {!isOneLine && (
          <AppText tone="onBrandSecondary">{t('auth.tagline')}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden' },
  wideHero: { flex: 1 },
  brand: {
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.xl + radius.button,
  },
  oneLineBrand: { flexDirection: 'row', alignItems: 'center' },
  wideBrand: { paddingHorizontal: 2 * spacing.xl },
});
