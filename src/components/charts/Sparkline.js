import Svg, { Rect } from 'react-native-svg';

import { useColors } from '../../theme';
import { getBarExtent } from '../../utils/chartLayout';
import { calculateDomain } from '../../utils/chartScale';

const GAP_RATIO = 0.3;

/** Bars without axes that fill their parent's width. The last bar is emphasized. */
export default function Sparkline({ values, tone, height }) {
  const colors = useColors();
  const domain = calculateDomain(values);
  const slotPercent = 100 / (values.length - GAP_RATIO);

  return (
    <Svg aria-hidden width="100%" height={height}>
      {values.map((value, index) => (
        <Rect
          key={index}
          x={`${index * slotPercent}%`}
          width={`${(1 - GAP_RATIO) * slotPercent}%`}
          {...getBarExtent({ value }, domain, height)}
          rx={value === 0 ? 1 : 3}
          fill={colors.text[value < 0 ? 'error' : tone]}
          fillOpacity={index === values.length - 1 ? 1 : 0.28}
        />
      ))}
    </Svg>
  );
}
