import { useState } from 'react';
import { View } from 'react-native';

import { useKeyboardFrame } from '../hooks/useKeyboardFrame';

/**
 * Keeps its children above the keyboard, which may cover their last `bottomInset` points. Its top
 * edge must be the window's.
 *
 * KeyboardAvoidingView is not used: it ignores a keyboard that stays open from the previous screen.
 */
export default function KeyboardInsetView({
  bottomInset = 0,
  style,
  ...viewProps
}) {
  const keyboardTop = useKeyboardFrame()?.screenY;
  const [height, setHeight] = useState(0);
  // With "Prefer Cross-Fade Transitions", iOS reports a screenY of 0 for a closing keyboard.
  const paddingBottom = keyboardTop
    ? Math.max(0, height - keyboardTop - bottomInset)
    : 0;

  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      {...viewProps}
    />
  );
}
