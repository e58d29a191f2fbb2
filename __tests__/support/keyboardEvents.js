import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the native event `eventName` for a keyboard whose top edge is at `screenY`. */
export function emitKeyboardEvent(eventName, screenY = 500) {
  act(() => {
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } });
  });
}

export function setLayoutHeight(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}
