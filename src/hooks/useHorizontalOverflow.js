import { useState } from 'react';

import { useMeasuredWidth } from './useMeasuredWidth';
import { useScrollReveal } from './useScrollReveal';

/**
 * Adds the state of a scroll button to useScrollReveal, for content with `padding` at each end.
 * `onContainerLayout` belongs on the view that holds the ScrollView and the button, whose width does
 * not depend on that button.
 */
export function useHorizontalOverflow(padding) {
  const { revealItem, viewportWidth, scrollViewProps } = useScrollReveal();
  const [containerWidth, onContainerLayout] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const isAtEnd = offset + viewportWidth >= contentWidth - padding;

  function handleScroll(event) {
    scrollViewProps.onScroll(event);
    setOffset(event.nativeEvent.contentOffset.x);
  }

  function scrollToOtherEnd() {
    const scrollView = scrollViewProps.ref.current;
    if (isAtEnd) {
      scrollView.scrollTo({ x: 0 });
    } else {
      scrollView.scrollToEnd();
    }
  }

  return {
    hasOverflow: containerWidth > 0 && contentWidth - padding > containerWidth,
    isAtEnd,
    scrollToOtherEnd,
    revealItem,
    onContainerLayout,
    scrollViewProps: {
      ...scrollViewProps,
      onContentSizeChange: width => setContentWidth(width),
      onScroll: handleScroll,
    },
  };
}
