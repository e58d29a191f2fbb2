import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { glassColors, radius, spacing, useColors } from '../theme';
import IconBadge from './IconBadge';

const SIZE = 160;

const PANES = [
  { glassType: 'blue', path: 'M32 48 82 31v86l-50 17z' },
  { glassType: 'low_iron', path: 'M54 50l50-17v84l-50 17z' },
  { glassType: 'clear', path: 'M76 52l50-17v82l-50 17z' },
];

/** Panes on a rack; `icon` adds a badge that names the subject. */
export default function PaneIllustration({ icon, tone }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.track} />
        {PANES.map(({ glassType, path }) => (
          <Path
            key={glassType}
            d={path}
            fill={glassColors.get(glassType).face}
            fillOpacity={0.92}
            stroke={glassColors.get(glassType).edge}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
        <Path
          d="M88 80l18-19M90 96l25-26"
          stroke={colors.text.onBrand}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={17}
          y={133}
          width={126}
          height={5}
          rx={2.5}
          fill={colors.primary}
        />
      </Svg>
      {icon && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <IconBadge icon={icon} tone={tone} size={40} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 0,
    bottom: spacing.sm,
    padding: 3,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
