import { fireEvent } from '@testing-library/react-native';

export function fireLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}
