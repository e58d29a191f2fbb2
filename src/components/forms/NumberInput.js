import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { fonts } from '../../theme';
import BoxInput from './BoxInput';

function getKeyboardType({ isInteger, isSigned }) {
  if (isSigned) {
    // The number pads of iOS have no minus key.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** Holds the text as typed; src/utils/numberInput.js converts it. */
function NumberInput({ isInteger, isSigned, inputStyle, ...inputProps }) {
  return (
    <BoxInput
      keyboardType={getKeyboardType({ isInteger, isSigned })}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      inputStyle={[styles.input, inputStyle]}
      {...inputProps}
    />
  );
}

export default memo(NumberInput);

const styles = StyleSheet.create({
  input: { fontFamily: fonts.bold },
});
