import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/**
 * Shows a field's selected `text` and opens its picker. Variant 'row' is a row of an unpadded
 * Card; 'box' has a border like an input, and shows `icon` in place of the label if given.
 */
export default function PickerButton({
  field,
  label,
  text,
  placeholder,
  hint,
  variant = 'row',
  icon,
  disabled = false,
  onPress,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const isRow = variant === 'row';
  const borderColor = field.error ? colors.text.error : colors.fieldBorder;
  const visibleText = text || placeholder || t('forms.choose');

  return (
    <FieldFrame
      field={field}
      hint={hint}
      style={
        isRow && [
          styles.rowFrame,
          Boolean(field.error || hint) && styles.rowFrameWithMessage,
        ]
      }
    >
      <Touchable
        label={label}
        aria-valuetext={visibleText}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.button, !isRow && [styles.box, { borderColor }]]}
      >
        {icon ? (
          <Icon name={icon} size={20} tone="inactive" />
        ) : (
          <AppText tone="secondary">{label}</AppText>
        )}
        <AppText
          variant="bodyBold"
          tone={text ? 'default' : 'info'}
          numberOfLines={2}
          style={[styles.text, !icon && styles.trailingText]}
        >
          {visibleText}
        </AppText>
        {!disabled && (
          <Icon
            name={isRow ? 'chevron-right' : 'chevron-down'}
            size={20}
            tone="inactive"
          />
        )}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rowFrame: { gap: 0, paddingHorizontal: spacing.lg },
  rowFrameWithMessage: { paddingBottom: spacing.md },
  // A disabled picker is a read-only value, so it keeps its full contrast.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    opacity: 1,
  },
  box: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
  trailingText: { textAlign: 'right' },
});
