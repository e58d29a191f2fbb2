import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typography, useColors } from '../../theme';
import { Decimal } from '../../utils/decimal';
import { formatNumberInput, readNumberInput } from '../../utils/numberInput';
import IconButton from '../IconButton';
import NumberInput from './NumberInput';

/** A number input between − and + buttons. While `value` is empty, they step from `startValue`. */
export default function StepperInput({
  label,
  value,
  onChangeText,
  startValue = 0,
  isLarge = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const buttonStyle = [styles.button, { backgroundColor: colors.tint.brand }];

  function addStep(step) {
    const number = readNumberInput(value || formatNumberInput(startValue));
    onChangeText(formatNumberInput(Decimal.max(0, number.plus(step))));
  }

  return (
    <NumberInput
      label={label}
      value={value}
      onChangeText={onChangeText}
      placeholder="–"
      inputStyle={[styles.input, isLarge && styles.largeInput]}
      leading={
        <IconButton
          icon="minus"
          size={20}
          label={t('forms.decrease', { label })}
          onPress={() => addStep(-1)}
          style={buttonStyle}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          size={20}
          label={t('forms.increase', { label })}
          onPress={() => addStep(1)}
          style={buttonStyle}
        />
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
  input: {
    paddingHorizontal: 2,
    textAlign: 'center',
    fontSize: typography.heading.fontSize,
  },
  largeInput: { minHeight: 54, fontSize: typography.title.fontSize },
});
