import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

function getCurrentFrame() {
  return Keyboard.isVisible() ? Keyboard.metrics() : null;
}

/** Returns the on-screen keyboard's { screenY, height }, or null while it is hidden. */
export function useKeyboardFrame() {
  const [frame, setFrame] = useState(getCurrentFrame);

  useEffect(() => {
    // A hidden tab has no effects, so it may have missed an event.
    setFrame(getCurrentFrame());
    const storeFrame = event => setFrame(event.endCoordinates);
    const clearFrame = () => setFrame(null);
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        storeFrame(event);
      }),
      Keyboard.addListener('keyboardDidShow', storeFrame),
      Keyboard.addListener('keyboardWillHide', clearFrame),
      Keyboard.addListener('keyboardDidHide', clearFrame),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return frame;
}
