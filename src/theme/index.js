import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

export { glassColors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { card: 16, field: 12, chip: 8, button: 24 };

export const sizes = {
  touchTarget: 44,
  button: 48,
  sheetMaxWidth: 520,
  formMaxWidth: 720,
  pageMaxWidth: 1100,
};

export const fonts = {
  regular: 'Mulish-Regular',
  bold: 'Mulish-Bold',
  extraBold: 'Mulish-ExtraBold',
};

// fontWeight selects the weight of the system font that draws Chinese glyphs.
const regular = { fontFamily: fonts.regular, fontWeight: '400' };
const bold = { fontFamily: fonts.bold, fontWeight: '700' };
const extraBold = { fontFamily: fonts.extraBold, fontWeight: '800' };

export const typography = {
  figure: { ...extraBold, fontSize: 28, lineHeight: 36 },
  title: { ...extraBold, fontSize: 22, lineHeight: 28 },
  heading: { ...extraBold, fontSize: 17, lineHeight: 22 },
  body: { ...regular, fontSize: 15, lineHeight: 20 },
  bodyBold: { ...bold, fontSize: 15, lineHeight: 20 },
  secondary: { ...regular, fontSize: 13, lineHeight: 18 },
  secondaryBold: { ...bold, fontSize: 13, lineHeight: 18 },
  chip: { ...bold, fontSize: 12, lineHeight: 16 },
  tab: { ...bold, fontSize: 11, lineHeight: 14 },
};

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
