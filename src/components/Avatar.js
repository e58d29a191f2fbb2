import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import AppText from './AppText';

const LARGE_SIZE = 56;

function getInitials(name) {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, size = 36, tone = 'brand' }) {
  const colors = useColors();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.tint[tone],
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <AppText
        variant={size >= LARGE_SIZE ? 'title' : 'secondaryBold'}
        tone={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
