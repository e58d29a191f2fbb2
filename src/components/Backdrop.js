import { Animated, Pressable, StyleSheet } from 'react-native';

import { useColors } from '../theme';

/** Hidden from screen readers, which use the overlay's Close button instead. */
export default function Backdrop({ opacity, onPress }) {
  const colors = useColors();
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { opacity, backgroundColor: colors.backdrop },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
