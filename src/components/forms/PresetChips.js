import { StyleSheet, View } from 'react-native';

import FilterChip from '../FilterChip';

/** One-tap choices. `presets` holds { value, label }; `children` are further chips. */
export default function PresetChips({
  label,
  presets,
  value,
  onSelect,
  children,
}) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {presets.map(preset => (
        <FilterChip
          key={preset.value}
          label={preset.label}
          isSelected={preset.value === value}
          onPress={() => onSelect(preset)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
