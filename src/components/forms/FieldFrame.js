import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';

/** The label above an input, and its error or hint below. `field` comes from useFormField. */
export default function FieldFrame({
  field = {},
  label,
  hint,
  style,
  children,
}) {
  return (
    <View
      ref={field.containerRef}
      collapsable={false}
      style={[styles.frame, style]}
    >
      {Boolean(label) && (
        <AppText variant="secondary" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(field.error) && (
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          variant="secondaryBold"
          tone="error"
        >
          {field.error}
        </AppText>
      )}
      {!field.error && Boolean(hint) && (
        <AppText variant="secondary" tone="inactive">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
