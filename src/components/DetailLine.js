import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** A row's secondary line. It wraps between its non-empty `parts`, so a date or size stays whole. */
export default function DetailLine({ parts }) {
  const visibleParts = parts.filter(Boolean);
  return (
    <View style={styles.line}>
      {visibleParts.map((part, index) => (
        <AppText
          key={index}
          variant="secondary"
          tone="secondary"
          numberOfLines={2}
          style={styles.part}
        >
          {index < visibleParts.length - 1 ? `${part} ·` : part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // columnGap is the width of a space.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  part: { maxWidth: '100%' },
});
