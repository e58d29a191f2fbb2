import { StyleSheet, TextInput, View } from 'react-native';

import { useKeypadButtonLabel } from '../../hooks/useKeypadButtonLabel';
import { radius, spacing, useColors } from '../../theme';
import { convertToHalfWidth } from '../../utils/numberInput';
import AppText from '../AppText';

export const CODE_LENGTH = 6;

/** One invisible input over a box per digit, so that paste and autofill fill every box. */
export default function CodeInput({
  label,
  value,
  onChangeText,
  isInvalid,
  ...inputProps
}) {
  const colors = useColors();
  const keypadButtonLabel = useKeypadButtonLabel(inputProps.returnKeyType);

  function handleChangeText(text) {
    const digits = convertToHalfWidth(text).replace(/\D/g, '');
    // Input appended to a complete code starts a new code.
    const isNewCode = value.length === CODE_LENGTH && digits.startsWith(value);
    const startIndex = isNewCode ? CODE_LENGTH : 0;
    onChangeText(digits.slice(startIndex, startIndex + CODE_LENGTH));
  }

  function getBoxStyle(index) {
    if (index === value.length) {
      return [styles.activeBox, { borderColor: colors.text.brand }];
    }
    return isInvalid
      ? { borderColor: colors.text.error, backgroundColor: colors.tint.error }
      : { borderColor: colors.fieldBorder, backgroundColor: colors.page };
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, getBoxStyle(index)]}>
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        keyboardType="number-pad"
        inputAccessoryViewButtonLabel={keypadButtonLabel}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.page }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  activeBox: { borderWidth: 2 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02 },
});
