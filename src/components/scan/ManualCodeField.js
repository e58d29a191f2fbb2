import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import BoxInput from '../forms/BoxInput';
import Icon from '../Icon';
import IconButton from '../IconButton';

// A Chinese input method would compose the letters of a code and consume its Enter key.
const ASCII_KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

/**
 * Takes a code from the user, or from a Bluetooth or USB scanner that acts as a keyboard. It
 * holds the focus while `isListening`, and opens the on-screen keyboard only when pressed.
 */
export default function ManualCodeField({ isListening, onCode, style }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [hasSoftKeyboard, setHasSoftKeyboard] = useState(false);

  useEffect(() => {
    if (isListening) {
      inputRef.current.focus();
    } else {
      setHasSoftKeyboard(false);
    }
  }, [isListening]);

  function submitCode(code) {
    setText('');
    if (code.trim()) {
      onCode(code.trim());
    }
  }

  return (
    <BoxInput
      // Android applies showSoftInputOnFocus at the next focus, which remounting causes.
      key={hasSoftKeyboard}
      ref={inputRef}
      label={t('scan.manual.label')}
      placeholder={t('scan.manual.placeholder')}
      value={text}
      onChangeText={setText}
      // A scanner can press Enter before `text` has rendered its last characters.
      onSubmitEditing={event => submitCode(event.nativeEvent.text)}
      onPress={() => setHasSoftKeyboard(true)}
      autoFocus={isListening}
      showSoftInputOnFocus={hasSoftKeyboard}
      keyboardType={ASCII_KEYBOARD_TYPE}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      submitBehavior="submit"
      leading={
        <Icon name="keyboard-outline" tone="inactive" style={styles.icon} />
      }
      trailing={
        text !== '' && (
          <IconButton
            icon="arrow-right-circle"
            label={t('scan.manual.submit')}
            onPress={() => submitCode(text)}
          />
        )
      }
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md },
});
