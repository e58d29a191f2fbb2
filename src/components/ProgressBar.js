import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../theme';

/** `progress` is a number from 0 to 1; values outside that range are clamped. */
export default function ProgressBar({ progress, label, tone = 'info', style }) {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, progress * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.text[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.chip, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.chip },
});
