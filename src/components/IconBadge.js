import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../theme';
import Icon from './Icon';

export default function IconBadge({ icon, tone = 'brand', size = 36 }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.tint[tone] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
