import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { spacing, typography } from '../../theme';
import {
  getBarEnd,
  getBarIndex,
  layOutBars,
  layOutLabels,
} from '../../utils/chartLayout';
import { calculateScale } from '../../utils/chartScale';
import AppText from '../AppText';
import BarPlot from './BarPlot';
import ChartTooltip from './ChartTooltip';

const CATEGORY_AXIS_HEIGHT = 42;
const MAX_LABEL_SCALE = 1.15;
const LABEL_LINE_HEIGHT = typography.tab.lineHeight;
// Between the tooltip and the highest grid line.
const PLOT_TOP = spacing.md;

function AxisLabel(textProps) {
  return (
    <AppText
      variant="tab"
      tone="inactive"
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      {...textProps}
    />
  );
}

// The labels stay in the flow, so the widest one sets the axis's width.
function ValueAxis({ scale, plotHeight, formatTick }) {
  return (
    <View
      aria-hidden
      style={[styles.valueAxis, { height: plotHeight + LABEL_LINE_HEIGHT }]}
    >
      {scale.ticks.map(tick => (
        <AxisLabel key={tick}>{formatTick(tick)}</AxisLabel>
      ))}
    </View>
  );
}

function CategoryAxis({ bars, plotWidth }) {
  return layOutLabels(bars.length, plotWidth).map(({ index, x, width }) => (
    <AxisLabel
      key={bars[index].key}
      numberOfLines={2}
      style={[styles.categoryLabel, { left: x, width }]}
    >
      {bars[index].label}
    </AxisLabel>
  ));
}

/**
 * Each of `bars` is {key, label, title, value, base?}: `label` is on the axis, and `title`
 * is in the tooltip of the selected bar. A bar's whole column is a button that selects it,
 * and so does dragging across the plot, since a column can be narrower than a finger.
 */
export default function BarChart({
  bars,
  defaultKey,
  plotHeight,
  formatTick,
  formatBarValue,
}) {
  const [plotWidth, measurePlot] = useMeasuredWidth();
  const [pressedKey, setPressedKey] = useState(null);
  const hasDraggedRef = useRef(false);
  const panGesture = usePanGesture({
    testID: 'chart-drag',
    activeOffsetX: [-spacing.sm, spacing.sm],
    failOffsetY: [-spacing.md, spacing.md],
    onBegin: () => {
      hasDraggedRef.current = false;
    },
    onUpdate: ({ x }) => {
      hasDraggedRef.current = true;
      setPressedKey(bars[getBarIndex(x, bars.length, plotWidth)].key);
    },
  });

  // Releasing a drag can also press the bar on which it began.
  function pressBar(key) {
    if (!hasDraggedRef.current) {
      setPressedKey(key);
    }
    hasDraggedRef.current = false;
  }

  const selectedKey = bars.some(bar => bar.key === pressedKey)
    ? pressedKey
    : defaultKey;
  const selectedIndex = bars.findIndex(bar => bar.key === selectedKey);
  const scale = calculateScale(bars.map(getBarEnd));
  const plot = { width: plotWidth, height: plotHeight };
  const frames = layOutBars(bars, scale, plot);

  return (
    <View style={styles.chart}>
      <ValueAxis
        scale={scale}
        plotHeight={plotHeight}
        formatTick={formatTick}
      />
      <View style={styles.fill} onLayout={measurePlot}>
        <ChartTooltip
          title={bars[selectedIndex].title}
          value={formatBarValue(bars[selectedIndex])}
          centerX={frames[selectedIndex].centerX}
          containerWidth={plotWidth}
        />
        <View>
          <BarPlot
            plot={plot}
            top={PLOT_TOP}
            bars={bars}
            frames={frames}
            scale={scale}
            selectedIndex={selectedIndex}
          />
          <GestureDetector gesture={panGesture}>
            <View style={[StyleSheet.absoluteFill, styles.targets]}>
              {bars.map(bar => (
                <Pressable
                  key={bar.key}
                  role="button"
                  aria-label={`${bar.title}, ${formatBarValue(bar)}`}
                  aria-selected={bar.key === selectedKey}
                  onPress={() => pressBar(bar.key)}
                  style={styles.fill}
                />
              ))}
            </View>
          </GestureDetector>
        </View>
        <View aria-hidden style={styles.categoryAxis}>
          {plotWidth > 0 && <CategoryAxis bars={bars} plotWidth={plotWidth} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  valueAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginBottom: CATEGORY_AXIS_HEIGHT - LABEL_LINE_HEIGHT / 2,
  },
  targets: { flexDirection: 'row' },
  categoryAxis: { height: CATEGORY_AXIS_HEIGHT },
  categoryLabel: { position: 'absolute', top: 6, textAlign: 'center' },
});
