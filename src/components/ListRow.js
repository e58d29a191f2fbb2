import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * `subtitle` is a string or an element; `children` are further lines below it. A screen reader
 * reads all of the row's text, unless `label` replaces it.
 */
export default function ListRow({
  leading,
  title,
  titleTone,
  subtitle,
  trailing,
  children,
  onPress,
  label,
  isSelected = false,
  hasChevron = false,
  isDense = false,
  minTextWidth = 96,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const titleId = useId();
  const rowStyle = [
    styles.row,
    isDense && styles.dense,
    isSelected && { backgroundColor: colors.tint.info },
    style,
  ];
  const isTextSubtitle = typeof subtitle === 'string';
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText
            nativeID={titleId}
            variant="bodyBold"
            tone={titleTone}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {isTextSubtitle
            ? subtitle !== '' && (
                <AppText variant="secondary" tone="secondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )
            : subtitle}
          {children}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-right" size={20} tone="inactive" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      label={label}
      // With aria-label, VoiceOver and TalkBack would skip the row's figures.
      aria-labelledby={label ? undefined : titleId}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dense: { paddingVertical: spacing.sm },
  // A trailing figure that does not fit beside minTextWidth of text wraps below it.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
});
