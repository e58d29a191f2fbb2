import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** One of two or three `options`, each { value, label }. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled = false,
}) {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.card,
    borderColor: colors.text.brand,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.tint.brand }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selectedSegment, selectedStyle],
              ]}
            >
              <AppText
                variant="secondaryBold"
                tone={isSelected ? 'default' : 'secondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.field },
  target: { flex: 1, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center' },
  selectedSegment: { borderWidth: 1, borderRadius: radius.chip },
  label: { textAlign: 'center' },
});
