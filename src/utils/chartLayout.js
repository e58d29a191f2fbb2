const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.68;
const MIN_LABELLED_SLOT_WIDTH = 40;
const LABEL_WIDTH = 56;

export function getBarEnd({ value, base = 0 }) {
  return base + value;
}

/** Returns the distance of `value` from the top of a plot that spans `domain`. */
export function getValueY(value, { min, max }, plotHeight) {
  return ((max - value) / (max - min)) * plotHeight;
}

/**
 * Returns the {y, height} of a bar from `base` to `base + value`. A zero or tiny
 * `value` keeps MIN_BAR_HEIGHT, on its own side of `base` and inside the plot.
 */
export function getBarExtent({ value, base = 0 }, domain, plotHeight) {
  const baseY = getValueY(base, domain, plotHeight);
  const endY = getValueY(base + value, domain, plotHeight);
  const height = Math.max(Math.abs(endY - baseY), MIN_BAR_HEIGHT);
  const y = value < 0 ? baseY : baseY - height;
  return { y: clampOffset(y, height, plotHeight), height };
}

/** Returns the nearest `offset` at which a box of `size` lies inside its container. */
export function clampOffset(offset, size, containerSize) {
  return Math.max(0, Math.min(offset, containerSize - size));
}

/** Returns {x, y, width, height, centerX} for each of `bars`, in equal slots of `plot`. */
export function layOutBars(bars, domain, plot) {
  const slotWidth = plot.width / bars.length;
  const width = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return bars.map((bar, index) => {
    const centerX = (index + 0.5) * slotWidth;
    return {
      x: centerX - width / 2,
      width,
      centerX,
      ...getBarExtent(bar, domain, plot.height),
    };
  });
}

/** Returns the index of the bar whose slot is nearest to `x`. */
export function getBarIndex(x, barCount, plotWidth) {
  return clampOffset(Math.floor((x / plotWidth) * barCount), 1, barCount);
}

/** Returns {index, x, width} for each bar whose axis label has room. */
export function layOutLabels(barCount, plotWidth) {
  const slotWidth = plotWidth / barCount;
  const stride =
    slotWidth >= MIN_LABELLED_SLOT_WIDTH
      ? 1
      : Math.ceil(LABEL_WIDTH / slotWidth);
  const width = Math.max(slotWidth * stride, LABEL_WIDTH);
  const labels = [];
  for (let index = 0; index < barCount; index += stride) {
    labels.push({ index, x: (index + 0.5) * slotWidth - width / 2, width });
  }
  return labels;
}
