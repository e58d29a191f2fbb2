import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';

import { FormContext } from '../../hooks/useFormField';
import { spacing } from '../../theme';

/**
 * Provides `form` to the fields inside; FormScreen and FormSheet include it. `buttons` is the
 * result of useFormButtons: the return key of the last input presses the last button.
 */
export default function FormBody({ form, buttons, style, children }) {
  const isDisabled = form.isSubmitting || form.isLocked;
  const defaultButton = buttons[buttons.length - 1];
  return (
    <FormikProvider value={form.formik}>
      <FormContext value={{ form, defaultButton }}>
        <View
          ref={form.registry.contentRef}
          collapsable={false}
          style={[
            styles.body,
            isDisabled && styles.disabled,
            form.isLocked && styles.locked,
            style,
          ]}
        >
          {children}
        </View>
      </FormContext>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  disabled: { pointerEvents: 'none' },
  locked: { opacity: 0.6 },
});
