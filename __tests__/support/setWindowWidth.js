import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1180;

export function setWindowWidth(width) {
  const size = { width, height: 820, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}
