import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing, useColors } from '../theme';
import AppText from './AppText';
import BrandGradient from './BrandGradient';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES_BY_VARIANT = {
  primary: 'onBrand',
  secondary: 'brand',
  danger: 'onBrand',
  link: 'info',
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  tone = TONES_BY_VARIANT[variant],
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}) {
  const colors = useColors();
  const variantStyles = {
    primary: { backgroundColor: colors.primary },
    secondary: [
      styles.secondary,
      { backgroundColor: colors.card, borderColor: colors.text[tone] },
    ],
    danger: { backgroundColor: colors.danger },
    link: styles.link,
  };
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        variantStyles[variant],
        isLoading && styles.loading,
        style,
      ]}
    >
      {variant === 'primary' && <BrandGradient />}
      {isLoading && <ActivityIndicator color={colors.text[tone]} />}
      {icon && !isLoading && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="bodyBold" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  secondary: { borderWidth: 1 },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0, borderRadius: 0 },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
