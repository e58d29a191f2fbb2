import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room for the error message below the focused field.
const FIELD_CLEARANCE = 40;

/** A ScrollView that keeps its focused field visible when the keyboard shrinks it. */
export default function KeyboardScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);
  useImperativeHandle(ref, () => scrollViewRef.current);

  function revealFocusedField() {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset =
        top + height + FIELD_CLEARANCE - viewportHeightRef.current;
      if (scrollOffsetRef.current < minOffset) {
        scrollViewRef.current.scrollTo({ y: minOffset });
      }
    });
  }

  // The viewport shrinks before keyboardDidShow on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, []);

  function handleLayout(event) {
    onLayout?.(event);
    viewportHeightRef.current = event.nativeEvent.layout.height;
    if (Keyboard.isVisible()) {
      revealFocusedField();
    }
  }

  function storeScrollOffset(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={storeScrollOffset}
      {...scrollViewProps}
    />
  );
}
