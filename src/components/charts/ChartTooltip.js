import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { radius, spacing, useColors } from '../../theme';
import { clampOffset } from '../../utils/chartLayout';
import AppText from '../AppText';

/** Centred on `centerX` as far as its container allows. The bar's own label is the accessible text. */
export default function ChartTooltip({
  title,
  value,
  centerX,
  containerWidth,
}) {
  const colors = useColors();
  const [width, measureTooltip] = useMeasuredWidth();
  const left = clampOffset(centerX - width / 2, width, containerWidth);

  return (
    <View
      aria-hidden
      onLayout={measureTooltip}
      style={[styles.tooltip, { left, backgroundColor: colors.primary }]}
    >
      <AppText
        variant="tab"
        tone="onBrand"
        numberOfLines={1}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText variant="bodyBold" tone="onBrand" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  text: { textAlign: 'center' },
});
