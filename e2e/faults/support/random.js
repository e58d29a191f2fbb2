const { unsafeUniformIntDistribution, mersenne } = require('pure-rand');

/** Returns a generator whose sequence depends only on seed. */
function createRandom(seed) {
  const generator = mersenne(seed);
  const pickInteger = (min, max) =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    pickInteger,
    pickBoolean: truePercentage => pickInteger(1, 100) <= truePercentage,
    /** Returns undefined if items is empty. */
    pickItem: items => items[pickInteger(0, Math.max(items.length - 1, 0))],
    createChild: () => createRandom(pickInteger(0, 2 ** 31 - 1)),
  };
}

module.exports = { createRandom };
