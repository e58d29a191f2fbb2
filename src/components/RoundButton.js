import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useColors } from '../theme';
import BrandGradient from './BrandGradient';
import Icon from './Icon';
import Touchable from './Touchable';

const FLOATING_SIZE = 56;

/** A screen's primary action: floating on a phone, in the header when wide. */
export default function RoundButton({
  icon = 'plus',
  label,
  onPress,
  isFloating,
}) {
  const colors = useColors();
  const floatingStyle = [
    styles.floating,
    { boxShadow: `0 6px 16px ${colors.strongShadow}` },
  ];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, isFloating && floatingStyle]}
    >
      <View style={styles.face}>
        <BrandGradient />
        <Icon name={icon} size={24} tone="onBrand" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: FLOATING_SIZE / 2,
  },
  floating: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: FLOATING_SIZE,
    height: FLOATING_SIZE,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FLOATING_SIZE / 2,
    overflow: 'hidden',
  },
});
