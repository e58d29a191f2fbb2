import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 768;
const DETAIL_PANE_MIN_WIDTH = 1000;

export function useLayout() {
  const { width } = useWindowDimensions();
  return {
    isWide: width >= WIDE_MIN_WIDTH,
    hasDetailPane: width >= DETAIL_PANE_MIN_WIDTH,
  };
}
