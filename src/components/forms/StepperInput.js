import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { sizes, spacing, typography, useColors } from '../../theme';
import { Decimal } from '../../utils/decimal';
import { formatNumberInput, readNumberInput } from '../../utils/numberInput';
import IconButton from '../IconButton';
import NumberInput from './NumberInput';

const DIGIT_WIDTH_EM = 0.6;
const LARGE_BUTTON_WIDTH = 64;

/** Returns the largest font size at which `text` fits between the buttons. */
function getFittingFontSize(text, stepperWidth, buttonWidth) {
  const inputWidth = stepperWidth - 2 * buttonWidth - spacing.sm;
  const textWidthEm = text.length * DIGIT_WIDTH_EM * PixelRatio.getFontScale();
  return Math.floor(inputWidth / textWidthEm);
}

/**
 * A number input between − and + buttons. While `value` is empty, they step from `startValue`.
 * A long value shrinks, then replaces the buttons, so that it is never truncated.
 */
export default function StepperInput({
  label,
  value = '',
  onChangeText,
  startValue = 0,
  isLarge = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(Infinity);
  const maxFontSize = typography[isLarge ? 'title' : 'heading'].fontSize;
  const buttonWidth = isLarge ? LARGE_BUTTON_WIDTH : sizes.touchTarget;
  const fontSize = Math.min(
    maxFontSize,
    getFittingFontSize(value, width, buttonWidth),
  );
  const hasButtons = fontSize >= typography.secondary.fontSize;
  const buttonStyle = [
    styles.button,
    { width: buttonWidth, backgroundColor: colors.tint.brand },
  ];

  function addStep(step) {
    const number = readNumberInput(value || formatNumberInput(startValue));
    onChangeText(formatNumberInput(Decimal.max(0, number.plus(step))));
  }

  return (
    <View
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <NumberInput
        label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder="–"
        inputStyle={[
          styles.input,
          isLarge && styles.largeInput,
          { fontSize: hasButtons ? fontSize : maxFontSize },
        ]}
        leading={
          hasButtons && (
            <IconButton
              icon="minus"
              size={20}
              label={t('forms.decrease', { label })}
              onPress={() => addStep(-1)}
              style={buttonStyle}
            />
          )
        }
        trailing={
          hasButtons && (
            <IconButton
              icon="plus"
              size={20}
              label={t('forms.increase', { label })}
              onPress={() => addStep(1)}
              style={buttonStyle}
            />
          )
        }
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
  input: {
    paddingHorizontal: 2,
    textAlign: 'center',
  },
  largeInput: { minHeight: 54 },
});
