import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 370;
const WIDE_MIN_WIDTH = 768;
const DETAIL_PANE_MIN_WIDTH = 1000;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale <= NARROW_MAX_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    hasDetailPane: width >= DETAIL_PANE_MIN_WIDTH,
  };
}
