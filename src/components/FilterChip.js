import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRevealWhenSelected } from '../hooks/useScrollReveal';
import { radius, spacing, useColors } from '../theme';
import AppText from './AppText';
import { RevealChipContext } from './FilterBar';
import Icon from './Icon';
import Touchable from './Touchable';

/** `hasMenu` marks a chip that opens a sheet of choices, `isRemovable` one that clears itself. */
export default function FilterChip({
  label,
  isSelected = false,
  hasMenu = false,
  isRemovable = false,
  disabled,
  onPress,
}) {
  const colors = useColors();
  const tone = isSelected ? 'onBrand' : 'brand';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.fieldBorder };

  const measureChip = useRevealWhenSelected(isSelected, use(RevealChipContext));

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onLayout={measureChip}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          (hasMenu || isRemovable) && styles.iconChip,
          colorStyle,
        ]}
      >
        <AppText
          variant="secondaryBold"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <Icon name="menu-down" size={18} tone={tone} />}
        {isRemovable && (
          <Icon name="close" size={16} tone={tone} style={styles.removeIcon} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  iconChip: { paddingRight: spacing.sm },
  removeIcon: { marginLeft: spacing.xs },
  label: { maxWidth: 240 },
});
