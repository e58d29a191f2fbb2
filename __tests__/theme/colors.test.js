import { darkColors, lightColors } from '../../src/theme/colors';

// WCAG 2 relative luminance of a #RRGGBB colour.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs({
  text,
  tint,
  page,
  card,
  header,
  primary,
  primaryHighlight,
  danger,
}) {
  return [
    ...Object.keys(tint).flatMap(tone =>
      [page, card, tint[tone]].map(background => [text[tone], background]),
    ),
    ...[header, primary, primaryHighlight, danger].map(background => [
      text.onBrand,
      background,
    ]),
    [text.onBrandSecondary, header],
  ];
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast ratio of at least 4.5', (_name, colors) => {
  expect(
    listColorPairs(colors).filter(
      colorPair => getContrastRatio(colorPair) < 4.5,
    ),
  ).toEqual([]);
});
