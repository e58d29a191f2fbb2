import { Text } from 'react-native';

import { typography, useColors } from '../theme';

export default function AppText({
  variant = 'body',
  tone = 'default',
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      style={[typography[variant], { color: colors.text[tone] }, style]}
      {...textProps}
    />
  );
}
