import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  onPress,
  tone = 'brand',
  size = 24,
  disabled,
  style,
}) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
