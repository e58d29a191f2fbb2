import { useRef, useState } from 'react';

import { useMeasuredWidth } from './useMeasuredWidth';

/**
 * Tracks a horizontal ScrollView whose content has `padding` at each end. `onContainerLayout`
 * belongs on the view that holds it and its scroll button, whose width does not depend on that button.
 */
export function useHorizontalOverflow(padding) {
  const scrollViewRef = useRef(null);
  const [containerWidth, onContainerLayout] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const visibleEnd = contentOffset.x + layoutMeasurement.width;
    setIsAtEnd(visibleEnd >= contentWidth - padding);
  }

  function scrollToOtherEnd() {
    if (isAtEnd) {
      scrollViewRef.current.scrollTo({ x: 0 });
    } else {
      scrollViewRef.current.scrollToEnd();
    }
  }

  return {
    hasOverflow: containerWidth > 0 && contentWidth - padding > containerWidth,
    isAtEnd,
    scrollToOtherEnd,
    onContainerLayout,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onContentSizeChange: width => setContentWidth(width),
      onScroll: handleScroll,
    },
  };
}
