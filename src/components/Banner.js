import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Banner({
  tone = 'info',
  icon = 'information-outline',
  message,
  onPress,
  style,
}) {
  const colors = useColors();
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors.tint[tone] },
    style,
  ];
  const content = (
    <>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="secondaryBold" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={message} onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon name="chevron-right" size={18} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
