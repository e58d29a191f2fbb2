import { useEffect, useRef, useState } from 'react';

import { spacing } from '../theme';
import { useMeasuredWidth } from './useMeasuredWidth';

// Leaves the edge of the next item visible, which shows that the row scrolls.
const REVEAL_MARGIN = spacing.xl;

/**
 * For a horizontal ScrollView with `scrollViewProps`. `revealItem(frame)` scrolls an item into
 * view, and again whenever the ScrollView's width changes.
 */
export function useScrollReveal() {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportWidth, measureViewport] = useMeasuredWidth();
  const [itemFrame, setItemFrame] = useState(null);

  useEffect(() => {
    if (itemFrame && viewportWidth > 0) {
      const minOffset =
        itemFrame.x + itemFrame.width + REVEAL_MARGIN - viewportWidth;
      const maxOffset = Math.max(0, itemFrame.x - REVEAL_MARGIN);
      scrollViewRef.current.scrollTo({
        x: Math.min(Math.max(offsetRef.current, minOffset), maxOffset),
      });
    }
  }, [itemFrame, viewportWidth]);

  return {
    revealItem: setItemFrame,
    viewportWidth,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout: measureViewport,
      onScroll: event => {
        offsetRef.current = event.nativeEvent.contentOffset.x;
      },
    },
  };
}

/** Returns the onLayout handler of an item that `revealItem` shows while `isSelected`. */
export function useRevealWhenSelected(isSelected, revealItem) {
  const [frame, setFrame] = useState(null);
  useEffect(() => {
    if (isSelected && frame) {
      revealItem?.(frame);
    }
  }, [isSelected, frame, revealItem]);
  return event => setFrame(event.nativeEvent.layout);
}
