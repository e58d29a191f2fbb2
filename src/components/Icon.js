import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useColors } from '../theme';

/** Decorative: the enclosing control carries the accessibility label. */
export default function Icon({ name, size = 22, tone = 'brand', style }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors.text[tone]}
      style={style}
    />
  );
}
