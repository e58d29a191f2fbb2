import {
  clampOffset,
  getBarExtent,
  layOutBars,
  layOutLabels,
} from '../../src/utils/chartLayout';

const DOMAIN = { min: -50, max: 150 };
const PLOT_HEIGHT = 200;

test.each([
  ['a positive bar rises from zero', { value: 100 }, { y: 50, height: 100 }],
  ['a negative bar descends from zero', { value: -25 }, { y: 150, height: 25 }],
  ['a zero bar keeps the minimum height', { value: 0 }, { y: 148, height: 2 }],
  [
    'a tiny negative bar stays below zero',
    { value: -0.01 },
    { y: 150, height: 2 },
  ],
  [
    'a bar starts at its base',
    { value: -50, base: 100 },
    { y: 50, height: 50 },
  ],
])('%s', (_name, bar, expectedExtent) => {
  expect(getBarExtent(bar, DOMAIN, PLOT_HEIGHT)).toEqual(expectedExtent);
});

test('a zero bar stays inside a plot of negative values', () => {
  expect(getBarExtent({ value: 0 }, { min: -100, max: 0 }, PLOT_HEIGHT).y).toBe(
    0,
  );
});

test('bars are centred in equal slots, up to the maximum width', () => {
  const frames = layOutBars([{ value: 1 }, { value: 2 }], DOMAIN, {
    width: 300,
    height: PLOT_HEIGHT,
  });

  expect(frames).toMatchObject([
    { x: 53, width: 44, centerX: 75 },
    { x: 203, width: 44, centerX: 225 },
  ]);
});

test.each([
  [7, [0, 1, 2, 3, 4, 5, 6]],
  [30, [0, 6, 12, 18, 24]],
])(
  'labels those of %i bars that fit 290 points',
  (barCount, expectedIndexes) => {
    expect(layOutLabels(barCount, 290).map(label => label.index)).toEqual(
      expectedIndexes,
    );
  },
);

test.each([
  [-20, 0],
  [60, 60],
  [250, 200],
])('a box at offset %i is clamped to %i', (offset, expectedOffset) => {
  expect(clampOffset(offset, 100, 300)).toBe(expectedOffset);
});
