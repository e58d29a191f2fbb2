import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, radius, sizes, spacing, typography, useColors } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** `placeholder` is also the accessibility label; `trailing` holds an IconButton. */
export default function SearchField({
  value,
  onChangeText,
  placeholder,
  trailing,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: colors.fieldBorder },
        style,
      ]}
    >
      <Icon name="magnify" tone="inactive" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.text.inactive}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text.default }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          tone="inactive"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
