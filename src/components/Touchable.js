import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export default function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
