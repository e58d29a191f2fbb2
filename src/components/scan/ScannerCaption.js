import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** A line of text that stays legible on the camera image. */
export default function ScannerCaption({ message, isSuccess = false }) {
  const colors = useColors();
  return (
    <View style={[styles.caption, { backgroundColor: colors.cameraScrim }]}>
      {isSuccess && (
        <Icon
          name="check-circle"
          size={16}
          style={{ color: colors.scanSuccess }}
        />
      )}
      <AppText
        accessibilityLiveRegion="polite"
        variant="secondaryBold"
        tone="onBrand"
        numberOfLines={2}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  message: { flexShrink: 1 },
});
