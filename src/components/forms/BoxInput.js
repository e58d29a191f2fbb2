import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useKeypadButtonLabel } from '../../hooks/useKeypadButtonLabel';
import {
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  useColors,
} from '../../theme';
import AppText from '../AppText';

/** The bordered text input. `prefix` and `suffix` are text; `leading` and `trailing` are controls. */
export default function BoxInput({
  label,
  prefix,
  suffix,
  leading,
  trailing,
  isInvalid = false,
  inputStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const keypadButtonLabel = useKeypadButtonLabel(inputProps.returnKeyType);
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.text.brand : colors.fieldBorder;
  const borderColor = isInvalid ? colors.text.error : validColor;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[styles.box, { borderColor, backgroundColor: colors.card }, style]}
    >
      {leading}
      {Boolean(prefix) && (
        <AppText variant="bodyBold" style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.text.inactive}
        inputAccessoryViewButtonLabel={keypadButtonLabel}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          Boolean(prefix) && styles.prefixedInput,
          Boolean(suffix) && styles.suffixedInput,
          inputProps.multiline && styles.multilineInput,
          { color: colors.text.default },
          inputStyle,
        ]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText variant="secondary" tone="secondary" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  prefixedInput: { paddingLeft: 2 },
  suffixedInput: { paddingRight: spacing.xs },
  multilineInput: {
    minHeight: 76,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
  prefix: { paddingLeft: spacing.md },
  suffix: { paddingRight: spacing.md },
});
