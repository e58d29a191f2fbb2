import { useState } from 'react';

/** Returns [width, onLayout]. `width` is 0 before the first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
}
