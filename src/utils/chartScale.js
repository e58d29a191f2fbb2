const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
// One cent, which is the precision of every charted value.
const MIN_STEP = 0.01;
const EMPTY_DOMAIN = { min: 0, max: 100 };

/** Returns the {min, max} of `values` and zero. Its span is never zero. */
export function calculateDomain(values) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  return min === max ? EMPTY_DOMAIN : { min, max };
}

function calculateStep({ min, max }) {
  const exactStep = Math.max((max - min) / MAX_STEP_COUNT, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    step => step >= exactStep,
  );
}

/** Returns {min, max, ticks}: round, evenly spaced values that cover `values` and zero. */
export function calculateScale(values) {
  const domain = calculateDomain(values);
  const step = calculateStep(domain);
  const firstIndex = Math.floor(domain.min / step);
  const lastIndex = Math.ceil(domain.max / step);
  // toFixed removes the floating-point error of a product such as 3 × 0.1.
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(3)),
  );
  return { min: ticks[0], max: ticks[ticks.length - 1], ticks };
}
