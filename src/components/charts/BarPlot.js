import Svg, { G, Line, Rect } from 'react-native-svg';

import { useColors } from '../../theme';
import { getValueY } from '../../utils/chartLayout';

const MAX_CORNER_RADIUS = 4;

/** The grid and the bars of a BarChart, with a guide from the tooltip to the selected bar. */
export default function BarPlot({
  plot,
  top,
  bars,
  frames,
  scale,
  selectedIndex,
}) {
  const colors = useColors();
  const selectedFrame = frames[selectedIndex];

  // The extra point of height keeps the lowest grid line from being cut in half.
  return (
    <Svg aria-hidden width="100%" height={top + plot.height + 1}>
      <G transform={`translate(0 ${top})`}>
        {scale.ticks.map(tick => {
          const y = getValueY(tick, scale, plot.height);
          return (
            <Line
              key={tick}
              x2={plot.width}
              y1={y}
              y2={y}
              stroke={tick === 0 ? colors.fieldBorder : colors.border}
            />
          );
        })}
        <Line
          x1={selectedFrame.centerX}
          x2={selectedFrame.centerX}
          y1={-top}
          y2={selectedFrame.y}
          stroke={colors.text.inactive}
          strokeDasharray="2 3"
        />
        {frames.map(({ centerX, ...frame }, index) => (
          <Rect
            key={bars[index].key}
            {...frame}
            rx={Math.min(MAX_CORNER_RADIUS, frame.width / 3, frame.height / 2)}
            fill={colors.text[bars[index].value < 0 ? 'error' : 'info']}
            fillOpacity={index === selectedIndex ? 1 : 0.38}
          />
        ))}
      </G>
    </Svg>
  );
}
