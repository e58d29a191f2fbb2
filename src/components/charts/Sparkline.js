import Svg, { Rect } from 'react-native-svg';

import { useColors } from '../../theme';
import { getBarEnd, getBarExtent } from '../../utils/chartLayout';
import { calculateDomain } from '../../utils/chartScale';

const GAP_RATIO = 0.3;

/** Draws `bars` ({value, base?}) without axes across its parent. The last is emphasized. */
export default function Sparkline({ bars, tone, height }) {
  const colors = useColors();
  const domain = calculateDomain(bars.map(getBarEnd));
  const slotPercent = 100 / (bars.length - GAP_RATIO);

  return (
    <Svg aria-hidden width="100%" height={height}>
      {bars.map((bar, index) => (
        <Rect
          key={index}
          x={`${index * slotPercent}%`}
          width={`${(1 - GAP_RATIO) * slotPercent}%`}
          {...getBarExtent(bar, domain, height)}
          rx={bar.value === 0 ? 1 : 3}
          fill={colors.text[bar.value < 0 ? 'error' : tone]}
          fillOpacity={index === bars.length - 1 ? 1 : 0.28}
        />
      ))}
    </Svg>
  );
}
